/** Writes Depot Dash into games/dist, and the SDK into the developer portal's static files. */
import { build } from 'esbuild';
import { writeFileSync } from 'node:fs';

import { buildSdkFiles, depotDashOptions } from './bundles';

async function buildGames(): Promise<void> {
  await build({ ...depotDashOptions, logLevel: 'info' });
  for (const [path, content] of Object.entries(await buildSdkFiles())) writeFileSync(path, content);
}

void buildGames();
