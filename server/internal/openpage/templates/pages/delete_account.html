{{define "title"}}Delete your account{{end}}
{{define "skyClass"}}night{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
<h1>Delete your account</h1>
{{end}}
{{define "main"}}
{{- if .IsCodeSent}}
<form class="sheet narrow stack" method="post" action="/delete-account/confirm">
  <div class="stack tight">
    <p class="label">Step 2 of 2</p>
    <h2>Check your email</h2>
    <p class="muted">If <strong>{{.Email.Value}}</strong> has a Yearpost account, we’ve sent it a six-digit code. It works for 10 minutes.</p>
  </div>
  <input type="hidden" name="email" value="{{.Email.Value}}">
  <div class="field">
    <label for="code">Code</label>
    <input class="code-input" {{template "fieldAttributes" .Code}} value="{{.Code.Value}}" inputmode="numeric" autocomplete="one-time-code" required>
    {{template "fieldError" .Code}}
  </div>
  <fieldset class="stack tight">
    <legend>What should happen to your scheduled memories?</legend>
    <label class="choice">
      <input type="radio" name="scheduled" value="keep"{{if .KeepScheduled}} checked{{end}}>
      <span><strong>Keep delivering them</strong><span class="hint">Each one arrives on its day, and is erased a year later. You won’t be able to change or cancel them.</span></span>
    </label>
    <label class="choice">
      <input type="radio" name="scheduled" value="erase"{{if not .KeepScheduled}} checked{{end}}>
      <span><strong>Erase everything</strong><span class="hint">They will never be delivered.</span></span>
    </label>
  </fieldset>
  <div class="notice danger">{{template "icon" "alert"}}<p>This can’t be undone. Either way, memories that were already delivered are erased and their links stop working.</p></div>
  <button class="button danger" type="submit">Delete my account</button>
  <button class="button plain" type="submit" formaction="/delete-account" formnovalidate>Send a new code</button>
</form>
{{- else}}
<form class="sheet narrow stack" method="post" action="/delete-account">
  <div class="prose">
    <p class="label">Step 1 of 2</p>
    <ul>
      <li>Your account, credits and delivered memories are erased.</li>
      <li>In the next step, you choose whether your scheduled memories are still delivered.</li>
      <li>To keep a copy, first use “Export my memories” in the app’s Settings.</li>
      <li>If you have a plan, cancel it in your phone’s app store. Deleting your account doesn’t stop the payments.</li>
    </ul>
  </div>
  <div class="field">
    <label for="email">Your account’s email</label>
    <input {{template "fieldAttributes" .Email}} value="{{.Email.Value}}" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" required>
    {{template "fieldError" .Email}}
  </div>
  <button class="button" type="submit">Email me a code</button>
</form>
{{- end}}
{{end}}
