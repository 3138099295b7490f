{{define "title"}}Your memories{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
<h1>Your memories</h1>
<p>Exported on {{.ExportDate}}</p>
{{end}}
{{define "main"}}
<section class="sheet stack">
  {{- with .Memories}}
  <ul class="rows">{{range .}}{{template "memoryRow" .}}{{end}}</ul>
  {{- else}}
  <p class="centered">You haven’t scheduled a memory yet.</p>
  {{- end}}
  <p class="hint">Drafts that are only on your phone aren’t part of this export.</p>
</section>
{{end}}
