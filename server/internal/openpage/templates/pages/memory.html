{{define "title"}}A memory from {{.Letter.SenderName}}{{end}}
{{define "hero"}}{{template "letterHero" .Letter}}{{end}}
{{define "main"}}
<article class="sheet letter">
  {{- if .IsPreview}}
  <div class="notice screen-only">{{template "icon" "eye"}}<p><strong>Preview.</strong> This is the page <bdi>{{.Letter.RecipientName}}</bdi> will see. This link works only for a short while.</p></div>
  {{- else if .Forward}}
  <div class="notice screen-only">{{template "icon" "heart"}}<p><bdi>{{.Letter.SenderName}}</bdi> has trusted you with this memory for <bdi>{{.Letter.RecipientName}}</bdi>.
    {{if .Forward.PassedOn}}<a href="#forward">Passed on {{.Forward.PassedOn}}</a>{{else}}Open it together, or <a href="#forward">pass it on</a> when the time is right.{{end}}</p></div>
  {{- end}}
  {{template "letterContent" .Letter}}
  <div class="stack tight screen-only">
    {{- with .PurgeDate}}
    <div class="notice warning">{{template "icon" "clock"}}<p><strong>This page stays open until {{.}}.</strong> After that the memory is erased, because the account it came from was closed. Download it to keep it for good.</p></div>
    {{- end}}
    <a class="button{{if .PurgeDate}} accent{{else}} outlined{{end}}" href="{{.Path}}/archive">{{template "icon" "download"}}Download all{{with .ArchiveSize}} · {{.}}{{end}}</a>
    <p class="hint centered">A ZIP file to keep. Unpack it and open “index.html”, even offline.{{if not (or .PurgeDate .IsPreview)}} This link has no expiry date.{{end}}</p>
  </div>
</article>
{{with .MoreMemories}}
<section class="sheet stack screen-only" aria-labelledby="more-heading">
  <h2 id="more-heading">More memories for you</h2>
  <ul class="rows">{{range .}}{{template "memoryRow" .}}{{end}}</ul>
</section>
{{end}}
{{if .Forward}}{{template "forward" .}}{{end}}
{{if .Reply}}{{template "reply" .}}{{end}}
{{with .Letter.Photos}}{{template "lightbox" .}}{{end}}
{{end}}
