{{define "icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
{{- if eq . "play"}}<path class="solid" d="M8.5 6v12l10-6z"/>
{{- else if eq . "pause"}}<path class="solid" d="M7.5 6H10v12H7.5zM14 6h2.5v12H14z"/>
{{- else if eq . "download"}}<path d="M12 3v12m-4-4 4 4 4-4M4 15v3a3 3 0 0 0 3 3h10a3 3 0 0 0 3-3v-3"/>
{{- else if eq . "close"}}<path d="m6 6 12 12M18 6 6 18"/>
{{- else if eq . "previous"}}<path d="m15 5-7 7 7 7"/>
{{- else if eq . "next"}}<path d="m9 5 7 7-7 7"/>
{{- else if eq . "send"}}<path d="M21 3 3 11l7 3 3 7zM10 14 21 3"/>
{{- else if eq . "check"}}<circle cx="12" cy="12" r="9"/><path d="m8 12.5 3 3 5-6.5"/>
{{- else if eq . "clock"}}<circle cx="12" cy="12" r="9"/><path d="M12 7v5.5h4"/>
{{- else if eq . "alert"}}<circle cx="12" cy="12" r="9"/><path d="M12 7.5v5.5m0 3.4v.1"/>
{{- else if eq . "eye"}}<path d="M2 12c2.5-4.5 6-7 10-7s7.5 2.5 10 7c-2.5 4.5-6 7-10 7s-7.5-2.5-10-7z"/><circle cx="12" cy="12" r="3"/>
{{- else if eq . "heart"}}<path d="M12 20C6 16 3 12.5 3 9a4.6 4.6 0 0 1 9-1.5A4.6 4.6 0 0 1 21 9c0 3.5-3 7-9 11z"/>
{{- else if eq . "mail"}}<rect x="3" y="5" width="18" height="14" rx="2.5"/><path d="m6 9 6 4.5L18 9"/>
{{- else if eq . "pencil"}}<path d="m4 20 1-4.5L16.5 4 20 7.5 8.5 19zM14 6.5l3.5 3.5"/>
{{- else if eq . "print"}}<path d="M7 8V3h10v5M7 17H5a2 2 0 0 1-2-2v-5a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v5a2 2 0 0 1-2 2h-2M7 13h10v8H7z"/>
{{- else if eq . "qr"}}<path d="M4 4h6v6H4zM14 4h6v6h-6zM4 14h6v6H4zM14 14h2.5v2.5H14zM20 14v.1M14 20v.1M18 20h2v-2"/>
{{- end}}</svg>{{end}}
