{{define "title"}}Not yet{{end}}
{{define "skyClass"}}night{{end}}
{{define "hero"}}
{{template "envelope"}}
<h1>Not yet</h1>
<p>A memory is on its way to you.</p>
{{end}}
{{define "main"}}
<section class="sheet narrow stack centered">
  {{template "stamp" .Stamp}}
  <div class="stack tight">
    <p class="label">{{.Countdown}}</p>
    <h2>{{.Date}}</h2>
    <p class="muted">at {{.Time}}, {{.ZoneName}} time</p>
  </div>
  <p>Keep this link and come back on the day. The memory will open right here, with no app and no account.</p>
  <a class="button outlined screen-only" href="{{.Path}}/card">{{template "icon" "qr"}}Keep it as a card</a>
</section>
{{end}}
