import type { Locator } from '@playwright/test';
import jsQR from 'jsqr';

import type { PageOwnHireMeCard, PublicLink, ShortlistPage } from '@/api/generated';

import { createDriver, createEmployer, expect, LEEDS_CITY_ID, test, type Account } from './support';

function postCard(driver: Account, headline: string, cityId = LEEDS_CITY_ID) {
  const card = { headline, cityId, jobType: 'full_time', availableFrom: '2020-01-01' };
  return driver.api.post('/me/hire-me-cards', { ...card, hiddenPageIds: [] });
}

/** Decodes the QR code in a screenshot of element. */
async function decodeQrCode(element: Locator): Promise<string | undefined> {
  const png = (await element.screenshot()).toString('base64');
  const { pixels, width, height } = await element.evaluate(async (_, base64) => {
    const image = await createImageBitmap(
      await (await fetch(`data:image/png;base64,${base64}`)).blob(),
    );
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
    context.drawImage(image, 0, 0);
    const { data } = context.getImageData(0, 0, image.width, image.height);
    return { pixels: data, width: image.width, height: image.height };
  }, png);
  return jsQR(new Uint8ClampedArray(pixels), width, height)?.data;
}

test('acceptance 2: the QR code opens the public profile', async ({
  openApp,
  page: browserPage,
}) => {
  const page = await openApp({ account: await createDriver(), path: '/profile' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByLabel('Headline').fill('Tramper <b>and</b> trunker');
  await page.getByRole('button', { name: 'Save profile' }).click();

  await page.getByRole('button', { name: 'Share' }).click();

  const url = (await decodeQrCode(page.getByRole('img', { name: 'QR code of your link' }))) ?? '';
  expect(url).toMatch(/\/d\/daniel-reid-/);
  await expect(page.getByText(url.replace('http://', ''))).toBeVisible();
  await browserPage.goto(url);
  await expect(browserPage.getByRole('heading', { name: 'Daniel Reid' })).toBeVisible();
  await expect(browserPage.getByText('Tramper <b>and</b> trunker')).toBeVisible();

  await page.getByRole('button', { name: 'Turn this link off' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();
  await expect(page.getByText('Your link is off')).toBeVisible();
  expect((await browserPage.reload())?.status()).toBe(404);
});

test('acceptance 3: a new card withdraws the old one', async ({ openApp }) => {
  const driver = await createDriver();
  await postCard(driver, 'Day shifts wanted');
  const page = await openApp({ account: driver, path: '/hire-me' });

  await page.getByRole('button', { name: 'Post a new card' }).click();
  await page.getByLabel('Headline').fill('Night shifts wanted');
  await page.getByRole('button', { name: 'Post card' }).click();

  await expect(page.getByText('Day shifts wanted').locator('..')).toContainText('Withdrawn');
  await expect(page.getByText('HIRE ME').locator('../..')).toContainText('Night shifts wanted');
  const { items } = await driver.api.get<PageOwnHireMeCard>('/me/hire-me-cards');
  expect(items.map(({ status }) => status)).toEqual(['active', 'withdrawn']);
});

test('acceptance 4: the star adds a driver to the shortlist and removes them', async ({
  openApp,
}) => {
  // No other test or seed has a card near Perth, Australia.
  const cityId = 2063523;
  const [driver, employer] = await Promise.all([createDriver(), createEmployer({ cityId })]);
  await postCard(driver, 'Road trains wanted', cityId);
  const page = await openApp({ account: employer, path: '/drivers' });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  const getShortlistCount = async () =>
    (await employer.api.get<ShortlistPage>('/shortlist')).totalCount;

  await getButton(/Road trains wanted/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Driver profile' })).toBeVisible();
  await getButton(/^(Shortlist|Remove) Daniel Reid/).click({ clickCount: 5 });
  await expect.poll(getShortlistCount).toBe(1);
  await getButton('Back').click();
  await page.getByRole('tab', { name: 'Shortlist (1)' }).click();
  await expect(getButton('Add note on Daniel Reid')).toBeVisible();

  await getButton('Remove Daniel Reid from shortlist').click();

  await expect(page.getByText('Your shortlist is empty')).toBeVisible();
  expect(await getShortlistCount()).toBe(0);
});

test('an employer opens the public link of a driver who has no card', async ({ openApp }) => {
  const [driver, employer] = await Promise.all([createDriver(), createEmployer()]);
  const { url } = await driver.api.put<PublicLink>('/me/public-link');

  const page = await openApp({ account: employer, path: new URL(url).pathname });

  await expect(page.getByRole('heading', { name: 'Daniel Reid' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Shortlist Daniel Reid' })).toHaveCount(0);
});

test('the licence number is not stored on the phone', async ({ openApp }) => {
  const page = await openApp({ account: await createDriver(), path: '/profile/licence' });
  await expect(page.getByText('REID9807154DA9KT')).toBeVisible();
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Your account' }).click();

  await expect.poll(readStorage).toContain('getOwnProfile');
  expect(await readStorage()).not.toContain('REID9807154DA9KT');
});
