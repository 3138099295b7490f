<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width">
  <meta name="color-scheme" content="light dark">
  <title>{{.Subject}}</title>
  <style>
    @media (prefers-color-scheme:dark){
      .page{background:#0F1420!important}
      .card{background:#181F2F!important;border-color:#2C364C!important;color:#F1EFE9!important}
      .muted{color:#A6AEC0!important;border-color:#2C364C!important}
      .link{color:#A9C1F5!important}
      .short{background:#24345A!important;color:#A9C1F5!important;border-color:#181F2F!important}
      .long{background:#3D2E10!important;color:#FAD79B!important;border-color:#181F2F!important}
    }
  </style>
</head>
<body class="page" style="margin:0;padding:24px 12px;background:#FAF8F4">
  <table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0" style="max-width:560px;table-layout:fixed;overflow-wrap:anywhere;font:16px/1.55 Figtree,'Segoe UI',Helvetica,Arial,sans-serif">
    <tr>
      <td align="center" bgcolor="#16264A" style="background-image:linear-gradient(#16264A,#39487F 66%,#A9748A 86%,#F5B759 97%);border-radius:22px 22px 0 0;padding-top:32px">
        <div style="padding:0 24px;color:#FAD79B;font-size:12px;font-weight:700;letter-spacing:1.2px;text-transform:uppercase">{{or .Eyebrow "Yearpost"}}</div>
        <h1 dir="auto" style="margin:10px 24px 40px;color:#FFF;font:400 32px/1.2 Newsreader,Georgia,serif">{{.Heading}}</h1>
        <div style="margin-left:50%;width:56px;height:26px;border-radius:28px 28px 0 0;background:#FDE7B4;box-shadow:0 0 32px 8px #F5B759"></div>
        <div style="position:relative;margin-top:-5px;height:24px;background:linear-gradient(#4B4675,#2C3562);border-radius:35% 65% 0 0/14px 12px 0 0"></div>
      </td>
    </tr>
    <tr>
      <td class="card" style="padding:26px 24px 12px;background:#FFF;color:#1D2433;border:1px solid #E4DFD5;border-top:0;border-radius:0 0 22px 22px">
        {{with .Stamp}}
          <div aria-hidden="true" {{if .IsLongRange}}class="long" style="background:#FDF0D5;color:#6B4400;{{else}}class="short" style="background:#E3EAF7;color:#27406E;{{end}}float:right;margin:0 0 8px 14px;padding:7px 0;width:58px;border:4px dashed #FFF;transform:rotate(3deg);text-align:center;font-size:11px;line-height:1.3;font-weight:700;letter-spacing:1px;text-transform:uppercase">
            {{.Date.Format "Jan"}}
            <div style="font:400 26px/1.15 Newsreader,Georgia,serif">{{.Date.Day}}</div>
            {{.Date.Year}}
          </div>
        {{end}}
        {{range .Paragraphs}}
          <p style="margin:0 0 16px;white-space:pre-line">{{.}}</p>
        {{end}}
        {{with .Quote}}
          <blockquote class="long" dir="auto" style="margin:0 0 24px;padding:16px 18px;border-radius:16px;background:#FDF0D5;color:#1D2433;font:italic 19px/1.45 Newsreader,Georgia,serif;white-space:pre-line">{{.}}</blockquote>
        {{end}}
        {{with .Code}}
          <p class="short" style="margin:24px 0;padding:16px 0 16px 8px;border-radius:16px;background:#E3EAF7;color:#27406E;text-align:center;font-size:34px;font-weight:700;letter-spacing:8px">{{.}}</p>
        {{end}}
        {{with .Button}}
          <a href="{{.URL}}" style="display:block;clear:both;margin:24px 0 12px;padding:14px 24px;border-radius:30px;background:#F5B759;color:#2B1D05;text-align:center;font-weight:700;text-decoration:none">{{.Label}}</a>
          <p class="muted" style="margin:0 0 24px;color:#5B6272;font-size:12px;text-align:center">Or copy this address into your browser:<br>{{.URL}}</p>
        {{end}}
        {{range .Links}}
          <p class="muted" style="margin:0;padding:12px 0;border-top:1px solid #E4DFD5;color:#5B6272;font-size:13px">
            <a class="link" href="{{.URL}}" style="color:#27406E;font:19px/1.35 Newsreader,Georgia,serif">{{.Label}}</a><br>{{.Caption}}
          </p>
        {{end}}
        {{with .Footnotes}}
          <div class="muted" style="clear:both;padding-top:18px;border-top:1px solid #E4DFD5;color:#5B6272;font-size:13px">
            {{range .}}<p style="margin:0 0 12px">{{.}}</p>{{end}}
          </div>
        {{end}}
      </td>
    </tr>
    <tr>
      <td class="muted" align="center" style="padding:18px;color:#5B6272;font-size:13px"><b>Yearpost</b> keeps letters, photos and recordings until the day their sender chose.</td>
    </tr>
  </table>
</body>
</html>
