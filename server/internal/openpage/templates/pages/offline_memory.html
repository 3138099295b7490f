{{define "title"}}{{.Letter.Title}}{{end}}
{{define "hero"}}{{template "letterHero" .Letter}}{{end}}
{{define "main"}}
<article class="sheet letter">{{template "letterContent" .Letter}}</article>
{{- range .Replies}}
<section class="sheet stack">
  <h2><bdi>{{.FromName}}</bdi> replied</h2>
  {{template "sentReply" .}}
</section>
{{- end}}
{{end}}
