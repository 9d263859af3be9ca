import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { api as generatedApi } from '@/api/generated';
import { RemoteImage } from '@/components/RemoteImage';
import { buildCallRoom } from '@/test/builders/call';
import { buildFeedPage, buildGroup, buildGroupPost, currentDriver } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, type Handlers } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';
import * as dates from '@/utils/dates';

import { FeedScreen } from './FeedScreen';

const post = buildGroupPost();
const olderPost = buildGroupPost({
  id: 'post-0',
  body: 'Older',
  likeCount: 0,
  createdAt: '2026-01-09T08:00:00Z',
});
const newerPost = buildGroupPost({
  id: 'post-2',
  body: 'Newer',
  createdAt: '2026-01-11T08:00:00Z',
});

function renderFeed(handlers: Handlers = {}) {
  return renderScreen(FeedScreen, {
    user: buildDriver(),
    handlers: {
      'GET /feed': buildFeedPage(post, olderPost),
      'GET /groups': { items: [] },
      'GET /group-suggestions': { items: [buildGroup({ viewerRole: undefined })] },
      'PUT /group-posts/:id/like': null,
      'DELETE /group-posts/:id/like': null,
      ...handlers,
    },
  });
}

async function refetchInBackground({ api, store }: ReturnType<typeof renderFeed>, page: object) {
  await screen.findByText(post.body);
  api.setHandlers({ 'GET /feed': page });
  await act(async () => void store.dispatch(generatedApi.util.invalidateTags(['Feed'])));
}

function createDeferredResponse() {
  let respond: (response: unknown) => void = () => {};
  const promise = new Promise((resolve) => (respond = resolve));
  return {
    handler: () => promise,
    respond: (response: unknown) => act(async () => respond(response)),
  };
}

it('shows the posts of a suggested group after joining it from the empty Feed', async () => {
  const { api } = renderFeed({
    'GET /feed': { items: [] },
    'PUT /groups/group-1/membership': null,
  });
  expect(await screen.findByText('Join a group to see posts')).toBeVisible();
  api.setHandlers({ 'GET /feed': buildFeedPage(post) });

  await pressControl('Join Night Shift');

  expect(await screen.findByText(post.body)).toBeVisible();
});

it('does not tell a member of a group without posts to join one', async () => {
  renderFeed({ 'GET /feed': { items: [] }, 'GET /groups': { items: [buildGroup()] } });

  expect(await screen.findByText('No posts in your groups yet')).toBeVisible();
  await screen.findByText('Popular groups');
});

it("lists a post's photo as a thumbnail", async () => {
  renderFeed({ 'GET /feed': buildFeedPage({ ...post, imageUrl: '/media/image-1' }) });
  await screen.findByText(post.body);

  expect(screen.UNSAFE_getByType(RemoteImage).props.url).toBe('/media/image-1/thumbnail');
});

it('withholds a new post until the pill is pressed', async () => {
  await refetchInBackground(renderFeed(), buildFeedPage(newerPost, post, olderPost));
  await screen.findByRole('button', { name: 'New posts' });
  expect(screen.queryByText('Newer')).toBeNull();

  await pressControl('New posts');

  expect(await screen.findByText('Newer')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('New posts')).toBeNull());
});

it('shows the pill for a post that only the poll has seen', async () => {
  renderFeed({ 'GET /feed': ({ query }) => buildFeedPage(query.limit === '1' ? newerPost : post) });

  expect(await screen.findByRole('button', { name: 'New posts' })).toBeVisible();
});

it("shows the user's own new post at once", async () => {
  await refetchInBackground(
    renderFeed(),
    buildFeedPage({ ...newerPost, author: currentDriver }, post),
  );

  expect(await screen.findByText('Newer')).toBeVisible();
  expect(screen.queryByText('New posts')).toBeNull();
});

it('refreshes the live header on pull to refresh', async () => {
  const { api } = renderFeed({
    'GET /traffic-rooms/:cityId': buildCallRoom({ participantCount: 2 }),
  });
  await screen.findByText('2 drivers talking now');
  api.setHandlers({ 'GET /traffic-rooms/:cityId': buildCallRoom({ participantCount: 4 }) });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('4 drivers talking now')).toBeVisible();
});

it('shows a like before the response, and rolls it back on failure', async () => {
  const response = createDeferredResponse();
  renderFeed({ 'PUT /group-posts/:id/like': response.handler });

  await pressControl('Like, 3 likes');
  expect(screen.getByRole('button', { name: 'Unlike, 4 likes' })).toBeVisible();
  await response.respond(buildProblem(500, 'internal'));

  expect(await screen.findByRole('button', { name: 'Like, 3 likes' })).toBeVisible();
});

it('sends the requests of rapid taps one after the other', async () => {
  const response = createDeferredResponse();
  const { api } = renderFeed({ 'PUT /group-posts/:id/like': response.handler });

  await pressControl('Like, 3 likes');
  await pressControl('Unlike, 4 likes');
  expect(api.getRequests('DELETE /group-posts/:id/like')).toHaveLength(0);
  await response.respond(null);

  await waitFor(() => expect(api.getRequests('DELETE /group-posts/:id/like')).toHaveLength(1));
  expect(screen.getByRole('button', { name: 'Like, 3 likes' })).toBeVisible();
});

it('re-renders only the liked row, without a refetch', async () => {
  const { api } = renderFeed();
  await screen.findByText('Older');
  const feedRequestCount = api.getRequests('GET /feed').length;
  // Each render of a post formats its time once.
  const formatRelativeTime = jest.spyOn(dates, 'formatRelativeTime');

  await pressControl('Like, 3 likes');

  expect(formatRelativeTime.mock.calls).toEqual([[post.createdAt]]);
  expect(api.getRequests('GET /feed')).toHaveLength(feedRequestCount);
});
