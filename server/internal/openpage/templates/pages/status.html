{{define "title"}}{{.Heading}}{{end}}
{{define "skyClass"}}night{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
<h1>{{.Heading}}</h1>
{{end}}
{{define "main"}}
<section class="sheet narrow stack centered">
  <span class="icon-well">{{template "icon" .Icon}}</span>
  <h2>{{.Advice}}</h2>
  {{- range .Paragraphs}}
  <p class="muted">{{.}}</p>
  {{- end}}
  {{- with .RetryPath}}
  <a class="button" href="{{.}}">Try again</a>
  {{- end}}
  {{- with .UnsentNote}}
  <div class="stack tight divided">
    <p class="label">Your note, to copy</p>
    <p class="note">{{.}}</p>
  </div>
  {{- end}}
</section>
{{end}}
