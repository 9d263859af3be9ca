// Writes the logo, app icons and splash image into assets/. Run: npx tsx dev/renderBrandAssets.ts
import { chromium } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { brandMark } from '@/constants/brandMark';
import { gradients, lightColors } from '@/constants/colors';
import { launchOptions } from '@/test/e2e/support/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets');

const images = [
  {
    fileName: 'icon.png',
    size: 1024,
    markScale: 0.66,
    color: lightColors.brandAccent,
    background: `linear-gradient(135deg, ${gradients.hero.join(', ')})`,
  },
  // Android masks an adaptive icon to as little as a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.48, color: lightColors.brandAccent },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.62, color: lightColors.brandAccent },
  // Android uses only the alpha channel of a notification icon.
  { fileName: 'notification-icon.png', size: 96, markScale: 0.92, color: lightColors.onFill },
];

function createSvg(color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${brandMark.viewBox}">
  <path d="${brandMark.path}" fill="none" stroke="${color}" stroke-width="${brandMark.strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`;
}

async function renderBrandAssets(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(path.join(OUTPUT_DIRECTORY, 'logo.svg'), createSvg(lightColors.primary));

  const browser = await chromium.launch(launchOptions);
  try {
    const page = await browser.newPage();
    for (const { fileName, size, markScale, color, background = 'none' } of images) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(`
        <style>
          body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
          svg { width: ${size * markScale}px }
        </style>
        ${createSvg(color)}`);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderBrandAssets();
