import { getStack, scene } from './support';

const pathsByName = { landing: '/', terms: '/terms', privacy: '/privacy', credits: '/credits' };

scene('landing and legal pages', async ({ openApp, capture }) => {
  const page = await openApp({ path: '/', contextOptions: { baseURL: getStack().apiUrl } });
  for (const [name, path] of Object.entries(pathsByName)) {
    await page.goto(path);
    await capture(page, name);
  }
});
