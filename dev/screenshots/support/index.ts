import type { Page } from '@playwright/test';
import path from 'node:path';

import { enableLargeText, test } from '@/test/e2e/support';

import { lengthenNames } from './longNames';
import { getColorSchemes, getOutputDirectory, getScreenshotOptions } from './settings';

export * from '@/test/e2e/support';

/** Covers a sheet's opening animation, an image's fade-in and a change of theme. */
const TRANSITION_DURATION_MS = 400;

/** The server's web pages follow the browser's font size setting, which is 16 px by default. */
const LARGE_FONT_FLAG = '--blink-settings=defaultFontSize=32,defaultFixedFontSize=26';

type SceneFixtures = {
  /** Saves page as <name>.light.png and <name>.dark.png. Wait for the expected content first. */
  capture: (page: Page, name: string) => Promise<void>;
};

/** Declares a scene: a Playwright test that opens screens and captures them. */
export const scene = test.extend<SceneFixtures>({
  launchOptions: async ({ launchOptions }, provide) => {
    const fontFlags = getScreenshotOptions()['large-text'] ? [LARGE_FONT_FLAG] : [];
    await provide({ ...launchOptions, args: [...(launchOptions.args ?? []), ...fontFlags] });
  },

  openApp: async ({ openApp }, provide) => {
    await provide((options) =>
      openApp({
        ...options,
        beforeLoad: async (page) => {
          if (getScreenshotOptions()['large-text']) await enableLargeText(page);
          await options?.beforeLoad?.(page);
        },
      }),
    );
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  capture: async ({}, provide, { file }) => {
    const outputDirectory = getOutputDirectory(path.basename(file, '.ts'));
    await provide(async (page, name) => {
      // A lazy image far outside the viewport, or on a covered screen, would never load.
      await page.waitForFunction(() =>
        [...document.images].every((image) => {
          image.loading = 'eager';
          return image.complete;
        }),
      );
      for (const colorScheme of getColorSchemes()) {
        await page.emulateMedia({ colorScheme });
        const restoreNames = getScreenshotOptions()['long-names']
          ? await lengthenNames(page)
          : null;
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({
          path: path.join(outputDirectory, `${name}.${colorScheme}.png`),
          fullPage: getScreenshotOptions()['full-page'],
        });
        await restoreNames?.();
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});
