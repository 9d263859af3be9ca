import type { Page } from '@playwright/test';
import path from 'node:path';

import { test } from '@/test/e2e/support';

import { COLOR_SCHEMES, getOutputDirectory } from './settings';

export * from '@/test/e2e/support';

/** Covers a sheet's opening animation, an image's fade-in and a change of theme. */
const TRANSITION_DURATION_MS = 400;

type SceneFixtures = {
  /** Saves page as <name>.light.png and <name>.dark.png. Wait for the expected content first. */
  capture: (page: Page, name: string) => Promise<void>;
};

/** Declares a scene: a Playwright test that opens screens and captures them. */
export const scene = test.extend<SceneFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  capture: async ({}, provide, { file }) => {
    const outputDirectory = getOutputDirectory(path.basename(file, '.ts'));
    await provide(async (page, name) => {
      // A lazy image on a covered screen, such as the Feed under a deep link, never loads.
      await page.waitForFunction(() =>
        [...document.images].every((image) => image.complete || !image.checkVisibility()),
      );
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(TRANSITION_DURATION_MS);
        await page.screenshot({ path: path.join(outputDirectory, `${name}.${colorScheme}.png`) });
      }
      await page.emulateMedia({ colorScheme: 'light' });
    });
  },
});
