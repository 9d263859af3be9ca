// Writes the cover of Depot Dash's listing. Run: npx tsx dev/games/renderCover.ts
import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { launchOptions } from '@/test/e2e/support/chromium';

async function renderCover(): Promise<void> {
  const bundle = await build({ entryPoints: ['dev/games/cover.ts'], bundle: true, write: false });
  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    await page.addScriptTag({ content: bundle.outputFiles.map(({ text }) => text).join('') });
    await page
      .locator('canvas')
      .screenshot({ path: 'server/internal/depotdash/cover.jpg', quality: 88 });
  } finally {
    await browser.close();
  }
}

void renderCover();
