import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  expect,
  getStack,
  runSql,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  signInAs,
  test,
} from './support';

/** The dark theme changes only colours, so its scan runs only this rule. */
const darkThemeRules = ['color-contrast'];

async function listSeriousViolations(page: Page, runOnly?: string[]): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode() // Runs in the page itself: openApp's context admits no second page.
    .options({ resultTypes: ['violations'], runOnly })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** A media query reports its change in the next frame, and React renders it by the one after. */
function waitForPaint(page: Page): Promise<unknown> {
  return page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function scanPaths(page: Page, paths: string[]): Promise<void> {
  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect.soft(await listSeriousViolations(page), path).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await waitForPaint(page);
    expect.soft(await listSeriousViolations(page, darkThemeRules), `${path} (dark)`).toEqual([]);
    await page.emulateMedia({ colorScheme: 'light' });
  }
}

function findSeededIds() {
  const [jobId, pageId] = runSql(`
    SELECT id, page_id FROM jobs WHERE title = 'Class 1 night trunker' ORDER BY created_at LIMIT 1
  `).split('|');
  return { jobId, pageId };
}

test.slow();

test('the Welcome screen has no serious violation', async ({ openApp }) => {
  await scanPaths(await openApp(), ['/']);
});

test("a driver's screens have no serious violation", async ({ openApp }) => {
  const { jobId, pageId } = findSeededIds();
  const employer = await signInAs(SEEDED_EMPLOYER_EMAIL);

  await scanPaths(await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL) }), [
    ...['/feed', '/jobs', '/directory', '/groups', '/messages', '/more'],
    ...[`/j/${jobId}`, `/b/${pageId}`, `/chat/${employer.user.id}`],
    ...['/profile', '/hire-me', '/calls', '/games', '/settings', '/support/new'],
  ]);
});

test("an employer's screens have no serious violation", async ({ openApp }) => {
  await scanPaths(await openApp({ account: await signInAs(SEEDED_EMPLOYER_EMAIL) }), [
    ...['/drivers', '/my-jobs', '/pages'],
    `/my-jobs/${findSeededIds().jobId}/applicants`,
  ]);
});

test('the public pages have no serious violation', async ({ openApp }) => {
  const { jobId, pageId } = findSeededIds();
  const page = await openApp({ contextOptions: { baseURL: getStack().apiUrl } });

  await scanPaths(page, ['/', '/terms', `/j/${jobId}`, `/b/${pageId}`, '/developers', '/admin']);
});
