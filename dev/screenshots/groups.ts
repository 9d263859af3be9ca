import { randomUUID } from 'node:crypto';

import type { GroupDetail, GroupSummary } from '@/api/generated';
import { getButton } from '@/test/e2e/signUpSteps';

import {
  createDriver,
  createEmployer,
  expect,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signInAs,
  type Account,
} from './support';

async function findGroupPath(account: Account, query: string): Promise<string> {
  const { items } = await account.api.get<{ items: [GroupSummary] }>(`/groups?query=${query}`);
  return `/groups/${items[0].id}`;
}

scene('group lists and the editor', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/groups' });
  await expect(getButton(page, /Tanker and ADR Talk Global/)).toBeVisible();
  await capture(page, 'list-joined');

  await page.getByRole('tab', { name: 'Nearby' }).click();
  await expect(page.getByText('Bradford Bus and Coach')).toBeVisible();
  await capture(page, 'list-nearby');

  await page.getByRole('searchbox').fill('hovercraft');
  await expect(page.getByText('No groups match your search')).toBeVisible();
  await capture(page, 'list-no-match');

  await getButton(page, 'New group').click();
  await page.getByLabel('Group name', { exact: true }).fill('A1');
  await getButton(page, 'Create group').click();
  await expect(page.getByText('Choose a city for a local group.')).toBeVisible();
  await capture(page, 'editor-errors');
});

scene('a joined group and a post', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({ account, path: await findGroupPath(account, 'yorkshire') });
  await expect(getButton(page, '3 replies')).toBeVisible();
  await capture(page, 'group');

  await getButton(page, 'Write a post').click();
  await expect(page.getByLabel('Your post')).toBeVisible();
  await capture(page, 'post-editor');

  await getButton(page, 'Close').click();
  await getButton(page, '3 replies').click();
  await expect(page.getByText('Do they take fuel cards')).toBeVisible();
  await capture(page, 'post');

  await setOffline(page);
  await expect(getButton(page, 'Send reply')).toBeDisabled();
  await capture(page, 'post-offline');
});

scene('an owned group', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({ account, path: await findGroupPath(account, 'tanker') });
  await getButton(page, 'Options for the post by Amara Okafor').click();
  await capture(page, 'post-menu');

  await getButton(page, 'Cancel').click();
  await getButton(page, /4 members/).click();
  await expect(getButton(page, 'Options for Marek Nowak')).toBeVisible();
  await capture(page, 'members');

  await getButton(page, 'Options for Marek Nowak').click();
  await getButton(page, 'Remove from group').click();
  await expect(page.getByText('Remove Marek Nowak?')).toBeVisible();
  await capture(page, 'members-remove');
});

scene('a driver without a group', async ({ openApp, capture }) => {
  const owner = await createDriver();
  const group = await owner.api.post<GroupDetail>('/groups', {
    name: 'Abnormal Load Escorts and Heavy Haulage Drivers of the North',
    scope: 'global',
  });
  const page = await openApp({ account: await createDriver(), path: '/groups' });
  await expect(page.getByRole('heading', { name: 'Popular near Leeds' })).toBeVisible();
  await capture(page, 'list-empty');

  await page.goto(`/groups/${group.id}`);
  await expect(page.getByText('No posts yet')).toBeVisible();
  await capture(page, 'group-unjoined');

  await page.goto(`/groups/${randomUUID()}`);
  await expect(page.getByText('This group no longer exists')).toBeVisible();
  await capture(page, 'group-not-found');
});

scene('an employer', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createEmployer(), path: '/groups' });
  await expect(page.getByText('Groups are for drivers only')).toBeVisible();
  await capture(page, 'employer-denied');
});
