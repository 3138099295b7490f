{{define "title"}}Say it today. They’ll hear it then.{{end}}
{{define "hero"}}
<p class="wordmark">Yearpost</p>
{{template "envelope"}}
<h1>Say it today.<br><em>They’ll hear it then.</em></h1>
<p>Words, photos, voice and video, delivered on the day you choose, up to 25 years from now.</p>
{{end}}
{{define "main"}}
<section class="sheet stack">
  <h2>How it works</h2>
  <ol class="steps">
    <li class="stack tight">
      <span class="icon-well">{{template "icon" "pencil"}}</span>
      <h3>Make a memory</h3>
      <p class="muted">In the Yearpost app, write to someone you love. Add photos, videos and your own voice.</p>
    </li>
    <li class="stack tight">
      <span class="icon-well">{{template "icon" "clock"}}</span>
      <h3>Choose its day</h3>
      <p class="muted">The next birthday, or the eighteenth. Once scheduled, it’s delivered even if your plan ends.</p>
    </li>
    <li class="stack tight">
      <span class="icon-well">{{template "icon" "mail"}}</span>
      <h3>It arrives</h3>
      <p class="muted">By email, and by text message in Europe. For a child, someone you trust holds it and passes it on.</p>
    </li>
  </ol>
</section>
<section class="sheet prose">
  <h2>Did you get a message from Yearpost?</h2>
  <p>Someone made a memory for you, perhaps years ago, and asked us to deliver it now. Open the link in the message to read it, listen to it and save it. You need no app and no account.</p>
  <p>We will never ask you for a password or a payment to open a memory.</p>
</section>
{{end}}
