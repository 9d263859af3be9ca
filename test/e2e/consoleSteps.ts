import type { BrowserContextOptions, Page } from '@playwright/test';

import { createRequestClient, expect, generateEmail, getStack, readSignInCode } from './support';

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

type OpenPage = (options: { path: string; contextOptions: BrowserContextOptions }) => Promise<Page>;

const devApi = createRequestClient();

/** Opens the console's sign-in page. Pass the `openApp` fixture. Paths are then relative to the server. */
export function openConsoleSignIn(openApp: OpenPage, contextOptions: BrowserContextOptions = {}) {
  return openApp({
    path: '/admin',
    contextOptions: { baseURL: getStack().apiUrl, viewport: DESKTOP_VIEWPORT, ...contextOptions },
  });
}

/** Signs a new admin in on the sign-in page. `onStep` runs on each of the three steps. */
export async function signInToConsole(page: Page, onStep?: (label: string) => Promise<void>) {
  const email = generateEmail();
  await devApi.post('/dev/admins', { email });
  const readTotp = async () => (await devApi.get<{ code: string }>('/dev/totp')).code;
  const steps = [
    { label: 'Email', readValue: async () => email },
    { label: 'Email code', readValue: () => readSignInCode(email) },
    { label: 'Authenticator code', readValue: readTotp },
  ];
  for (const { label, readValue } of steps) {
    const field = page.getByLabel(label, { exact: true });
    await expect(field).toBeVisible();
    await onStep?.(label);
    await field.fill(await readValue());
    await field.press('Enter');
  }
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

/** Returns a page that is signed in to the console as a new admin. */
export async function openConsole(openApp: OpenPage, contextOptions?: BrowserContextOptions) {
  const page = await openConsoleSignIn(openApp, contextOptions);
  await signInToConsole(page);
  return page;
}
