{{/* Takes a forwardRow. */}}
{{define "forwardParty"}}{{if .Address}}to <strong>{{.Address}}</strong>{{else}}by <strong>{{.ForwardedBy}}</strong>{{end}}{{end}}

{{/* Takes a memoryPage. */}}
{{define "forward"}}
{{$recipient := .Letter.RecipientName}}
<section class="sheet stack screen-only" id="forward" aria-labelledby="forward-heading">
  {{- with .Forward}}
  <div class="stack tight">
    <h2 id="forward-heading">Forward to <bdi>{{$recipient}}</bdi></h2>
    <p class="muted">{{if $.IsPreview}}Only trusted contacts see this part. Forwarding is switched off in this preview.
      {{- else if .PassedOn}}You can send it again if the address changes.
      {{- else}}It hasn’t been passed on yet. When the time is right, we’ll send <bdi>{{$recipient}}</bdi> a link of their own, with their own chance to reply.{{end}}</p>
  </div>
  {{- with .Forwards}}
  <div class="stack tight" role="status">
    {{- range .}}
    {{- if .HasFailed}}
    <div class="notice danger">{{template "icon" "alert"}}<p>The forward of {{.Date}} {{with .Address}}didn’t reach <strong>{{.}}</strong>. Check the address and try again.{{else}}didn’t arrive.{{end}}</p></div>
    {{- else if .IsSent}}
    <div class="notice success">{{template "icon" "check"}}<p>Passed on {{template "forwardParty" .}} on <span class="phrase">{{.Date}}.</span></p></div>
    {{- else}}
    <div class="notice success">{{template "icon" "send"}}<p>Being passed on {{template "forwardParty" .}}.</p></div>
    {{- end}}
    {{- end}}
  </div>
  {{- end}}
  <form method="post" action="{{$.Path}}/forward#forward">
    <fieldset class="stack"{{if $.IsPreview}} disabled{{end}}>
      <div class="field">
        <label for="to"><bdi>{{$recipient}}</bdi>’s email or mobile</label>
        <input {{template "fieldAttributes" .To}} value="{{.To.Value}}" autocomplete="off" autocapitalize="none" spellcheck="false" required>
        {{template "fieldError" .To}}
        <p class="hint">Text messages in Europe only.</p>
      </div>
      <div class="stack tight">
        <button class="button accent" type="submit">{{template "icon" "send"}}Forward this memory</button>
        {{- if .Held}}
        <button class="button outlined" type="submit" name="scope" value="all">Forward all {{.MemoryCount}} in one message</button>
        {{- end}}
      </div>
    </fieldset>
  </form>
  {{- with .Held}}
  <div class="stack tight divided">
    <h3 class="label">You also hold for <bdi>{{$recipient}}</bdi></h3>
    <ul class="rows">{{range .}}{{template "memoryRow" .}}{{end}}</ul>
  </div>
  {{- end}}
  {{- if not $.IsPreview}}
  <div class="stack tight divided">
    <h3 class="label">Or hand it over on paper</h3>
    <div class="rows"><a class="row" href="{{$.Path}}/card">
      <span class="icon-well">{{template "icon" "qr"}}</span>
      <div><p class="row-title">Print a card</p><p class="hint">It carries <bdi>{{$recipient}}</bdi>’s link as a QR code.</p></div>
      {{template "icon" "next"}}
    </a></div>
  </div>
  {{- end}}
  {{- end}}
</section>
{{end}}
