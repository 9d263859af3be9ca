import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { openSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { waitUntilHealthy } from '@/dev/waitUntilHealthy';

import { dropDatabase, getDatabaseUrl } from './database';
import { findFreePort } from './listen';

const EXECUTABLE_PATH = path.resolve('output/e2e/api');
const LOG_PATH = path.resolve('output/e2e/api.log');

export async function buildDevApi(): Promise<void> {
  // A stamped revision would link the executable again after each commit.
  await promisify(execFile)('go', [
    '-C',
    'server',
    'build',
    '-buildvcs=false',
    '-o',
    EXECUTABLE_PATH,
    './dev',
  ]);
}

/** Starts the built dev API on a new, seeded database. stop() ends it and deletes its data. */
export async function startDevApi(gameOrigin: string) {
  const databaseName = `highbeam_e2e_${randomBytes(6).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  const blobDirectory = path.join(tmpdir(), databaseName);
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const logDescriptor = openSync(LOG_PATH, 'w');
  const child = spawn(EXECUTABLE_PATH, {
    cwd: 'server',
    env: {
      ...process.env,
      BLOB_DIRECTORY: blobDirectory,
      DATABASE_URL: databaseUrl,
      GAME_ORIGIN: gameOrigin,
      PORT: String(port),
      PUBLIC_URL: url,
      REDIS_URL: undefined, // The dev API then runs a private in-memory Redis.
    },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  const exitController = new AbortController();
  const exit = once(child, 'exit').finally(() => exitController.abort());

  async function stop(): Promise<void> {
    child.kill();
    await exit;
    dropDatabase(databaseName);
    rmSync(blobDirectory, { recursive: true, force: true });
  }

  if (!(await waitUntilHealthy(url, exitController.signal))) {
    console.error(readFileSync(LOG_PATH, 'utf8'));
    await stop();
    throw new Error(`the dev API exited with ${child.exitCode} before GET /healthz succeeded`);
  }
  return { url, databaseUrl, stop };
}
