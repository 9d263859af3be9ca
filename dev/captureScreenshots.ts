/**
 * Runs the scenes in dev/screenshots/ and writes contact sheets.
 * Usage: [feature...] [--small] [--large-text] [--long-names] [--theme light|dark]
 *   [--full-page] [--grep <scene title>]
 */
import { chromium } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { launchOptions } from '@/test/e2e/support/chromium';

import { writeContactSheets } from './screenshots/support/contactSheets';
import { getOutputDirectory, setScreenshotOptions } from './screenshots/support/settings';

const SCENE_DIRECTORY = 'dev/screenshots';

function selectFeatures(requestedFeatures: string[]): string[] {
  const knownFeatures = readdirSync(SCENE_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
  const unknownFeature = requestedFeatures.find((feature) => !knownFeatures.includes(feature));
  if (unknownFeature) {
    throw new Error(`unknown feature "${unknownFeature}"; expected: ${knownFeatures.join(', ')}`);
  }
  return requestedFeatures.length > 0 ? requestedFeatures : knownFeatures;
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: {
      small: { type: 'boolean' },
      'large-text': { type: 'boolean' },
      'long-names': { type: 'boolean' },
      theme: { type: 'string' },
      'full-page': { type: 'boolean' },
      grep: { type: 'string', default: '.' },
    },
    allowPositionals: true,
  });
  setScreenshotOptions(values);
  const features = selectFeatures(positionals);
  for (const directory of features.map(getOutputDirectory)) {
    rmSync(directory, { recursive: true, force: true });
    mkdirSync(directory, { recursive: true });
  }

  const sceneFiles = features.map((feature) => `${SCENE_DIRECTORY}/${feature}.ts`);
  const testArguments = ['test', '--project=screenshots', `--grep=${values.grep}`, ...sceneFiles];
  const { status } = spawnSync('playwright', testArguments, { stdio: 'inherit' });
  process.exitCode = status ?? 1;

  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const feature of features) {
    for (const sheetPath of await writeContactSheets(page, feature)) console.log(sheetPath);
  }
  await browser.close();
}

void captureScreenshots();
