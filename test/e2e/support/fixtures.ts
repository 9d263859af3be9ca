import { expect, test as baseTest, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Account } from './accounts';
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
  /** Opens the app in a new browser context, which stands for one phone. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
};

function buildStorageState(account?: Account): BrowserContextOptions['storageState'] {
  const { apiUrl, previewUrl } = getStack();
  const entries = {
    'preview.apiUrl': apiUrl,
    ...(account && {
      'preview.secure.sessionToken': account.token,
      'persist:session': JSON.stringify({ user: JSON.stringify(account.user) }),
    }),
  };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  openApp: async ({ browser }, provide) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await provide(async ({ account, path = '/', beforeLoad, contextOptions } = {}) => {
      const page = await browser.newPage({
        baseURL: getStack().previewUrl,
        storageState: buildStorageState(account),
        ...contextOptions,
      });
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error));
      await beforeLoad?.(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.context().close()));
    expect(
      pageErrors.map((error) => error.stack ?? error.message),
      'uncaught page errors',
    ).toEqual([]);
  },
});
