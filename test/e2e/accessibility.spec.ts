import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  expect,
  getStack,
  openLink,
  runSql,
  SEEDED_DRIVER_EMAIL,
  SEEDED_EMPLOYER_EMAIL,
  signInAs,
  test,
} from './support';

type Scan = { colorScheme: 'light' | 'dark'; runOnly?: string[] };

/** The dark theme changes only colours, so its scan runs only one rule. */
const scans: Scan[] = [
  { colorScheme: 'light' },
  { colorScheme: 'dark', runOnly: ['color-contrast'] },
];

async function listSeriousViolations(page: Page, { runOnly }: Scan): Promise<string[]> {
  // AxeBuilder evaluates axe's source twice for each scan, also in a document that has it.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const axeSource = isAxeLoaded ? '/* axe is already loaded. */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode() // Runs in the page itself, without a second page for the results.
    .options({ resultTypes: ['violations'], selectors: false, runOnly })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** A media query reports its change in the next frame, and React renders it by the one after. */
async function setColorScheme(page: Page, { colorScheme }: Scan): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

async function expectNoSeriousViolation(page: Page, scan: Scan, path: string): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  expect.soft(await listSeriousViolations(page, scan), `${path} (${scan.colorScheme})`).toEqual([]);
}

/** Loads each path as a new document, and scans it in both themes. */
async function scanDocuments(page: Page, paths: string[]): Promise<void> {
  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    for (const scan of scans) {
      await setColorScheme(page, scan);
      await expectNoSeriousViolation(page, scan, path);
    }
  }
}

/** Opens every path in the running app once for each theme, because a switch renders all screens. */
async function scanScreens(page: Page, headingsByPath: Record<string, string>): Promise<void> {
  await expect(page.getByRole('tablist').first()).toBeVisible();
  for (const scan of scans) {
    await setColorScheme(page, scan);
    for (const [path, heading] of Object.entries(headingsByPath)) {
      await openLink(page, path);
      await expect(page.getByRole('heading').first()).toHaveText(heading);
      await expectNoSeriousViolation(page, scan, path);
    }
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
  await scanDocuments(await openApp(), ['/']);
});

test("a driver's screens have no serious violation", async ({ openApp }) => {
  const { jobId, pageId } = findSeededIds();
  const employer = await signInAs(SEEDED_EMPLOYER_EMAIL);

  await scanScreens(await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL) }), {
    '/feed': 'Feed',
    '/jobs': 'Jobs',
    '/directory': 'Directory',
    '/groups': 'Groups',
    '/messages': 'Messages',
    '/more': 'More',
    [`/j/${jobId}`]: 'Job',
    [`/b/${pageId}`]: 'Business',
    [`/chat/${employer.user.id}`]: employer.user.displayName,
    '/profile': 'My profile',
    '/hire-me': 'Hire-me card',
    '/calls': 'Group calls',
    '/games': 'Games',
    '/settings': 'Settings',
    '/support/new': 'Contact support',
  });
});

test("an employer's screens have no serious violation", async ({ openApp }) => {
  await scanScreens(await openApp({ account: await signInAs(SEEDED_EMPLOYER_EMAIL) }), {
    '/drivers': 'Drivers',
    '/my-jobs': 'My Jobs',
    '/pages': 'Pages',
    [`/my-jobs/${findSeededIds().jobId}/applicants`]: 'Applicants',
  });
});

test('the public pages have no serious violation', async ({ openApp }) => {
  const { jobId, pageId } = findSeededIds();
  const page = await openApp({ contextOptions: { baseURL: getStack().apiUrl } });

  await scanDocuments(page, [
    '/',
    '/terms',
    `/j/${jobId}`,
    `/b/${pageId}`,
    '/developers',
    '/admin',
  ]);
});
