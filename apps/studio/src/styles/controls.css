a {
  color: var(--accent);
  font-weight: 600;
  text-underline-offset: 0.2em;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}

button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 12px;
  width: fit-content;
  min-height: var(--target-size);
  padding: 0.4em 1em;
  border: 1.5px solid var(--accent);
  border-radius: var(--radius);
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

:is(button, .button):hover {
  background: var(--accent-surface);
}

:is(button, .button).primary {
  background: var(--accent);
  color: var(--page);
}

.primary:hover {
  filter: brightness(1.1);
}

button.link {
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
  text-decoration: underline;
  text-underline-offset: 0.2em;
}

button:is(:active, :disabled, [aria-busy='true']) {
  opacity: 0.55;
}

button:disabled {
  cursor: not-allowed;
}

input,
select,
textarea {
  min-width: 0;
  min-height: var(--target-size);
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--page);
  color: inherit;
  font: inherit;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--muted);
}

input[type='radio'] {
  flex: none;
  width: 20px;
  margin: 0;
  accent-color: var(--accent);
}

input[type='file'] {
  width: 100%;
  padding: 6px;
  border-style: dashed;
  color: var(--muted);
}

::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: var(--radius);
  background: var(--accent-surface);
  color: var(--accent);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}

.field label {
  font-weight: 600;
}

.choice {
  display: flex;
  align-items: center;
  gap: 8px;
}

.choice input:not([type='radio']) {
  flex: 1;
}

progress {
  width: 100%;
  height: 0.375em;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius);
  background: var(--rule);
  color: var(--accent);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: currentColor;
}

progress::-moz-progress-bar {
  background: currentColor;
}

.notice {
  padding: 12px 16px;
  background: var(--accent-surface);
}

.notice.error {
  background: var(--error-surface);
  color: var(--error);
}

dialog {
  width: min(30em, 90vw);
  padding: 24px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--page);
  color: var(--text);
}

dialog::backdrop {
  background: #1e243399;
}
