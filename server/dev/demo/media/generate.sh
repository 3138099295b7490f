#!/usr/bin/env bash
# Draws the demo photos, recording and video again. Needs ffmpeg with librsvg and libx264.
set -euo pipefail
cd "$(dirname "$0")"
scratch_directory=$(mktemp -d)
trap 'rm -r "$scratch_directory"' EXIT

encode() { ffmpeg -loglevel error -y "$@"; }

# Arguments: name, sky top, sky bottom, far hill, middle hill, near hill, sun x, sun y, hill shift.
draw_landscape() {
  cat >"$scratch_directory/$1.svg" <<SVG
<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
  <linearGradient id="sky" x2="0" y2="0.7"><stop stop-color="$2"/><stop offset="1" stop-color="$3"/></linearGradient>
  <radialGradient id="glow"><stop stop-color="#FFF4DA" stop-opacity="0.8"/><stop offset="1" stop-color="#FFF4DA" stop-opacity="0"/></radialGradient>
  <rect width="400" height="300" fill="url(#sky)"/>
  <circle cx="$7" cy="$8" r="95" fill="url(#glow)"/><circle cx="$7" cy="$8" r="26" fill="#FFF6DF"/>
  <g transform="translate($9)">
    <path d="M-200 185Q-130 130-40 172T110 160T270 178T440 150T620 170V300H-200Z" fill="$4"/>
    <path d="M-200 205Q-110 250-10 215T170 218T340 205T620 225V300H-200Z" fill="$5"/>
    <path d="M-200 275Q-60 235 70 266T300 258T620 270V300H-200Z" fill="$6"/>
  </g>
</svg>
SVG
  encode -i "$scratch_directory/$1.svg" -q:v 4 -pix_fmt yuvj420p -bitexact "$1.jpg"
  encode -i "$1.jpg" -vf scale=640:-1 -q:v 4 -bitexact "$1-thumbnail.jpg"
}

draw_landscape photo-1 '#A9CBE6' '#F6DFC0' '#4F90B8' '#2E6C95' '#EBD6A6' 110 85 0
draw_landscape photo-2 '#F3B98C' '#FCE5B4' '#B97F6E' '#7D5A68' '#4C4064' 235 110 -90
draw_landscape photo-3 '#C4E0E2' '#F1F2DA' '#8DB68B' '#5B9066' '#386B4E' 295 80 70
draw_landscape photo-4 '#B4D7F0' '#F0F6FA' '#CBDCEA' '#92B2CD' '#FAFCFE' 200 70 150
draw_landscape photo-5 '#B3A8C6' '#F6CDBB' '#6D70A8' '#4A5089' '#2C3562' 150 120 -150
draw_landscape photo-6 '#F6D9A8' '#FBEFD3' '#DDA45E' '#BC7440' '#7C4630' 280 105 30

# A music-box tune: one decaying note every 0.6 s.
note='pow(2,(7*mod(floor(t/0.6),2)+4*eq(mod(floor(t/0.6),4),2)+2*mod(floor(t/2.4),3))/12)'
tune="aevalsrc='0.4*sin(2*PI*392*$note*t)*exp(-5*mod(t,0.6))':d=12"
encode -f lavfi -i "$tune" -c:a aac -b:a 32k -movflags +faststart -bitexact voice.m4a
encode -loop 1 -i photo-5.jpg -f lavfi -i "$tune" -t 6 -vf "crop=1280:720:t*50:300,scale=640:360" \
  -c:v libx264 -crf 28 -pix_fmt yuv420p -c:a aac -b:a 32k -movflags +faststart -bitexact video.mp4
encode -i video.mp4 -frames:v 1 -q:v 4 -bitexact video-thumbnail.jpg
