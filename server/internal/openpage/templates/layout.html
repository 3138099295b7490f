<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="format-detection" content="telephone=no">
<title>{{template "title" .Content}} · Yearpost</title>
<link rel="icon" href="{{.AssetPath}}icon.svg" type="image/svg+xml">
{{- if .IsOffline}}
<link rel="stylesheet" href="{{.AssetPath}}page.css">
{{- else}}
<link rel="stylesheet" href="{{.AssetPath}}page.css?v={{.AssetVersion}}">
<script src="{{.AssetPath}}page.js?v={{.AssetVersion}}" defer></script>
{{- end}}
</head>
<body class="{{block "bodyClass" .}}{{end}}">
<header class="sky {{block "skyClass" .}}{{end}}">
  {{template "scenery"}}
  <div class="sky-text">{{template "hero" .Content}}</div>
</header>
<main>{{template "main" .Content}}</main>
<footer>
  <p class="wordmark">Yearpost</p>
  {{- if .IsOffline}}
  <p>This copy is yours to keep. It needs no internet connection and no account.</p>
  {{- else}}
  <p>Memories, delivered on the day they were meant for. No ads and no tracking.</p>
  <nav aria-label="About Yearpost"><a href="/">What is Yearpost?</a><a href="/privacy">Privacy</a><a href="/terms">Terms</a></nav>
  {{- end}}
</footer>
</body>
</html>
