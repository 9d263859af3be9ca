import type { Frame, Page } from '@playwright/test';

import { expect, generateEmail, getStack, readSignInCode } from './support';

export const COVER_PATH = 'server/internal/depotdash/cover.jpg';

/** Signs in on the portal's first page. */
export async function signInToPortal(page: Page, email = generateEmail()): Promise<void> {
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
  await page.getByLabel('Code').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Your games' })).toBeVisible();
}

export async function pressAndConfirmParked(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).click();
  await page.getByRole('button', { name: "I'm parked" }).click();
}

/** Waits for the countdown to end and for the game to load, and returns the game's frame. */
export async function waitForGameFrame(page: Page): Promise<Frame> {
  const findFrame = () => page.frames().find((frame) => frame.url().startsWith(getStack().gameUrl));
  await expect.poll(findFrame, { timeout: 40_000 }).toBeDefined();
  await expect(page.getByLabel('Loading', { exact: true })).toBeHidden();
  return findFrame() as Frame;
}
