import type { Locator } from '@playwright/test';

import { expect } from '@/test/e2e/support';

import { getScreenshotOptions } from './settings';

const SCROLL_STEP = 400;

/** Waits for `row`. With large text it also scrolls, because a list mounts only the nearby rows. */
export async function scrollToRow(row: Locator): Promise<void> {
  const { mouse } = row.page();
  if (!getScreenshotOptions()['large-text']) return expect(row).toBeVisible();

  await mouse.move(SCROLL_STEP / 4, SCROLL_STEP);
  await expect(async () => {
    if (!(await row.isVisible())) await mouse.wheel(0, SCROLL_STEP);
    await expect(row).toBeVisible({ timeout: 500 });
  }).toPass();
}
