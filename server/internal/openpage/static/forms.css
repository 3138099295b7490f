fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  margin-bottom: var(--space-sm);
  padding: 0;
}
legend,
.field label {
  font-size: 0.9375rem;
  font-weight: 600;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: 54px;
  padding: var(--space-sm) var(--space-xl);
  border: 1px solid transparent;
  border-radius: var(--radius-pill);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(1.07);
}
.button:active {
  filter: brightness(0.94);
}
.button.accent {
  background: var(--color-accent);
  color: var(--color-on-accent);
}
.button.danger {
  background: var(--color-danger);
  color: var(--color-on-danger);
}
.button.outlined,
.button.plain {
  background: none;
  color: var(--color-primary);
  filter: none;
}
.button.outlined {
  border-color: var(--color-outline);
}
.button:is(.outlined, .plain):is(:hover, :active) {
  background: var(--color-primary-container);
}
.button:disabled {
  background: var(--color-surface-muted);
  color: var(--color-text-muted);
  filter: none;
  cursor: not-allowed;
}

.field {
  display: grid;
  gap: 6px;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: 54px;
  padding: var(--space-md) var(--space-lg);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-md);
  background: none;
  color: inherit;
}
.field textarea {
  min-height: 8.5rem;
  font: 1.1875rem/1.45 var(--font-serif);
  resize: vertical;
  field-sizing: content;
}
.field :is(input, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field :is(input, textarea):disabled {
  border-color: var(--color-border);
}
.field [aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}
.field .code-input {
  font-size: 1.5rem;
  letter-spacing: 0.3em;
  text-align: center;
}
.field-error,
.counter.exceeded {
  color: var(--color-danger);
  font-size: 0.875rem;
  font-weight: 600;
}
.counter {
  text-align: end;
}

.reactions {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: clamp(6px, 2vw, var(--space-md));
}
.reactions label {
  position: relative;
  display: grid;
  place-items: center;
  min-height: var(--touch-target);
  border-radius: var(--radius-pill);
}
.reactions input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
.reactions input:disabled {
  cursor: not-allowed;
}
.reactions label:has(:focus-visible) {
  outline: 3px solid var(--color-primary);
  outline-offset: 2px;
}
.reaction {
  display: grid;
  flex: none;
  place-items: center;
  width: clamp(var(--touch-target), 14vw, 58px);
  aspect-ratio: 1;
  border: 2px solid transparent;
  border-radius: 50%;
  background: var(--color-surface-muted);
  font:
    clamp(22px, 6.6vw, 28px) / 1 var(--font-emoji),
    sans-serif;
}
input:enabled:hover + .reaction {
  border-color: var(--color-outline);
}
input:enabled:checked + .reaction {
  border-color: var(--color-on-accent-container);
  background: var(--color-accent-container);
}
.reactions .no-reaction {
  position: absolute;
  right: 0;
  bottom: 100%;
  padding: 6px 0 0 var(--space-sm);
  text-decoration: underline;
}
.reactions:not(:has(:checked + .reaction)) .no-reaction:not(:focus-within) {
  display: none;
}
.sent-reply {
  display: flex;
  align-items: flex-start;
  gap: var(--space-lg);
}
.note {
  align-self: center;
  font: italic 1.25rem/1.45 var(--font-serif);
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

.choice {
  display: flex;
  gap: var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-md);
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-primary-container);
}
.choice input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 1px 0 0;
  accent-color: var(--color-primary);
}
.choice .hint {
  display: block;
}
