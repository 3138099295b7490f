{{/* Takes the photos. */}}
{{define "lightbox"}}
<dialog class="lightbox" aria-label="Photo viewer">
  <div class="lightbox-bar">
    <button class="icon-well" type="button" aria-label="Close" data-close>{{template "icon" "close"}}</button>
    <a class="icon-well" aria-label="Download this photo" data-download download>{{template "icon" "download"}}</a>
  </div>
  <img alt="" draggable="false">
  <div class="lightbox-bar"{{if eq (len .) 1}} hidden{{end}}>
    <button class="icon-well" type="button" aria-label="Previous photo" data-step="-1">{{template "icon" "previous"}}</button>
    <span aria-live="polite" data-position></span>
    <button class="icon-well" type="button" aria-label="Next photo" data-step="1">{{template "icon" "next"}}</button>
  </div>
</dialog>
{{end}}
