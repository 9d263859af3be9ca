import type { Page } from '@playwright/test';

/** Opens a deep link in the running app. `page.goto` restarts the app, which costs far more. */
export function openLink(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.replaceState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
