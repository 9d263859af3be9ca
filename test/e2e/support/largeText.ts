import type { Page } from '@playwright/test';

import { getStack } from './stack';

/** Sets the text size to 200%. Call it before `page` loads. */
export async function enableLargeText(page: Page): Promise<void> {
  await page.addInitScript((previewUrl) => {
    if (location.origin === previewUrl) localStorage.setItem('preview.fontScale', '2');
  }, getStack().previewUrl);
}
