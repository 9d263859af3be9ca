import { serveDepotDash } from '@/dev/games/bundles';

import { buildDevApi, startDevApi } from './devApi';
import { findFreePort } from './listen';
import { exportPreview, servePreview } from './preview';
import { setStack } from './stack';

/** Starts the preview, Depot Dash and the dev API on free ports, and returns the function that stops them. */
export default async function startStack(): Promise<() => Promise<void>> {
  await Promise.all([exportPreview(), buildDevApi()]);
  const gamePort = await findFreePort();
  const gameUrl = `http://127.0.0.1:${gamePort}`;
  const game = await serveDepotDash('127.0.0.1', gamePort);
  const api = await startDevApi(gameUrl);
  const preview = await servePreview();
  setStack({ apiUrl: api.url, databaseUrl: api.databaseUrl, previewUrl: preview.url, gameUrl });

  return async () => {
    preview.stop();
    await game.stop();
    await api.stop();
  };
}
