.letter {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: clamp(var(--space-xl), 4vw, var(--space-xxl));
}
.letter-text {
  display: flow-root;
  font: clamp(1.1875rem, 2.6vw, 1.4375rem) / 1.58 var(--font-serif);
}
.postage {
  position: relative;
  float: right;
  margin: 0 0 var(--space-sm) 1.5em;
  font-size: clamp(14px, 2.4vw, 18px);
  rotate: 4deg;
}
.postmark {
  position: absolute;
  bottom: 0.1em;
  left: -1.1em;
  width: 2.5em;
  fill: none;
  stroke: var(--color-outline);
  stroke-linecap: round;
  opacity: 0.6;
  rotate: -14deg;
}
.letter-text :is(p, h2) {
  min-height: 1lh;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}
.letter-text :is(p, h2, ul, ol, blockquote) + * {
  margin-top: 0.75em;
}
.letter-text h2 {
  font-size: 1.15em;
  font-weight: 600;
  line-height: 1.25;
}
.letter-text h2:is([data-level='1'], [data-level='2']) {
  font-size: 1.4em;
  font-weight: 400;
}
.letter-text :is(p, ul, ol, blockquote) + h2 {
  margin-top: 1.2em;
}
.letter-text :is(ul, ol) {
  padding-left: 1.4em;
}
.letter-text li > * + *,
.letter-text li + li {
  margin-top: 0.2em;
}
.letter-text ::marker {
  color: var(--color-text-muted);
}
.letter-text blockquote {
  margin-inline: 0;
  margin-bottom: 0;
  padding-left: 0.9em;
  border-left: 3px solid var(--color-accent);
  font-style: italic;
}
.letter-text u {
  text-decoration-thickness: 1px;
  text-underline-offset: 0.14em;
}

/* The first tiles absorb the remainder of count / 3, so that every row is full. */
.gallery {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: clamp(6px, 1.2vw, var(--space-sm));
  padding: 0;
  list-style: none;
}
.gallery li {
  position: relative;
  grid-column: span 2;
  aspect-ratio: 1;
}
.gallery li:first-child:nth-last-child(3n) {
  grid-area: span 2 / span 4;
  aspect-ratio: auto;
}
.gallery li:first-child:nth-last-child(3n + 1) {
  grid-column: span 6;
  aspect-ratio: 3 / 2;
}
.gallery li:first-child:nth-last-child(3n + 2),
.gallery li:first-child:nth-last-child(3n + 2) + li {
  grid-column: span 3;
}
.gallery a {
  position: absolute;
  inset: 0;
  overflow: hidden;
  border-radius: var(--radius-md);
  background: var(--color-surface-muted);
  cursor: zoom-in;
}
.gallery img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
  object-position: 50% 35%;
}
.gallery li:first-child:only-child {
  aspect-ratio: auto;
}
.gallery li:only-child a {
  position: static;
  display: block;
}
.gallery li:only-child img {
  height: auto;
  max-height: 44rem;
}
.gallery a:is(:hover, :active) img {
  filter: brightness(1.06);
}

.lightbox {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  border: 0;
  background: color-mix(in srgb, var(--sky-top) 35%, black);
  color: var(--sky-text);
}
.lightbox[open] {
  display: grid;
  grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr);
}
.lightbox img {
  width: 100%;
  height: 100%;
  object-fit: contain;
  touch-action: pan-y pinch-zoom;
}
.lightbox-bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  padding: var(--space-md);
  font-variant-numeric: tabular-nums;
}
.lightbox-bar:first-child {
  flex-direction: row-reverse;
  justify-content: space-between;
}
.lightbox .icon-well {
  border: 0;
  background: color-mix(in srgb, var(--sky-text) 14%, transparent);
  color: inherit;
  cursor: pointer;
}
.lightbox .icon-well:is(:hover, :active) {
  background: color-mix(in srgb, var(--sky-text) 28%, transparent);
}
.lightbox :focus-visible {
  outline-color: var(--sky-text-accent);
}
html:has(.lightbox[open]) {
  overflow: hidden;
}
