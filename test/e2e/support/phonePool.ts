import type { Browser, BrowserContextOptions, Page } from '@playwright/test';

import { getStack } from './stack';

/** An empty document in dev/preview/public/. It shares the app's origin and renderer process. */
const BLANK_PATH = '/blank.html';

/** A browser context, with the page that keeps its renderer process alive between tests. */
export type Phone = { page: Page; optionsKey: string };

/**
 * Reuses browser contexts across one worker's tests. A new context downloads and compiles the
 * bundle again, which takes three times the CPU of a load in a used one.
 */
export class PhonePool {
  private readonly idlePhones: Phone[] = [];

  constructor(private readonly browser: Browser) {}

  /** Returns a phone with `options` that shows the blank document, and has no cookies or storage. */
  async acquire(options: BrowserContextOptions): Promise<Phone> {
    const optionsKey = JSON.stringify(options);
    const index = this.idlePhones.findLastIndex((phone) => phone.optionsKey === optionsKey);
    if (index >= 0) return this.idlePhones.splice(index, 1)[0];

    const page = await (await this.browser.newContext(options)).newPage();
    await page.goto(getStack().previewUrl + BLANK_PATH);
    return { page, optionsKey };
  }

  async release(phone: Phone): Promise<void> {
    const { page } = phone;
    const context = page.context();
    const extraPages = context.pages().filter((candidate) => candidate !== page);
    await Promise.all(extraPages.map((extraPage) => extraPage.close()));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await page.goto(getStack().previewUrl + BLANK_PATH);
    await Promise.all([
      page.evaluate(() => localStorage.clear()),
      page.emulateMedia({ colorScheme: 'light' }),
      context.clearCookies(),
    ]);
    this.idlePhones.push(phone);
  }
}
