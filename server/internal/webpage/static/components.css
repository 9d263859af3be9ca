/* Cards, tags, notices, avatars, lists and tables. */
.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
  vertical-align: -0.25em;
}

.icon-badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 14px;
  background: var(--primary-surface);
  color: var(--primary);
  font-size: 20px;
}

.card {
  padding: clamp(14px, 3vw, 20px);
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

a.card {
  color: inherit;
  text-decoration: none;
}

a.card:hover {
  border-color: var(--primary);
}

.hero-card {
  padding: clamp(16px, 4vw, 28px);
  border-radius: 16px;
  background: var(--hero-gradient);
  color: var(--on-brand);
}

.tag,
.notice {
  background: var(--tone-surface, var(--surface-muted));
  color: var(--tone, var(--text-secondary));
}

.tag {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  padding: 4px 8px;
  border-radius: 6px;
  font-size: 0.8125rem;
  font-weight: 600;
  line-height: 1.25;
}

.notice {
  display: flex;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 12px;
  font-size: 0.9375rem;
  line-height: 1.35;
}

.tone-primary {
  --tone: var(--primary);
  --tone-surface: var(--primary-surface);
}

.tone-success {
  --tone: var(--success);
  --tone-surface: var(--success-surface);
}

.tone-warning {
  --tone: var(--warning);
  --tone-surface: var(--warning-surface);
}

.tone-info {
  --tone: var(--info);
  --tone-surface: var(--info-surface);
}

.tone-danger {
  --tone: var(--danger);
  --tone-surface: var(--danger-surface);
}

.avatar {
  --size: 48px;
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--size);
  height: var(--size);
  overflow: hidden;
  border-radius: 50%;
  color: var(--on-brand);
  font-size: calc(var(--size) * 0.36);
  font-weight: 700;
}

.avatar img {
  width: var(--size);
  height: var(--size);
  object-fit: cover;
}

.avatar.is-square {
  border-radius: 24%;
}

.avatar.is-small {
  --size: 32px;
}

.avatar.is-large {
  --size: 88px;
}

.avatar-color-0 {
  background: #1f4e9e;
}

.avatar-color-1 {
  background: #7b3f9e;
}

.avatar-color-2 {
  background: #a8431b;
}

.avatar-color-3 {
  background: #356b2d;
}

.avatar-color-4 {
  background: #875300;
}

.avatar-color-5 {
  background: #00635b;
}

.avatar-color-6 {
  background: #9c2f5b;
}

.stats {
  display: flex;
  padding-block: 12px;
  border-radius: 12px;
  background: var(--surface-muted);
  text-align: center;
}

.stats > div {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  justify-content: flex-end;
  min-width: 0;
  padding-inline: 8px;
}

.stats > div + div {
  border-inline-start: 1px solid var(--border);
}

.stats dt {
  color: var(--text-secondary);
  font-size: 0.75rem;
}

.stats dd {
  font-size: 1.0625rem;
  font-weight: 700;
}

.details {
  display: grid;
  grid-template-columns: fit-content(40%) minmax(0, 1fr);
  gap: 8px 24px;
}

.details dt {
  color: var(--text-secondary);
}

.list {
  list-style: none;
}

.list:not(.card) {
  padding: 0;
}

.list > li + li {
  margin-top: 12px;
  padding-top: 12px;
  border-top: 1px solid var(--border);
}

.table-scroll {
  overflow-x: auto;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

th,
td {
  padding: 12px 14px;
  text-align: start;
}

thead th {
  background: var(--surface-muted);
  color: var(--text-secondary);
  font-weight: 600;
  white-space: nowrap;
}

tbody tr {
  border-top: 1px solid var(--border);
}

.empty-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  max-width: 27.5rem;
  margin-inline: auto;
  padding-block: 48px;
  text-align: center;
}

.empty-state .icon-badge {
  width: 80px;
  height: 80px;
  margin-bottom: 8px;
  border-radius: 50%;
  font-size: 32px;
}

.empty-state p {
  color: var(--text-secondary);
}

.empty-state .button {
  margin-top: 12px;
}

/* A phone with large text. */
@media (width < 18em) {
  .details {
    grid-template-columns: minmax(0, 1fr);
    gap: 0;
  }

  .details dd + dt {
    margin-top: 12px;
  }

  .notice {
    flex-direction: column;
  }

  .prose thead {
    display: none;
  }

  .prose :is(table, tbody, tr, th, td) {
    display: block;
  }

  .prose td {
    padding-top: 0;
  }
}
