import { readFileSync } from 'node:fs';

import type { GroupDetail, GroupPost, PageOwnHireMeCard, UploadedMedia } from '@/api/generated';

import { openConsole } from './consoleSteps';
import { requestCode } from './signUpSteps';
import {
  createDriver,
  expect,
  generateEmail,
  LEEDS_CITY_ID,
  readSignInCode,
  test,
} from './support';

async function createPendingDriver(displayName: string) {
  const driver = await createDriver({ displayName });
  const form = new FormData();
  form.set('purpose', 'licence');
  form.set('file', new Blob([readFileSync('assets/icon.png')]), 'licence.png');
  const photo = await driver.api.post<UploadedMedia>('/media', form);
  const licence = { classes: ['GB:CE'], number: driver.user.id.slice(-12), expiry: '2099-01-01' };
  await driver.api.put('/me/licence', { licence: { ...licence, photoId: photo.id } });
  return driver;
}

test('an approved licence shows the badge in the app', async ({ openApp }) => {
  const driver = await createPendingDriver('Ines Duarte');
  const consolePage = await openConsole(openApp);

  await consolePage.getByRole('navigation', { name: 'Console' }).getByText('Licences').click();
  await consolePage.getByRole('link', { name: 'Ines Duarte' }).click();
  await expect(consolePage.getByAltText('Licence photo')).not.toHaveJSProperty('naturalWidth', 0);
  await consolePage.getByRole('button', { name: 'Approve' }).click();
  await expect(consolePage.getByRole('status')).toContainText(
    'Approved the licence of Ines Duarte',
  );

  const phone = await openApp({ account: driver, path: '/profile' });
  await expect(phone.getByText('Licence verified').first()).toBeVisible();
  await consolePage.getByRole('link', { name: 'Audit log' }).click();
  await expect(
    consolePage.getByRole('row', { name: /Viewed a licence photo.*Ines Duarte/ }),
  ).toBeVisible();
});

test('a rejected licence withdraws the card and shows the reason', async ({ openApp }) => {
  const driver = await createPendingDriver('Piet Botha');
  await driver.api.post('/me/hire-me-cards', {
    headline: 'Tipper work wanted',
    cityId: LEEDS_CITY_ID,
    jobType: 'gig',
    availableFrom: '2020-01-01',
    hiddenPageIds: [],
  });
  const consolePage = await openConsole(openApp);

  await consolePage.goto(`/admin/licences/${driver.user.id}`);
  await consolePage.getByText('Reject…').click();
  await consolePage.getByLabel('too blurred or dark').check();
  await consolePage.getByRole('button', { name: 'Reject licence' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Rejected the licence of Piet Botha');

  const { items } = await driver.api.get<PageOwnHireMeCard>('/me/hire-me-cards');
  expect(items.map(({ status }) => status)).toEqual(['withdrawn']);
  const phone = await openApp({ account: driver, path: '/profile/licence' });
  await expect(phone.getByText(/too blurred or dark to read/)).toBeVisible();
});

test('a post that is reported in the app is removed in the console', async ({ openApp }) => {
  const [author, reporter] = await Promise.all([createDriver(), createDriver()]);
  const group = await author.api.post<GroupDetail>('/groups', {
    name: generateEmail(),
    scope: 'global',
  });
  const body = 'Licences for sale, message me';
  const post = await author.api.post<GroupPost>(`/groups/${group.id}/posts`, { body });
  const phone = await openApp({ account: reporter, path: `/posts/${post.id}` });

  await phone
    .getByRole('button', { name: /^Options for the post/ })
    .first()
    .click();
  await phone.getByRole('button', { name: /^Report/ }).click();
  await phone.getByRole('radio', { name: /Dangerous or illegal/ }).click();
  await phone.getByRole('button', { name: 'Send report' }).click();
  await expect(phone.getByText('Thanks for telling us')).toBeVisible();

  const consolePage = await openConsole(openApp);
  await consolePage.goto('/admin/reports');
  await consolePage.getByRole('row', { name: body }).getByRole('link').first().click();
  await consolePage.getByText('Remove content…').click();
  await consolePage.getByRole('button', { name: 'Remove for everyone' }).click();
  await expect(consolePage.getByRole('status')).toContainText('Content removed');

  await expect(reporter.api.get(`/group-posts/${post.id}`)).rejects.toThrow('404');
});

test('a reply to a ticket reaches the user', async ({ openApp }) => {
  const phone = await openApp({ account: await createDriver(), path: '/more' });
  await phone.getByRole('button', { name: 'Support', exact: true }).click();
  await phone.getByRole('button', { name: 'Contact support' }).click();
  await phone.getByRole('radio', { name: 'Account' }).click();
  await phone.getByLabel('Message', { exact: true }).fill('How do I change my <name>?');
  await phone.getByRole('button', { name: 'Send message' }).click();
  await expect(phone.getByText("We'll notify you when we reply.")).toBeVisible();

  const consolePage = await openConsole(openApp);
  await consolePage.goto('/admin/tickets');
  await consolePage.getByRole('link', { name: 'How do I change my <name>?' }).click();
  await consolePage.getByLabel('Your reply').fill('Open your profile and tap Edit.');
  await consolePage.getByRole('button', { name: 'Send and close' }).click();
  await expect(consolePage.getByRole('button', { name: 'Reopen ticket' })).toBeVisible();

  await phone.goto('/notifications');
  await phone.getByText('Highbeam support replied').click();
  await expect(phone.getByText('This request is closed.')).toBeVisible();
  await expect(phone.getByText('Open your profile and tap Edit.').last()).toBeVisible();
});

test('a suspended user sees the reason and the contact at sign-in', async ({ openApp }) => {
  const driver = await createDriver({ displayName: 'Rex Holloway' });
  const email = driver.user.email ?? '';
  const consolePage = await openConsole(openApp);
  await consolePage.goto('/admin/users');
  await consolePage.getByRole('searchbox').fill(email);
  await consolePage.getByRole('searchbox').press('Enter');
  await consolePage.getByRole('link', { name: 'Rex Holloway' }).click();
  await consolePage.getByText('Suspend account…').click();
  await consolePage.getByLabel('Reason').fill('This account is not a driver.');
  await consolePage.getByRole('button', { name: 'Suspend Rex Holloway' }).click();
  await expect(consolePage.getByRole('button', { name: 'Restore account' })).toBeVisible();

  const phone = await openApp();
  await requestCode(phone, email);
  await expect(phone.getByText('Check your email')).toBeVisible();
  await phone.getByLabel('Six-digit code').fill(await readSignInCode(email));

  await expect(phone.getByText('This account is not a driver.')).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Contact support' })).toBeVisible();
});
