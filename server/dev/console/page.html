<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Yearpost dev console</title>
<style>
  :root { color-scheme: light dark; --card: light-dark(#fff, #181f2f); --border: light-dark(#e4dfd5, #2c364c); --muted: light-dark(#5b6272, #a6aec0); --primary: light-dark(#27406e, #a9c1f5); }
  body { max-width: 68rem; margin: 0 auto; padding: 24px 18px; background: light-dark(#faf8f4, #0f1420); font: 15px/1.5 system-ui, sans-serif; }
  main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(100%, 24rem), 1fr)); gap: 0 32px; align-items: start; }
  h1 { margin: 0; font: 2rem Georgia, serif; }
  h2 { margin: 28px 0 8px; color: var(--muted); font-size: 0.75rem; letter-spacing: 0.08em; text-transform: uppercase; }
  p { margin: 4px 0; }
  ul { margin: 0; padding: 0; list-style: none; }
  .card { border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
  .row { display: flex; gap: 12px; align-items: center; justify-content: space-between; padding: 12px 18px; }
  .row + .row { border-top: 1px solid var(--border); }
  .row > div { min-width: 0; overflow-wrap: anywhere; }
  .muted, summary { color: var(--muted); }
  .code { font: 600 1.4rem ui-monospace, monospace; letter-spacing: 0.1em; user-select: all; }
  a { color: var(--primary); }
  pre { white-space: pre-wrap; font: inherit; }
  button, .button { flex: none; padding: 10px 16px; border: 1px solid var(--primary); border-radius: 99px; background: none; color: var(--primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer; }
  button.accent { border-color: #f5b759; background: #f5b759; color: #2b1d05; }
  button:disabled { opacity: 0.5; }
</style>
</head>
<body>
<h1>Yearpost dev console</h1>
<p class="muted">Nothing is really sent. Every email and text message appears here.</p>
<main>
  <section>
    <h2>Messages, newest first · <a href="/dev">Refresh</a></h2>
    <ul class="card">
      {{range .Messages}}
      <li class="row">
        <div>
          <strong>{{or .Subject "Text message"}}</strong>
          <p class="muted">To {{.To}}{{if .HTML}} · <a href="/dev/messages/{{.Index}}">View email</a>{{end}}</p>
          <details><summary>Text</summary><pre>{{.Text}}</pre></details>
        </div>
        {{with .Code}}<span class="code">{{.}}</span>{{end}}
        {{with .Link}}<a class="button" href="{{.}}">Open link</a>{{end}}
      </li>
      {{else}}
      <li class="row muted">No messages yet. Ask for a sign-in code in the app, then refresh.</li>
      {{end}}
    </ul>
  </section>
  <section>
    <h2>Test logins</h2>
    <div class="card">
      <div class="row"><div><strong>Demo family (made-up data)</strong><p><code>{{.DemoEmail}}</code> with the password <code>{{.DemoPassword}}</code></p></div></div>
      <div class="row"><div><strong>A new account</strong><p class="muted">Sign in with any address and read its code here. A loved one at <code>bounce.example</code> always bounces.</p></div></div>
    </div>
    <h2>Clock</h2>
    <ul class="card">
      <li class="row">
        <strong>{{.Now.Format "2 Jan 2006, 15:04"}} UTC</strong>
        {{with .Upcoming}}<button class="accent" data-now="{{(index . 0).DeliverAt.Format "2006-01-02T15:04:05Z07:00"}}">Jump to the next delivery</button>{{end}}
      </li>
      {{range .Upcoming}}
      <li class="row">
        <div>{{.Title}}<p class="muted">{{.SenderName}} to {{.LovedOneName}} · {{.LocalDateTime.Format "2 Jan 2006, 15:04"}}</p></div>
        <button data-now="{{.DeliverAt.Format "2006-01-02T15:04:05Z07:00"}}" aria-label="Jump to {{.Title}}">Jump here</button>
      </li>
      {{end}}
    </ul>
    <h2>Data</h2>
    <div class="card"><div class="row"><div class="muted">Erase every account, load the demo family and return to real time.</div><button id="reset">Reset</button></div></div>
  </section>
</main>
<script>
  async function submit(button, method, path, body) {
    button.disabled = true;
    const response = await fetch(path, { method, body: JSON.stringify(body) });
    if (!response.ok) alert(await response.text());
    location.reload();
  }
  for (const button of document.querySelectorAll('[data-now]')) {
    button.onclick = () => submit(button, 'PUT', '/dev/clock', { now: button.dataset.now });
  }
  document.getElementById('reset').onclick = ({ target }) =>
    confirm('Erase every account on this dev server?') && submit(target, 'POST', '/dev/reset', {});
</script>
</body>
</html>
