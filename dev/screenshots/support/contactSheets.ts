import type { Page } from '@playwright/test';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getColorSchemes, getOutputDirectory, getViewport } from './settings';

const COLUMN_COUNT = 4;
const SCREENS_PER_SHEET = 8;

function listInCaptureOrder(directory: string, suffix: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => path.join(directory, fileName))
    .sort((first, second) => statSync(first).mtimeMs - statSync(second).mtimeMs);
}

function renderSheet(imagePaths: string[]): string {
  const figures = imagePaths.map(
    (imagePath) => `<figure>
      <figcaption>${path.basename(imagePath, '.png')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">
    </figure>`,
  );
  const columnCount = Math.min(COLUMN_COUNT, imagePaths.length);
  return `<style>
    body { display: inline-grid; grid-template-columns: repeat(${columnCount}, ${getViewport().width}px);
      gap: 16px; margin: 0; padding: 16px; background: lightgray; font: 16px/28px sans-serif; }
    figure { margin: 0; }
    img { display: block; width: 100%; }
  </style>${figures.join('')}`;
}

/** Combines a feature's screenshots into sheets, per colour scheme, and returns their paths. */
export async function writeContactSheets(page: Page, feature: string): Promise<string[]> {
  const directory = getOutputDirectory(feature);
  const sheetPaths = [];
  for (const colorScheme of getColorSchemes()) {
    const imagePaths = listInCaptureOrder(directory, `.${colorScheme}.png`);
    for (let sheetNumber = 1; imagePaths.length > 0; sheetNumber++) {
      const sheetPath = path.join(directory, `sheet-${colorScheme}-${sheetNumber}.png`);
      await page.setContent(renderSheet(imagePaths.splice(0, SCREENS_PER_SHEET)));
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}
