{{/* These take a letterView. The open page and the offline copy share them. */}}
{{define "letterHero"}}
<p class="label">From <bdi>{{.SenderName}}</bdi>, for <bdi>{{.RecipientName}}</bdi></p>
<h1 dir="auto"{{if .HasLongTitle}} class="long"{{end}}>{{.Title}}</h1>
<p>{{range .WrittenPhrases}}<span class="phrase">{{.}}</span> {{end}}</p>
{{end}}

{{define "letterContent"}}
<div class="letter-text">
  {{- with .Stamp}}
  <div class="postage">
    <span class="visually-hidden">Delivery date:</span>
    {{template "stamp" .}}
    <svg class="postmark" viewBox="0 0 40 18" aria-hidden="true"><path d="M1 4q5-4 10 0t10 0 10 0M1 9q5-4 10 0t10 0 10 0M1 14q5-4 10 0t10 0 10 0"/></svg>
  </div>
  {{- end}}
  {{if .Body}}{{.Body}}{{else}}<p><em>For <bdi>{{.RecipientName}}</bdi>,<br>from <bdi>{{.SenderName}}</bdi></em></p>{{end}}
</div>
{{- with .Photos}}
<ul class="gallery" aria-label="Photos">
  {{- range .}}
  <li><a href="{{.URL}}" data-download-url="{{.DownloadURL}}"><img src="{{or .ThumbnailURL .URL}}" alt="{{.Name}}"{{template "dimensions" .}} decoding="async"></a></li>
  {{- end}}
</ul>
{{- end}}
{{- with .Voices}}
<section class="stack tight">
  <h2 class="label"><bdi>{{$.SenderName}}</bdi>’s voice</h2>
  {{- range .}}{{template "voice" .}}{{end}}
</section>
{{- end}}
{{- with .Videos}}
<section class="stack tight">
  <h2 class="label">{{if gt (len .) 1}}Videos{{else}}Video{{end}}</h2>
  {{- range .}}{{template "video" .}}{{end}}
</section>
{{- end}}
{{end}}

{{/* These take a mediaView. */}}
{{define "dimensions"}}{{if and .Width .Height}} width="{{.Width}}" height="{{.Height}}"{{end}}{{end}}

{{define "voice"}}
<div class="voice" data-name="{{.Name}}">
  <audio class="screen-only" src="{{.URL}}" controls preload="metadata" aria-label="{{.Name}}"></audio>
  <p class="print-only hint">{{.Name}} · {{.Duration}}</p>
  <div class="voice-player screen-only" hidden>
    <button class="play-button" type="button">{{template "icon" "play"}}{{template "icon" "pause"}}</button>
    <div class="waveform">
      <svg viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true"><path d="{{.WaveformPath}}"/></svg>
      <svg class="played" viewBox="0 0 100 100" preserveAspectRatio="none" aria-hidden="true"><path d="{{.WaveformPath}}"/></svg>
      <input type="range" min="0" max="{{or .DurationSec 1}}" value="0" aria-label="Position in {{.Name}}">
    </div>
    <span class="voice-time">{{.Duration}}</span>
  </div>
  {{template "playbackFailure" .}}
</div>
{{end}}

{{/* The file is in src, because Chromium refuses <source type="video/quicktime">.
     The fragment makes Safari draw the first frame when there is no poster. */}}
{{define "video"}}
<figure class="video">
  <div class="video-frame">
    <video {{if .ThumbnailURL}}src="{{.URL}}" poster="{{.ThumbnailURL}}"{{else}}src="{{.URL}}#t=0.001"{{end}}{{template "dimensions" .}} controls playsinline preload="metadata" aria-label="{{.Name}}"></video>
    <button class="video-cover screen-only" type="button" aria-label="Play {{.Name}}" hidden><span class="play-button">{{template "icon" "play"}}</span></button>
  </div>
  {{template "playbackFailure" .}}
  <figcaption class="hint">
    <span>{{.Name}}{{if .DurationSec}} · {{.Duration}}{{end}} · {{.Size}}</span>
    <a class="screen-only" href="{{.DownloadURL}}" aria-label="Download {{.Name}}" download>Download</a>
  </figcaption>
</figure>
{{end}}

{{define "playbackFailure"}}
<div class="playback-failure stack centered" role="status" hidden>
  <p><strong>This browser can’t play {{.Name}}.</strong><br><span class="muted">Download it and open it on your phone or computer.</span></p>
  <a class="button" href="{{.DownloadURL}}" download>{{template "icon" "download"}}Download<span class="visually-hidden"> {{.Name}}</span> · {{.Size}}</a>
</div>
{{end}}

{{/* Takes an api.Reply. */}}
{{define "sentReply"}}
<div class="sent-reply">
  {{- with .Reaction}}<span class="reaction">{{.}}</span>{{end}}
  {{- with .Note}}<p class="note">{{.}}</p>{{end}}
</div>
{{end}}
