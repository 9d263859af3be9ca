import { screen, waitFor } from '@testing-library/react-native';

import type { GroupDetail } from '@/api/generated';
import { buildGroup, buildGroupPost } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, networkFailure, type Handlers } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { GroupScreen } from './GroupScreen';

const postMenuLabel = 'Options for the post by Tomasz Kowal';

function renderGroup(overrides: Partial<GroupDetail> = {}, handlers: Handlers = {}) {
  const group = buildGroup(overrides);
  return renderScreen(GroupScreen, {
    user: buildDriver(),
    params: { groupId: group.id },
    handlers: {
      'GET /groups/:id': group,
      'GET /groups/:id/posts': { items: [buildGroupPost({ viewerRole: group.viewerRole })] },
      ...handlers,
    },
  });
}

it('offers to write a post after joining', async () => {
  const { api } = renderGroup({ viewerRole: undefined }, { 'PUT /groups/:id/membership': null });
  await screen.findByText('The lorry park is full.');
  api.setHandlers({ 'GET /groups/:id': buildGroup() });

  await pressControl('Join group');

  expect(await screen.findByRole('button', { name: 'Write a post' })).toBeVisible();
});

it.each([
  [{ viewerRole: 'member' }, /will leave your Feed/],
  [{ viewerRole: 'owner' }, /longest-standing member becomes the owner/],
  [{ viewerRole: 'owner', memberCount: 1 }, /will be deleted/],
] as const)('names the consequence of leaving for %j', async (overrides, message) => {
  renderGroup(overrides);
  await pressControl('Group options');

  await pressControl('Leave group');

  expect(screen.getByText(message)).toBeVisible();
});

it('keeps the Leave sheet closed on joining after a lost Leave response', async () => {
  const { api } = renderGroup(
    {},
    { 'DELETE /groups/:id/membership': networkFailure, 'PUT /groups/:id/membership': null },
  );
  await pressControl('Group options');
  await pressControl('Leave group');
  api.setHandlers({ 'GET /groups/:id': buildGroup({ viewerRole: undefined }) });
  await pressControl('Leave group');
  await screen.findByRole('button', { name: 'Join group' });
  api.setHandlers({ 'GET /groups/:id': buildGroup() });

  await pressControl('Join group');

  await screen.findByRole('button', { name: 'Write a post' });
  expect(screen.queryByText('Leave group')).toBeNull();
});

it("lets the owner remove another driver's post", async () => {
  const { api } = renderGroup({ viewerRole: 'owner' }, { 'DELETE /group-posts/post-1': null });
  await pressControl(postMenuLabel);
  await pressControl('Remove post');
  api.setHandlers({ 'GET /groups/:id/posts': { items: [] } });

  await pressControl('Remove post');

  expect(await screen.findByText('No posts yet')).toBeVisible();
});

it("lets a member only report another driver's post", async () => {
  const { navigation } = renderGroup();
  await pressControl(postMenuLabel);
  expect(screen.queryByText(/Remove post|Edit post/)).toBeNull();

  await pressControl('Report post');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({
      targetType: 'group_post',
      targetId: 'post-1',
    }),
  );
});

it('says that a shared job is gone', async () => {
  renderGroup({}, { 'GET /groups/:id/posts': { items: [buildGroupPost({ jobId: 'job-1' })] } });

  expect(await screen.findByText('This job is no longer available.')).toBeVisible();
});

it('says that a deleted group no longer exists', async () => {
  renderGroup({}, { 'GET /groups/:id': buildProblem(404, 'not_found') });

  expect(await screen.findByText('This group no longer exists')).toBeVisible();
});
