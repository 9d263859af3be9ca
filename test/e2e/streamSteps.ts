import type { Page } from '@playwright/test';

import { expect } from './support';

/** Starts a stream from the Go live screen, and returns its id once it is on air. */
export async function goLive(page: Page, title: string, audience: string): Promise<string> {
  await page.getByLabel('Title').fill(title);
  await page.getByText(audience, { exact: true }).click();
  await page.getByRole('button', { name: 'Go live' }).last().click();
  const created = page.waitForResponse(
    (response) => response.url().endsWith('/streams') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: "I'm parked" }).click();
  const { stream } = await (await created).json();
  await expect(page.getByRole('img', { name: /^Live,/ })).toBeVisible({ timeout: 40_000 });
  return stream.id;
}

export async function sendChatMessage(page: Page, text: string): Promise<void> {
  const input = page.getByLabel('Chat message');
  await input.fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(input).toHaveValue('');
}

export function denyCamera(page: Page) {
  return page.addInitScript(() => localStorage.setItem('preview.permission.camera', 'denied'));
}
