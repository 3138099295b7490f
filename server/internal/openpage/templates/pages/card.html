{{define "title"}}A card to print{{end}}
{{define "bodyClass"}}card-page{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
<h1>A card to keep</h1>
<p>Tuck it into a book, a birthday card or a keepsake box.</p>
{{end}}
{{define "main"}}
<section class="sheet narrow stack centered">
  <div class="keepsake">
    <div class="sky">
      {{template "scenery"}}
      <div class="sky-text">
        <h2>A memory for you</h2>
        <p class="label">{{if .IsOpen}}Delivered{{else}}Opens on{{end}} {{.Date}}</p>
      </div>
    </div>
    <div class="keepsake-body stack centered">
      <svg class="qr-code" viewBox="0 0 {{.Code.Size}} {{.Code.Size}}" role="img" aria-label="QR code of the memory’s link"><path d="{{.Code.Path}}"/></svg>
      <div class="keepsake-names">
        {{- if .IsOpen}}
        <p>For <bdi>{{.RecipientName}}</bdi>, from <bdi>{{.SenderName}}</bdi></p>
        {{- else}}
        <p class="blank-line">For</p>
        <p class="blank-line">From</p>
        {{- end}}
      </div>
      <p>Point a phone’s camera at the code, or type:</p>
      <p class="keepsake-url">{{.URLPrefix}}<span class="phrase">{{.Token}}</span></p>
      {{- with .PurgeDate}}<p><strong>Open and save it before {{.}}.</strong></p>{{end}}
    </div>
  </div>
  <p class="hint screen-only">Anyone who has this card can open the memory{{if not .IsOpen}} once its day has come{{end}}, so keep it somewhere safe.</p>
  <button class="button accent screen-only" type="button" data-print hidden>{{template "icon" "print"}}Print this card</button>
  <noscript><p class="screen-only">Choose Print in your browser’s menu.</p></noscript>
  <a class="button plain screen-only" href="{{.Path}}">Back to the memory</a>
</section>
{{end}}
