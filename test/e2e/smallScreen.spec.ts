import type { HireMeCardListingPage } from '@/api/generated';

import { getButton, requestCode } from './signUpSteps';
import {
  enableLargeText,
  expect,
  generateEmail,
  SEEDED_EMPLOYER_EMAIL,
  signInAs,
  stubRequests,
  test,
} from './support';

const contextOptions = { viewport: { width: 320, height: 640 } };

test("Welcome's main button needs no scroll", async ({ openApp }) => {
  const page = await openApp({ contextOptions });

  await expect(getButton(page, 'Send me a code')).toBeInViewport({ ratio: 1 });
});

test('the refusal of a code needs no scroll at 200% text', async ({ openApp }) => {
  const page = await openApp({ contextOptions, beforeLoad: enableLargeText });
  await requestCode(page, generateEmail());

  await page.getByLabel('Six-digit code').fill('042917');

  await expect(page.getByText('Wrong or expired code')).toBeInViewport({ ratio: 1 });
});

test('a long word keeps the verified badge clear of the star', async ({ openApp }) => {
  const account = await signInAs(SEEDED_EMPLOYER_EMAIL);
  const { items } = await account.api.get<HireMeCardListingPage>('/hire-me-cards?limit=1');
  const displayName = 'Wolfeschlegelsteinhausenbergerdorff';
  const listings = items.map((item) => ({
    ...item,
    driver: { ...item.driver, displayName, isVerified: true },
  }));
  const page = await openApp({
    account,
    contextOptions,
    beforeLoad: (newPage) => stubRequests(newPage, '/hire-me-cards', { items: listings }),
  });

  const badgeRight = await page
    .getByRole('img', { name: 'Verified' })
    .evaluate((badge) => badge.getBoundingClientRect().right);
  const starLeft = await getButton(page, /^(Shortlist|Remove) Wolfe/).evaluate(
    (star) => star.getBoundingClientRect().left,
  );

  expect(badgeRight).toBeLessThanOrEqual(starLeft);
});
