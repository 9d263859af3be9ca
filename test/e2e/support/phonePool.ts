import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { isDeepStrictEqual } from 'node:util';

import { getStack } from './stack';

/** An empty document in dev/preview/public/. It shares the app's origin and renderer process. */
const BLANK_PATH = '/blank.html';

/** A browser context, with the page that keeps its renderer process alive between tests. */
export type Phone = { page: Page; options: BrowserContextOptions };

/**
 * Reuses browser contexts across one worker's tests. A new context downloads and compiles the
 * bundle again, which more than doubles the CPU time of a load.
 */
export class PhonePool {
  private readonly idlePhones: Phone[] = [];

  constructor(private readonly browser: Browser) {}

  /** Returns a phone with `options` that shows the blank document, and has no cookies or storage. */
  async acquire(options: BrowserContextOptions): Promise<Phone> {
    const index = this.idlePhones.findLastIndex((phone) =>
      isDeepStrictEqual(phone.options, options),
    );
    const [idlePhone] = index < 0 ? [] : this.idlePhones.splice(index, 1);
    if (idlePhone) return idlePhone;

    const page = await (await this.browser.newContext(options)).newPage();
    await page.goto(getStack().previewUrl + BLANK_PATH);
    return { page, options };
  }

  async release(phone: Phone): Promise<void> {
    const { page, options } = phone;
    const context = page.context();
    const extraPages = context.pages().filter((candidate) => candidate !== page);
    await Promise.all(extraPages.map((extraPage) => extraPage.close()));
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await context.setOffline(false);
    await page.goto(getStack().previewUrl + BLANK_PATH);
    await Promise.all([
      page.evaluate(() => localStorage.clear()),
      page.emulateMedia({ colorScheme: options.colorScheme ?? 'light' }),
      context.clearCookies(),
    ]);
    this.idlePhones.push(phone);
  }
}
