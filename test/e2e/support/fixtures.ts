import { expect, test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Account } from './accounts';
import { PhonePool, type Phone } from './phonePool';
import { getStack } from './stack';

type OpenAppOptions = {
  /** The user to start signed in as. Without it, the app opens as a fresh install. */
  account?: Account;
  /** The deep link to open, such as '/jobs'. */
  path?: string;
  /** Runs before the app loads, to intercept its first requests. */
  beforeLoad?: (page: Page) => Promise<unknown>;
  /** Overrides the locale, the time zone or another browser setting. */
  contextOptions?: BrowserContextOptions;
};

type Fixtures = {
  /** Opens the app in an empty browser context, which stands for one phone. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
};

type WorkerFixtures = { phonePool: PhonePool };

function buildStorageEntries(account?: Account): Record<string, string> {
  return {
    'preview.apiUrl': getStack().apiUrl,
    ...(account && {
      'preview.secure.sessionToken': account.token,
      'persist:session': JSON.stringify({ user: JSON.stringify(account.user) }),
    }),
  };
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  phonePool: [({ browser }, provide) => provide(new PhonePool(browser)), { scope: 'worker' }],

  openApp: async ({ phonePool, viewport: defaultViewport }, provide) => {
    const phones: Phone[] = [];
    const pageErrors: Error[] = [];
    const recordError = (error: Error) => pageErrors.push(error);

    await provide(async ({ account, path = '/', beforeLoad, contextOptions = {} } = {}) => {
      const { viewport = defaultViewport, ...options } = contextOptions;
      const phone = await phonePool.acquire({ baseURL: getStack().previewUrl, ...options });
      phones.push(phone);
      await phone.page.evaluate(
        (entries) => void Object.assign(localStorage, entries),
        buildStorageEntries(account),
      );
      // Init scripts, listeners and WebSocket routes stay on a page, so it cannot be the reused one.
      const page = beforeLoad ? await phone.page.context().newPage() : phone.page;
      page.on('pageerror', recordError);
      if (viewport) await page.setViewportSize(viewport);
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    phones.forEach(({ page }) => page.off('pageerror', recordError));
    await Promise.all(phones.map((phone) => phonePool.release(phone)));
    expect(
      pageErrors.map((error) => error.stack ?? error.message),
      'uncaught page errors',
    ).toEqual([]);
  },
});
