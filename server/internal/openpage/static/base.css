:root {
  --font-emoji: 'Apple Color Emoji', 'Segoe UI Emoji', 'Noto Color Emoji';
  --font-serif: Newsreader, 'Iowan Old Style', Georgia, serif, var(--font-emoji);
  --font-sans: Figtree, system-ui, sans-serif, var(--font-emoji);
  --sheet-padding: clamp(18px, 6.4vw, 60px);
  --touch-target: 44px;
}
*,
::before,
::after {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
html {
  text-size-adjust: 100%;
  scroll-padding-top: var(--space-xl);
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: 1rem/1.5 var(--font-sans);
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
figure,
ul,
ol {
  margin: 0;
}
h1,
h2,
h3 {
  font-family: var(--font-serif);
  font-weight: 400;
  line-height: 1.15;
}
h2 {
  font-size: clamp(1.5rem, 4.6vw, 1.875rem);
}
h3 {
  font-size: 1.3rem;
}
strong {
  font-weight: 600;
}
a {
  color: var(--color-primary);
  text-underline-offset: 0.18em;
}
button,
input,
textarea {
  font: inherit;
}
:focus-visible {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}

main {
  position: relative;
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-lg);
  width: min(100% - 2 * var(--space-md), 49rem);
  margin: calc(-1 * var(--sheet-overlap)) auto 0;
}
.sheet {
  padding: var(--sheet-padding);
  border: 1px solid var(--color-border);
  border-radius: clamp(var(--radius-lg), 4vw, var(--radius-xl));
  background: var(--color-surface);
}
.sheet:first-child {
  box-shadow: 0 24px 60px -28px var(--color-shadow);
}
.sheet.narrow {
  justify-self: center;
  width: min(100%, 35rem);
}
.sheet.narrow,
.sheet + .sheet {
  padding-block: clamp(24px, 5vw, 44px);
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
}
.stack.tight {
  gap: var(--space-sm);
}
.centered {
  justify-items: center;
  text-align: center;
  text-wrap: balance;
}
.divided {
  margin-top: var(--space-sm);
  padding-top: var(--space-xl);
  border-top: 1px solid var(--color-border);
}
.muted {
  color: var(--color-text-muted);
}
.hint {
  color: var(--color-text-muted);
  font-size: 0.875rem;
}
.label {
  color: var(--color-text-muted);
  font: 600 0.8125rem/1.4 var(--font-sans);
  letter-spacing: 0.09em;
  text-transform: uppercase;
}
.phrase {
  display: inline-block;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon .solid {
  fill: currentcolor;
}
.icon-well {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--touch-target);
  height: var(--touch-target);
  border-radius: 50%;
  background: var(--color-primary-container);
  color: var(--color-primary);
}
.notice {
  display: flex;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  background: var(--color-primary-container);
  font-size: 0.9375rem;
  text-align: start;
}
.notice a {
  color: inherit;
  font-weight: 600;
}
.notice.warning {
  background: var(--color-accent-container);
  color: var(--color-on-accent-container);
}
.notice.success {
  background: var(--color-success-container);
  color: var(--color-success);
}
.notice.danger {
  background: var(--color-danger-container);
  color: var(--color-danger);
}

.rows {
  padding: 0;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-md);
  list-style: none;
}
.rows > li + li {
  border-top: 1px solid var(--color-border);
}
.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md);
  border-radius: inherit;
  color: inherit;
  text-decoration: none;
}
.row > div {
  flex: 1;
  min-width: 0;
}
.row > .icon {
  color: var(--color-text-muted);
}
.row-title {
  font: 1.2rem/1.25 var(--font-serif);
}
.row[href]:is(:hover, :active) .row-title {
  text-decoration: underline;
  text-decoration-thickness: 1px;
}

.stamp {
  display: grid;
  flex: none;
  place-content: center;
  width: 4.5em;
  height: 5.5em;
  background: var(--color-accent-container);
  color: var(--color-on-accent-container);
  font-family: var(--font-sans);
  line-height: 1.1;
  text-align: center;
  outline: 1px solid color-mix(in srgb, currentcolor 22%, transparent);
  outline-offset: -0.5em;
  mask:
    radial-gradient(circle, transparent 0.13em, black 0.16em) -0.25em -0.25em / 0.5em 0.5em,
    linear-gradient(black 0 0) center / 4em 5em no-repeat;
}
.stamp.short {
  background: var(--color-primary-container);
  color: var(--color-primary);
}
.stamp span {
  font-size: 0.75em;
  font-weight: 600;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.stamp b {
  padding-top: 0.18em;
  font: 400 2em/0.9 var(--font-serif);
}
.row .stamp {
  font-size: 12px;
}
.centered > .stamp {
  font-size: 20px;
  rotate: -4deg;
}

.prose {
  display: grid;
  gap: var(--space-md);
  line-height: 1.65;
}
.prose h2:not(:first-child) {
  margin-top: var(--space-xl);
}
.prose ul {
  display: grid;
  gap: var(--space-sm);
  padding-left: var(--space-xl);
}
.steps {
  display: grid;
  gap: var(--space-xl);
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  padding: 0;
  list-style: none;
}
.steps li {
  align-content: start;
}

footer {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
  padding: 48px var(--space-xl) var(--space-xxl);
  color: var(--color-text-muted);
  font-size: 0.875rem;
  text-align: center;
  text-wrap: balance;
}
footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}
footer a {
  padding: var(--space-md);
  color: inherit;
}
.wordmark {
  font: italic 1.5rem/1.2 var(--font-serif);
}
