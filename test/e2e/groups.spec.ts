import { randomBytes } from 'node:crypto';

import type { GroupDetail, JobSummary } from '@/api/generated';

import { chooseCity, choosePhoto, getButton } from './signUpSteps';
import { createDriver, createEmployer, expect, test, type Account } from './support';

function generateGroupName(): string {
  return `Trampers ${randomBytes(4).toString('hex')}`;
}

function createGroup(owner: Account): Promise<GroupDetail> {
  return owner.api.post<GroupDetail>('/groups', { name: generateGroupName(), scope: 'global' });
}

test('acceptance 8: an employer who opens Groups by a deep link is refused', async ({
  openApp,
}) => {
  const group = await createGroup(await createDriver());
  const page = await openApp({ account: await createEmployer(), path: '/groups' });
  await expect(page.getByText('Groups are for drivers only')).toBeVisible();

  await page.goto(`/groups/${group.id}`);

  await expect(page.getByText('Groups are for drivers only')).toBeVisible();
  await expect(page.getByText(group.name)).toHaveCount(0);
});

test('one driver starts a group and posts; another joins, likes and replies', async ({
  openApp,
}) => {
  const name = generateGroupName();
  const ownerPage = await openApp({ account: await createDriver(), path: '/groups' });
  await getButton(ownerPage, 'New group').click();
  await ownerPage.getByLabel('Group name', { exact: true }).fill(name);
  await chooseCity(ownerPage, 'leeds', /^Leeds/);
  await getButton(ownerPage, 'Create group').click();
  await getButton(ownerPage, 'Write a post').click();
  await ownerPage.getByLabel('Your post').fill('The A1 is shut at Wetherby.');
  await choosePhoto(ownerPage, 'Add photo');
  await getButton(ownerPage, 'Post').click();
  await expect(ownerPage.getByRole('img', { name: 'Photo by Daniel Reid' })).toBeVisible();

  const memberPage = await openApp({
    account: await createDriver({ displayName: 'Mia Holt' }),
    path: '/groups',
  });
  await memberPage.getByRole('searchbox').fill(name.toUpperCase());
  await getButton(memberPage, `Join ${name}`).click();
  await expect(getButton(memberPage, new RegExp(`${name} Leeds · 2 members`))).toBeVisible();
  await memberPage.getByRole('tab', { name: 'Feed' }).click();
  await getButton(memberPage, 'Like, 0 likes').click();
  await getButton(memberPage, 'Reply').click();
  await memberPage.getByLabel('Write a reply').fill('Thanks, going round by York.');
  await getButton(memberPage, 'Send reply').click();
  await expect(memberPage.getByRole('heading', { name: '1 reply' })).toBeVisible();

  await ownerPage.goto('/notifications');
  await ownerPage.getByText('Mia Holt replied to your post').click();
  await expect(ownerPage.getByText('Thanks, going round by York.')).toBeVisible();
  await expect(getButton(ownerPage, 'Like, 1 like')).toBeVisible();
});

test('a job shared from its screen shows as a card in the Feed', async ({ openApp }) => {
  const account = await createDriver();
  const group = await createGroup(account);
  const [job] = (await account.api.get<{ items: [JobSummary] }>('/jobs')).items;
  const page = await openApp({ account, path: `/j/${job.id}` });

  await getButton(page, 'More options').click();
  await getButton(page, 'Share to a group').click();
  await getButton(page, new RegExp(group.name)).click();
  await getButton(page, 'Post').click();
  await expect(page.getByText(`Posted in ${group.name}`)).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(getButton(page, new RegExp(job.title))).toBeVisible();
});
