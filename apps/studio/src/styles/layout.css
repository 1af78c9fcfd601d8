/* A page of an exercise book: rules run across the whole width, and content stays right of the margin line. */
.page {
  --margin-width: max(clamp(24px, 7vw, 72px), 50vw - 560px);
  position: relative;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
}

.page::before {
  content: '';
  position: absolute;
  inset: 0 auto 0 var(--margin-width);
  border-left: 1.5px solid var(--margin);
}

.page::after {
  content: '';
  flex: 1;
  background: repeating-linear-gradient(transparent 0 51px, var(--rule) 51px 52px);
  opacity: 0.5;
}

.band {
  padding: 24px max(16px, var(--margin-width) - 24px) 24px calc(var(--margin-width) + min(24px, 3vw));
  border-bottom: 1px solid var(--rule);
}

header.band {
  padding-block: 8px;
}

.band.title {
  padding-block: 16px;
  border-bottom-width: 2px;
}

.brand {
  font-family: var(--serif);
  text-decoration: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.stack:empty {
  display: none;
}

.inline,
.split {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 1em;
}

.split {
  justify-content: space-between;
}

.columns,
.field-pair,
.options {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px 16px;
}

.columns {
  gap: 32px 64px;
  align-items: start;
}

.field-pair {
  align-items: end;
}

.field-pair > .link {
  justify-self: end;
}

@media (width >= 48rem) {
  .columns,
  .field-pair,
  .options {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  padding-block: 0;
}

.tabs a {
  padding: 14px 0 11px;
  border-bottom: 3px solid transparent;
  color: var(--muted);
  text-decoration: none;
}

.tabs a:is(:hover, [aria-current='page']) {
  border-color: var(--accent);
  color: var(--accent);
}

.row {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 8px 0;
  border-top: 1px solid var(--rule);
}

.row > :first-child {
  flex: 1;
  min-width: 0;
}

.row > :first-child .link {
  min-height: 0;
}

.post-image {
  display: block;
  max-width: 100%;
  max-height: 240px;
  margin: 8px 0;
}

.steps {
  padding-left: 1.5em;
}

.steps li {
  padding: 4px;
}

.steps li::marker {
  color: var(--accent);
  font-family: var(--serif);
  font-weight: 600;
}

.numbered {
  position: relative;
  padding-top: 16px;
  border-top: 1px solid var(--rule);
}

.numbered::before {
  content: attr(data-number);
  position: absolute;
  right: calc(100% + min(40px, 4vw));
  color: var(--accent);
  font: 600 1.125em/1.4 var(--serif);
  white-space: nowrap;
}

.table {
  overflow: auto;
}

.preview .table,
ul.preview {
  max-height: 280px;
  overflow-y: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

th,
td {
  height: var(--target-size);
  padding: 0 12px;
  border-bottom: 1px solid var(--rule);
  text-align: start;
}

th {
  font-weight: 600;
}

thead th {
  color: var(--muted);
  font-size: 0.875em;
}

tr > :first-child {
  position: sticky;
  left: 0;
  min-width: 8em;
  padding-left: 0;
  background: var(--page);
}

.grid tr > :not(:first-child) {
  min-width: 7rem;
  text-align: center;
}

.correct {
  color: var(--success);
}

.incorrect {
  background: var(--error-surface);
  color: var(--error);
}

.frequent {
  background: var(--error);
  color: var(--page);
  font-weight: 600;
}

.options li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.2em 0.5em;
  padding: 0.4em 0.75em 0.6em;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

.options li.correct {
  border-color: var(--success);
  background: var(--success-surface);
}

.options strong {
  margin-left: auto;
}

.options progress {
  color: inherit;
}

summary {
  color: var(--accent);
  cursor: pointer;
}
