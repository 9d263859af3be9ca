/* The public profile page links to this file, and the CV inlines it. */

.profile-header {
  display: flex;
  align-items: center;
  gap: 1.25rem;
}

.profile-identity {
  display: grid;
  flex: 1;
  gap: 0.25rem;
  min-width: 0;
  overflow-wrap: anywhere;
}

.profile-headline {
  font-size: 1.0625rem;
  font-weight: 500;
}

.profile-meta {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.profile-section h2 {
  margin-bottom: 0.75rem;
}

.profile-facts {
  display: grid;
  grid-template-columns: 6rem minmax(0, 1fr);
  align-items: baseline;
  gap: 0.625rem 0.75rem;
}

.profile-facts dt {
  color: var(--text-secondary);
  font-size: 0.9375rem;
}

.profile-facts dd {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}

.profile-facts span {
  max-width: 100%;
  padding: 0.1875rem 0.5rem;
  border-radius: 0.375rem;
  background: var(--surface-muted);
  font-size: 0.875rem;
  font-weight: 500;
}

.profile-facts .is-class {
  background: var(--primary-surface);
  color: var(--primary);
  font-weight: 700;
}

.timeline {
  padding: 0;
  list-style: none;
}

.timeline li {
  position: relative;
  padding: 0 0 1.25rem 1.5rem;
}

.timeline li::before {
  position: absolute;
  top: 0.3125rem;
  left: 0;
  width: 0.75rem;
  height: 0.75rem;
  box-sizing: border-box;
  border: 0.1875rem solid var(--primary);
  border-radius: 50%;
  content: '';
}

.timeline li:not(:last-child)::after {
  position: absolute;
  top: 1.3125rem;
  bottom: 0;
  left: 0.3125rem;
  width: 0.125rem;
  background: var(--border);
  content: '';
}

.timeline li:last-child {
  padding-bottom: 0;
}

.timeline-title {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 1rem;
}

.timeline h3 {
  flex: 1 1 20rem;
  min-width: 0;
  font-size: 1rem;
  font-weight: 600;
}

.timeline h3 span {
  font-weight: 400;
}

.timeline .multiline {
  margin-top: 0.25rem;
}

/* A phone with large text. */
@media screen and (width < 18em) {
  .profile-header {
    flex-direction: column;
    align-items: stretch;
    gap: 12px;
  }

  .profile-facts {
    grid-template-columns: minmax(0, 1fr);
    gap: 0.25rem;
  }
}
