import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const PATCH_DIRECTORY = 'patches';

/** Fails unless node_modules holds every patch. `npm ci --ignore-scripts` applies none. */
export function checkPatches(): void {
  const patchPaths = readdirSync(PATCH_DIRECTORY).map((name) => path.join(PATCH_DIRECTORY, name));
  execFileSync('git', ['apply', '--reverse', '--check', ...patchPaths], { stdio: 'inherit' });
}
