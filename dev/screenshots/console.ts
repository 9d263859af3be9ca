import type { Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, openConsoleSignIn, signInToConsole } from '@/test/e2e/consoleSteps';

import { expect, scene } from './support';
import { getViewport } from './support/settings';

async function openFirstRow(page: Page, listPath: string) {
  await page.goto(listPath);
  await page.locator('tbody a').first().click();
  await expect(page.locator('.back-link')).toBeVisible();
}

const viewports = { desktop: DESKTOP_VIEWPORT, phone: getViewport() };

for (const [width, viewport] of Object.entries(viewports)) {
  scene(`the console at ${width} width`, async ({ openApp, capture }) => {
    scene.slow();
    const page = await openConsoleSignIn(openApp, {
      viewport,
      deviceScaleFactor: width === 'phone' ? 2 : 1,
    });
    async function capturePage(name: string) {
      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
      await capture(page, `${width}-${name}`);
    }
    await signInToConsole(page, (label) =>
      capturePage(`sign-in-${label.toLowerCase().replace(' ', '-')}`),
    );

    await openFirstRow(page, '/admin/licences');
    await capturePage('licence');
    await page.getByText('Reject…').click();
    await page.getByRole('button', { name: 'Reject licence' }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capturePage('licence-rejection');

    await openFirstRow(page, '/admin/reports');
    await capturePage('report');
    await openFirstRow(page, '/admin/tickets?filter=answered');
    await capturePage('ticket');
    await openFirstRow(page, '/admin/businesses?search=aire');
    await capturePage('user');

    for (const section of ['licences', 'reports', 'tickets', 'users', 'businesses', 'audit']) {
      await page.goto(`/admin/${section}`);
      await capturePage(section);
    }
    await page.goto('/admin/users?search=nobody');
    await capturePage('users-empty');
    await page.goto('/admin');
    await capturePage('overview');
    if (width === 'phone') {
      await page.getByRole('button', { name: 'Menu' }).click();
      await capturePage('menu');
    }
  });
}
