import { buildDevApi, startDevApi } from './devApi';
import { exportPreview, servePreview } from './preview';
import { setStack } from './stack';

/** Starts the preview and the dev API on free ports, and returns the function that stops them. */
export default async function startStack(): Promise<() => Promise<void>> {
  await Promise.all([exportPreview(), buildDevApi()]);
  const api = await startDevApi();
  const preview = await servePreview();
  setStack({ apiUrl: api.url, databaseUrl: api.databaseUrl, previewUrl: preview.url });

  return async () => {
    preview.stop();
    await api.stop();
  };
}
