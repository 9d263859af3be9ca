/** Builds what a release ships, and fails if it has development code or unexpected permissions. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAppBundles, checkServerBinary } from './artifacts';
import { checkPatches } from './patches';
import { checkPermissions } from './permissions';

process.env.EXPO_OFFLINE = '1';

for (const runCheck of [checkPatches, checkPermissions, checkServerBinary, checkAppBundles]) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'highbeam-release-'));
  try {
    runCheck(outputDirectory);
    console.log(`${runCheck.name}: passed`);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
