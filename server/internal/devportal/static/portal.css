.portal-nav {
  gap: 0;
  margin-inline: -8px;
}

.portal-nav form {
  display: flex;
}

.portal-nav .button {
  padding-inline: 0.5em;
  white-space: nowrap;
}

.portal-columns,
.portal-fields {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(8.75rem, 100%), 1fr));
  gap: 12px;
}

.portal-columns {
  grid-template-columns: repeat(auto-fit, minmax(min(17.5rem, 100%), 1fr));
  align-items: start;
}

.portal-steps {
  margin: 0;
  padding-left: 1.25em;
  line-height: 1.75;
}

.portal-listing {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  overflow-wrap: anywhere;
}

.portal-listing > div {
  flex: 4 1 16rem;
}

.portal-cover {
  flex: 1 1 200px;
  width: 200px;
  aspect-ratio: 2;
  border-radius: 8px;
  object-fit: cover;
}

.portal-guide pre code {
  padding: 0;
}

.portal-guide pre {
  padding: 14px;
  overflow-x: auto;
  border-radius: 12px;
  background: var(--surface-muted);
  font-size: 0.875rem;
}
