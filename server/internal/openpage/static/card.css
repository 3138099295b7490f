/* The card keeps its paper colours in both themes, so that the screen shows what is printed. */
.keepsake {
  width: min(100%, 105mm);
  overflow: hidden;
  border: 1px solid var(--sky-paper-fold);
  border-radius: var(--radius-md);
  background: var(--sky-paper);
  color: var(--sky-top);
  print-color-adjust: exact;
  break-inside: avoid;
}
.keepsake .sky {
  padding: var(--space-xxl) var(--space-lg) 150px;
  background: linear-gradient(
    to top,
    var(--sky-horizon) 62px,
    var(--sky-lower) 100px,
    var(--sky-upper) 165px,
    var(--sky-top)
  );
}
.keepsake .sun {
  right: 7%;
  bottom: 58px;
  width: 48px;
  animation: none;
}
.keepsake h2 {
  font-size: 1.75rem;
}
.keepsake-body {
  position: relative;
  gap: var(--space-md);
  margin-top: -116px;
  padding: 0 var(--space-lg) var(--space-xl);
}
.qr-code {
  width: 46mm;
  border-radius: var(--radius-sm);
  background: white;
  fill: black;
  outline: 1px solid var(--sky-paper-fold);
  shape-rendering: crispedges;
}
.keepsake-names {
  display: grid;
  gap: var(--space-sm);
  width: 100%;
  margin-top: var(--space-xs);
  font: italic 1.25rem/1.3 var(--font-serif);
}
.blank-line {
  display: flex;
  gap: var(--space-sm);
  margin-inline: var(--space-lg);
  padding-top: var(--space-sm);
}
.blank-line::after {
  content: '';
  flex: 1;
  border-bottom: 1px dotted;
}
.keepsake-url {
  font:
    0.6875rem/1.4 ui-monospace,
    Menlo,
    Consolas,
    monospace;
}
