{{/* Takes a memoryPage. */}}
{{define "reply"}}
{{$sender := .Letter.SenderName}}
<section class="sheet stack screen-only" id="reply" aria-labelledby="reply-heading">
  {{- with .Reply}}
  {{- if .Sent}}
  <h2 id="reply-heading">{{if .IsOwn}}Your reply to <bdi>{{$sender}}</bdi>{{else}}<bdi>{{.Sent.FromName}}</bdi> has replied{{end}}</h2>
  {{- if .IsOwn}}
  {{template "sentReply" .Sent}}
  <div class="notice success" role="status">{{template "icon" "check"}}<p>Sent on {{.SentOn}}.</p></div>
  {{- else}}
  <p class="muted">{{if $.Forward}}Trusted contacts share one reply, and it{{else}}The reply{{end}} was sent on {{.SentOn}}. It is for <bdi>{{$sender}}</bdi> alone, so it isn’t shown here.</p>
  {{- end}}
  {{- if .IsRefused}}
  <div class="notice warning" role="alert">{{template "icon" "alert"}}<p>A memory takes only one reply, so this one wasn’t sent.{{if .Note.Value}} Here is what you wrote, in case you’d like to keep it.{{end}}</p></div>
  {{- with .Note.Value}}<p class="note">{{.}}</p>{{end}}
  {{- end}}
  {{- else}}
  <div class="stack tight">
    <h2 id="reply-heading">Reply to <bdi>{{$sender}}</bdi></h2>
    <p class="muted">{{if $.IsPreview}}Replying is switched off in this preview.{{else}}A reaction, a few words, or both. You can reply once, and there is no hurry.{{end}}</p>
  </div>
  <form method="post" action="{{$.Path}}/reply{{$.Query}}#reply">
    <fieldset class="stack"{{if $.IsPreview}} disabled{{end}}>
      <fieldset>
        <legend>Reaction</legend>
        <div class="reactions">
          {{- $selected := .Reaction}}
          {{- range .Reactions}}
          <label><input type="radio" name="reaction" value="{{.Emoji}}" aria-label="{{.Name}}"{{if eq .Emoji $selected}} checked{{end}}><span class="reaction" aria-hidden="true">{{.Emoji}}</span></label>
          {{- end}}
          <label class="no-reaction hint"><input type="radio" name="reaction" value="">No reaction</label>
        </div>
      </fieldset>
      <div class="field">
        <label for="note">Your note</label>
        <textarea {{template "fieldAttributes" .Note}} rows="4" dir="auto">
{{.Note.Value}}</textarea>
        {{template "fieldError" .Note}}
        <p class="hint counter" data-counter-for="note" data-max-length="{{.MaxNoteLength}}">Up to {{.MaxNoteLength}} characters</p>
      </div>
      <button class="button{{if not $.Forward}} accent{{end}}" type="submit">Send reply</button>
    </fieldset>
  </form>
  {{- end}}
  {{- end}}
</section>
{{end}}
