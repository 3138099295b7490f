{{/* Takes a memoryRow. Without a URL, the anchor has no href and is plain text. */}}
{{define "memoryRow"}}
<li><a class="row"{{with .URL}} href="{{.}}"{{end}}>
  {{- with .Stamp}}{{template "stamp" .}}{{end}}
  <div><p class="row-title" dir="auto">{{.Title}}</p><p class="hint">{{.Detail}}</p></div>
  {{if .URL}}{{template "icon" "next"}}{{end}}
</a></li>
{{end}}
