{{define "scenery"}}
<svg class="stars" aria-hidden="true">
  <circle cx="1%" cy="45%" r=".7"/><circle cx="4%" cy="11%" r="1.3"/><circle cx="7%" cy="4%" r="1.3"/>
  <circle cx="11%" cy="14%" r=".7"/><circle cx="12%" cy="7%" r="1"/><circle cx="16%" cy="11%" r=".7"/>
  <circle cx="19%" cy="10%" r="1"/><circle cx="21%" cy="4%" r="1"/><circle cx="24%" cy="9%" r=".7"/>
  <circle cx="27%" cy="13%" r="1.3"/><circle cx="30%" cy="2%" r=".7"/><circle cx="33%" cy="14%" r=".7"/>
  <circle cx="36%" cy="14%" r="1.3"/><circle cx="39%" cy="9%" r=".7"/><circle cx="43%" cy="5%" r=".7"/>
  <circle cx="45%" cy="2%" r="1.3"/><circle cx="49%" cy="3%" r=".7"/><circle cx="51%" cy="2%" r="1.3"/>
  <circle cx="54%" cy="4%" r=".7"/><circle cx="57%" cy="4%" r=".7"/><circle cx="60%" cy="6%" r="1.3"/>
  <circle cx="62%" cy="4%" r="1"/><circle cx="66%" cy="14%" r="1"/><circle cx="69%" cy="2%" r=".7"/>
  <circle cx="71%" cy="13%" r=".7"/><circle cx="73%" cy="3%" r="1.3"/><circle cx="77%" cy="12%" r="1"/>
  <circle cx="81%" cy="31%" r=".7"/><circle cx="82%" cy="26%" r="1.3"/><circle cx="87%" cy="9%" r=".7"/>
  <circle cx="89%" cy="60%" r=".7"/><circle cx="92%" cy="9%" r=".7"/><circle cx="94%" cy="7%" r="1"/>
</svg>
<div class="sun"></div>
<svg class="hills" viewBox="0 0 1200 104" preserveAspectRatio="none" aria-hidden="true">
  <path class="hill-far" d="M0 26C130 2 270 8 430 28s300 16 440 2 230-12 330 2v72H0z"/>
  <path class="hill-middle" d="M0 52c170 22 300-10 480-6s300 24 450 16 190-20 270-14v56H0z"/>
  <path class="hill-near" d="M0 84c140-16 280-4 440 0s330-14 480-8 200 10 280 2v26H0z"/>
</svg>
{{end}}

{{define "envelope"}}
<svg class="envelope" viewBox="0 0 176 72" aria-hidden="true">
  <path class="envelope-trail" d="M2 68C22 34 54 22 90 30"/>
  <g transform="rotate(8 132 36)">
    <rect class="envelope-paper" x="96" y="11" width="72" height="50" rx="6"/>
    <path class="envelope-fold" d="m98 14 34 25 34-25"/>
    <circle class="envelope-seal" cx="132" cy="39" r="7"/>
  </g>
</svg>
{{end}}

{{define "stamp"}}
<time class="stamp {{.CreditKind}}" datetime="{{.Date.Format "2006-01-02"}}"><span>{{.Date.Format "Jan"}}</span> <b>{{.Date.Day}}</b> <span>{{.Date.Year}}</span></time>
{{end}}
