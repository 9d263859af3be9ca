import { randomUUID } from 'node:crypto';

import type { GroupDetail, GroupPost, GroupSummary, JobSummary } from '@/api/generated';
import { getButton } from '@/test/e2e/signUpSteps';

import {
  createDriver,
  createEmployer,
  expect,
  failRequests,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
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

scene('sharing a job', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const [job] = (await account.api.get<{ items: [JobSummary] }>('/jobs')).items;
  const page = await openApp({ account, path: `/j/${job.id}` });
  await getButton(page, 'More options').click();
  await getButton(page, 'Share to a group').click();
  await expect(getButton(page, /Night Shift Global/)).toBeVisible();
  await capture(page, 'share-job');

  await getButton(page, /Night Shift Global/).click();
  await expect(page.getByLabel('Your comment (optional)')).toBeVisible();
  await capture(page, 'share-job-editor');
});

scene('long and right-to-left text', async ({ openApp, capture }) => {
  const author = await createDriver({ displayName: 'عبد الرحمن بن خالد الهاشمي' });
  const account = await createDriver({
    displayName: 'Maximiliana Oluwaseun Featherstonehaugh-Wojciechowska',
  });
  const group = await author.api.post<GroupDetail>('/groups', {
    name: 'سائقو الشاحنات',
    scope: 'global',
  });
  const post = await author.api.post<GroupPost>(`/groups/${group.id}/posts`, {
    body: 'الطريق السريع مغلق عند المخرج 25، استخدموا الطريق البديل.',
  });
  await account.api.put(`/groups/${group.id}/membership`);
  await account.api.post(`/group-posts/${post.id}/replies`, {
    body: 'Thanks, going round by York.',
  });
  const page = await openApp({ account, path: `/posts/${post.id}` });
  await expect(page.getByText('Thanks, going round by York.')).toBeVisible();
  await capture(page, 'post-names');

  await page.goto(`/groups/${group.id}/members`);
  await expect(getButton(page, /^Connect/)).toBeVisible();
  await capture(page, 'members-names');
});

const unknownId = randomUUID();
const loadedScreens = [
  { name: 'list', title: 'Groups', path: '/groups', apiPath: '/groups' },
  { name: 'group', title: 'Group', path: `/groups/${unknownId}`, apiPath: `/groups/${unknownId}` },
  {
    name: 'post',
    title: 'Post',
    path: `/posts/${unknownId}`,
    apiPath: `/group-posts/${unknownId}`,
  },
];

for (const { name, title, path, apiPath } of loadedScreens) {
  scene(`${name} while loading and after a failure`, async ({ openApp, capture }) => {
    const account = await signInAs(SEEDED_DRIVER_EMAIL);
    const page = await openApp({
      account,
      path,
      beforeLoad: (page) => stallRequests(page, apiPath),
    });
    await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
    await capture(page, `${name}-loading`);

    await failRequests(page, apiPath);
    await page.reload();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await capture(page, `${name}-error`);
  });
}

scene('an employer', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createEmployer(), path: '/groups' });
  await expect(page.getByText('Groups are for drivers only')).toBeVisible();
  await capture(page, 'employer-denied');
});
