/* Design tokens, typography and page layout. The colours match the app's constants/colors.ts. */
:root {
  --background: #fff;
  --surface: #fff;
  --surface-muted: #f4f6f6;
  --border: #e1e6e6;
  --input-border: #869092;
  --text: #11181c;
  --text-secondary: #5a6466;
  --primary: #00756b;
  --primary-surface: #e6f8f6;
  --success: #0b6e2e;
  --success-surface: #e5f6ea;
  --warning: #875300;
  --warning-surface: #fff3dc;
  --info: #2238b8;
  --info-surface: #ecefff;
  --danger: #c41c1c;
  --danger-surface: #fdecec;
  --on-brand: #fff;
  --button-gradient: linear-gradient(90deg, #00857a, #00635b);
  --hero-gradient: linear-gradient(135deg, #00635b, #062b2a);
  --column-width: 47.5rem;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e1617;
    --surface: #172223;
    --surface-muted: #1f2c2d;
    --border: #2a3839;
    --input-border: #6b7a7c;
    --text: #f2f6f6;
    --text-secondary: #a3b0b1;
    --primary: #5ce0d2;
    --primary-surface: #123330;
    --success: #7adb96;
    --success-surface: #12301c;
    --warning: #f5c46b;
    --warning-surface: #33270f;
    --info: #a9b6ff;
    --info-surface: #1b2148;
    --danger: #ff8a8a;
    --danger-surface: #3a1717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

body.is-wide {
  --column-width: 70rem;
}

main {
  flex: 1;
}

h1 {
  font-size: clamp(min(1.5rem, 12vw), 5vw, 2rem);
  line-height: 1.2;
  letter-spacing: -0.02em;
}

h2 {
  font-size: min(1.25rem, 11vw);
  font-weight: 600;
  line-height: 1.35;
  letter-spacing: -0.01em;
}

h3 {
  font-size: 1.0625rem;
  font-weight: 600;
  line-height: 1.3;
}

strong {
  font-weight: 600;
}

a {
  color: var(--primary);
  text-underline-offset: 3px;
}

img,
video {
  max-width: 100%;
}

code,
pre {
  border-radius: 6px;
  background: var(--surface-muted);
  font:
    0.875rem/1.5 ui-monospace,
    monospace;
}

code {
  padding: 2px 4px;
}

pre {
  padding: 14px;
  overflow-x: auto;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.container {
  max-width: var(--column-width);
  margin-inline: auto;
  padding-inline: 16px;
}

.page,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

.page {
  gap: 24px;
  padding-block: clamp(24px, 5vw, 48px) 56px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.spread {
  justify-content: space-between;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 17.5rem), 1fr));
  gap: 12px;
}

.narrow {
  width: 100%;
  max-width: 26.25rem;
  margin-inline: auto;
}

.secondary,
.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.caption {
  font-size: 0.75rem;
}

.multiline {
  white-space: pre-line;
}

.prose > * + *,
.prose h3 + *,
.prose li + li {
  margin-top: 12px;
}

.prose h2 {
  margin-top: 32px;
}

.prose :is(ul, ol) {
  padding-inline-start: 1.25em;
}

.prose li::marker {
  color: var(--primary);
}

.visually-hidden,
.skip-link:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.site-header {
  border-bottom: 1px solid var(--border);
}

/* The header's controls grow less than the text, so that they stay beside the logo. */
.site-header :is(.button.is-small, .tag) {
  font-size: min(0.875rem, 18px);
}

.site-footer {
  border-top: 1px solid var(--border);
  color: var(--text-secondary);
  font-size: 0.875rem;
}

:is(.site-header, .site-footer) .container {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 8px;
  padding-block: 8px;
}

.site-footer span {
  padding-block: 12px;
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
}

.site-footer a {
  display: flex;
  align-items: center;
  min-height: 44px;
  color: inherit;
  font-weight: 500;
}

.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text);
  font-size: 20px;
  font-weight: 700;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.brand-mark {
  width: 32px;
  height: 32px;
  background: var(--primary);
  mask: url(logo.svg) center/contain no-repeat;
}

/* Breakpoints are in em, so that they follow the browser's font size. This one is a phone with large text. */
@media (width < 18em) {
  header.row {
    flex-direction: column;
    align-items: stretch;
  }
}
