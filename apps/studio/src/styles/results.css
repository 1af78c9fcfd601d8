.badge {
  width: fit-content;
  padding: 2px 10px;
  border-radius: var(--radius);
  font-size: 0.875em;
  font-weight: 600;
}

.begun {
  background: var(--accent-surface);
  color: var(--accent);
}

.halfway {
  background: var(--highlight);
}

.ready {
  background: var(--success);
  color: var(--page);
}

/* Twenty topics fit a laptop's width with upright headings. */
.readiness thead th {
  padding-bottom: 8px;
  vertical-align: bottom;
}

.readiness thead span {
  display: inline-block;
  max-height: 9em;
  line-height: 1.15;
  text-align: start;
  writing-mode: vertical-rl;
  rotate: 180deg;
}

.readiness tr > :not(:first-child) {
  min-width: 40px;
  padding-inline: 0;
  border-left: 2px solid var(--page);
  font-size: 0.875em;
  text-align: center;
}

.readiness tbody :is(th, td) {
  height: 32px;
}

.band.work {
  padding-block: 0;
}

.work-summary {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 16px;
  padding-block: 12px;
  color: inherit;
}

.work-summary strong {
  flex: 0 0 12em;
}

summary.work-summary strong {
  color: var(--accent);
}

summary.work-summary::after {
  content: '';
  width: 8px;
  height: 8px;
  margin-left: auto;
  border: solid var(--accent);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

[open] > summary.work-summary::after {
  rotate: 225deg;
}

.work .columns {
  padding-block: 8px 24px;
}

.work form {
  position: sticky;
  top: 16px;
}

.report {
  gap: 8px;
}

.report + .report {
  padding-top: 16px;
  border-top: 1px solid var(--rule);
}

.report h3 {
  margin-top: 4px;
  color: var(--accent);
  font-size: 1em;
}

@media (width >= 48rem) {
  .work .columns {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }
}
