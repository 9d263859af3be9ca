/* The signed-in frame. The shared header is a sidebar; on a phone its navigation is a popover. */
body {
  --column-width: 72.5rem;
  font-size: 0.9375rem;
}
h1 {
  font-size: min(1.625rem, 12vw);
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 0.9375rem;
}
main {
  min-width: 0;
}
.site-footer {
  display: none;
}
.page {
  gap: 20px;
  padding-block: 20px 56px;
}
.console-notice {
  padding-top: 20px;
}
.console-nav a {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding-inline: 12px;
  border-radius: 8px;
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
.console-nav a:hover {
  color: var(--text);
}
.console-nav a[aria-current] {
  background: var(--surface);
  box-shadow: inset 0 0 0 1px var(--border);
  color: var(--primary);
  font-weight: 600;
}
.console-nav .count {
  min-width: 22px;
  padding: 1px 6px;
  border-radius: 1rem;
  background: var(--border);
  color: var(--text);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: center;
}
.console-account {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 0.875rem;
  font-weight: 600;
}
.console-account .grow {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width < 56em) {
  .site-header .container {
    gap: 4px;
  }
  .brand {
    margin-inline-end: auto;
  }
  .console-menu {
    order: 1;
  }
  .console-nav {
    inset: 61px 0 auto;
    width: 100%;
    max-height: calc(100dvh - 61px);
    padding: 12px;
    border: 0;
    border-bottom: 1px solid var(--border);
    background: var(--surface-muted);
  }
  .console-nav::backdrop {
    top: 61px;
    backdrop-filter: brightness(0.6);
  }
  .console-account :is(.avatar, .grow) {
    display: none;
  }
}

@media (width >= 56em) {
  body {
    display: grid;
    grid-template-columns: 15rem minmax(0, 1fr);
  }
  main .container {
    padding-inline: 40px;
  }
  .page {
    padding-top: 32px;
  }
  .site-header {
    border-bottom: 0;
    border-inline-end: 1px solid var(--border);
    background: var(--surface-muted);
  }
  .site-header .container {
    position: sticky;
    top: 0;
    flex-flow: column nowrap;
    align-items: stretch;
    gap: 16px;
    height: 100dvh;
    padding: 20px 12px 12px;
  }
  .brand {
    padding-inline: 8px;
  }
  .console-menu {
    display: none;
  }
  .console-nav {
    position: static;
    display: block;
    flex: 1;
    width: auto;
    margin: -4px;
    padding: 4px;
    border: 0;
    background: none;
  }
  .console-account {
    padding: 12px 0 0 8px;
    border-top: 1px solid var(--border);
  }
}
