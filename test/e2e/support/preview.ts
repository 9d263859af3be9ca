import { build } from 'esbuild';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

import { listenOnFreePort } from './listen';

const EXPORT_DIRECTORY = path.resolve('output/e2e/preview');
const BUNDLE_DIRECTORY = path.join(EXPORT_DIRECTORY, '_expo/static/js/web');
const CACHE_SECONDS = 3600;

/** Matches the paths that cannot affect the preview's bundle. */
const UNBUNDLED_PATH_PATTERN =
  /^(android|dist|docs|games|ios|node_modules|output|server|test|dev\/(games|screenshots))$|(^|\/)\.|\.(test\.tsx?|md|tsbuildinfo)$/;

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const entryPath = path.posix.join(directory, entry.name);
    if (UNBUNDLED_PATH_PATTERN.test(entryPath)) return [];
    return entry.isDirectory() ? listSourceFiles(entryPath) : [entryPath];
  });
}

function hashSourceFiles(): string {
  const hash = createHash('sha256');
  for (const filePath of listSourceFiles('.')) {
    hash.update(`${filePath}:${statSync(filePath).mtimeMs}\n`);
  }
  return hash.digest('hex');
}

/** Halves the text that each page load reads. Unlike Metro's minifier, it keeps names in stack traces. */
async function compactBundles(): Promise<void> {
  await build({
    entryPoints: [path.join(BUNDLE_DIRECTORY, '*.js')],
    outdir: BUNDLE_DIRECTORY,
    allowOverwrite: true,
    minifyWhitespace: true,
    legalComments: 'none',
    logLevel: 'error',
  });
}

/** Exports dev/preview, unless no source file has changed since the last export. */
export async function exportPreview(): Promise<void> {
  const markerPath = path.join(EXPORT_DIRECTORY, `${hashSourceFiles()}.source-hash`);
  if (existsSync(markerPath)) return;

  await promisify(execFile)(
    'npx',
    ['expo', 'export', '-p', 'web', '--no-minify', '--output-dir', EXPORT_DIRECTORY, 'dev/preview'],
    { env: { ...process.env, EXPO_OFFLINE: '1' }, maxBuffer: Infinity },
  );
  await compactBundles();
  writeFileSync(markerPath, '');
}

/** Serves the export. A path that names no file gets index.html, so that deep links open. */
export async function servePreview() {
  const server = createServer(sirv(EXPORT_DIRECTORY, { single: true, maxAge: CACHE_SECONDS }));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
