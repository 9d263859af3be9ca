/* The console's own components. */
.sign-in {
  padding: clamp(20px, 5vw, 32px);
}
.sign-in h1 {
  font-size: min(1.5rem, 11vw);
}
.field input.code {
  font-size: 1.25rem;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
}

.page-heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  justify-items: start;
  gap: 4px;
  min-width: 0;
  overflow-wrap: anywhere;
}
.page-heading p {
  color: var(--text-secondary);
}
.back-link {
  display: flex;
  align-items: center;
  min-height: 44px;
  margin: -12px -4px -4px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
.plain-link,
.person {
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
:is(.plain-link, a.person, .back-link):hover {
  color: var(--primary);
}
.person {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  overflow-wrap: anywhere;
}
/* Keeps the error under a focused field in view. */
textarea {
  scroll-margin-bottom: 120px;
}
.notice a {
  color: inherit;
}
.details {
  align-items: center;
}
.card.is-tinted {
  border-color: transparent;
  background: var(--primary-surface);
}

.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 13.75rem), 1fr));
  gap: 12px;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px;
}
.figure {
  font-size: 2rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.3;
}
.queue {
  display: grid;
  gap: 4px;
  padding-bottom: 4px;
}
.queue h2 {
  gap: 8px;
  color: var(--primary);
  font-size: 0.9375rem;
}
.queue footer {
  min-height: 48px;
  margin-top: 8px;
  border-top: 1px solid var(--border);
  column-gap: 0;
}
.queue footer .button {
  gap: 0;
  padding-inline: 0;
}

.chart {
  --series: var(--primary);
}
.chart.series-1 {
  --series: var(--info);
}
.chart.series-2 {
  --series: var(--success);
}
.chart svg {
  display: block;
  width: calc(100% - 2rem);
  height: 140px;
  margin-block: 24px 1.25rem;
  overflow: visible;
}
.chart line {
  stroke: var(--border);
}
.chart rect {
  fill: var(--series);
}
.chart rect:hover {
  fill: var(--text);
}
.chart .axis {
  fill: var(--text-secondary);
  font-size: 0.6875rem;
}

.search {
  display: flex;
  flex: 0 1 21rem;
  align-items: center;
  gap: 8px;
  min-width: 0;
  max-width: 21rem;
  padding-inline-start: 12px;
  border: 1px solid var(--input-border);
  border-radius: 8px;
  background: var(--surface);
  color: var(--text-secondary);
}
.search ::placeholder {
  color: var(--text-secondary);
}
.search:focus-within {
  border-color: var(--primary);
  box-shadow: 0 0 0 1px var(--primary);
}
.search :is(input, select) {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  border: 0;
  outline: 0;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}

.records tbody tr {
  position: relative;
}
.records tbody tr:has(.row-link):hover {
  background: var(--surface-muted);
}
.records td {
  overflow-wrap: anywhere;
}
.records :is(.tag, .is-meta) {
  white-space: nowrap;
}
.records .is-meta {
  color: var(--text-secondary);
}
.records .person {
  min-width: 150px;
}
/* The row's main link covers the row; any other link sits above it. */
.row-link::after {
  content: '';
  position: absolute;
  inset: 0;
}
.records a:not(.row-link) {
  position: relative;
}

.evidence {
  display: grid;
  justify-items: center;
  gap: 12px;
  background: var(--surface-muted);
}
:is(.evidence, .snapshot) img {
  display: block;
  max-height: 70vh;
  border-radius: 8px;
}
.snapshot {
  padding: 14px;
  border-radius: 8px;
  background: var(--surface-muted);
}
.snapshot img {
  max-height: 320px;
}
.context {
  padding-inline-start: 12px;
  border-inline-start: 3px solid var(--border);
}

.confirmation > summary {
  display: flex;
  list-style: none;
}
.confirmation > summary::-webkit-details-marker {
  display: none;
}
.confirmation[open] > summary {
  justify-content: flex-start;
  min-height: 44px;
  padding-inline: 0;
  background: none;
}

@media (width >= 62em) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(21rem, 2fr);
  }
}

/* On a phone each row becomes a card: its first cell on one line, the others wrapping below. */
@media (width < 44em) {
  .search {
    flex-basis: 100%;
    max-width: none;
  }
  .records thead,
  .records td:empty {
    display: none;
  }
  .records,
  .records tbody {
    display: block;
  }
  .records tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px 0.75rem;
    padding: 12px 14px;
  }
  .records tbody tr:first-child {
    border-top: 0;
  }
  .records td {
    padding: 0;
  }
  .records .is-meta {
    white-space: normal;
  }
  .records td:first-child {
    width: 100%;
  }
  .records td[data-label]::before {
    content: attr(data-label) ' ';
  }
  .records .person {
    min-width: 0;
  }
}

/* A phone with large text. */
@media (width < 18em) {
  .search {
    flex-wrap: wrap;
    justify-content: flex-end;
    row-gap: 0;
  }
  .search :is(input, select) {
    flex-basis: 75%;
    margin-inline-end: 12px;
  }
}
