import { act, screen } from '@testing-library/react-native';

import { buildGroupPost, buildGroupReply } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, networkFailure, type Handlers } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';
import * as dates from '@/utils/dates';

import { PostScreen } from './PostScreen';

const createReplyRoute = 'POST /group-posts/:id/replies';

function renderPost(handlers: Handlers = {}) {
  return renderScreen(PostScreen, {
    user: buildDriver(),
    params: { postId: 'post-1' },
    handlers: {
      'GET /group-posts/:id': buildGroupPost(),
      'GET /group-posts/:id/replies': { items: [] },
      [createReplyRoute]: buildGroupReply(),
      ...handlers,
    },
  });
}

it('lists a sent reply and clears the field', async () => {
  const { api } = renderPost();
  await enterText('Write a reply', 'Try the next exit.');
  api.setHandlers({ 'GET /group-posts/:id/replies': { items: [buildGroupReply()] } });

  await pressControl('Send reply');

  expect(await screen.findByText('Try the next exit.')).toBeVisible();
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('');
});

it('keeps a failed reply, and retries it with the same id', async () => {
  const { api } = renderPost({ [createReplyRoute]: buildProblem(500, 'internal') });
  await enterText('Write a reply', 'Try the next exit.');

  await pressControl('Send reply');
  await screen.findByText('Something went wrong. Please try again.');
  await pressControl('Send reply');

  const [firstRequest, secondRequest] = api.getRequests(createReplyRoute);
  expect(secondRequest?.body).toEqual(firstRequest?.body);
  expect(screen.getByLabelText('Write a reply')).toHaveDisplayValue('Try the next exit.');
});

it('sends another reply under a new id after a lost response', async () => {
  const { api } = renderPost({ [createReplyRoute]: networkFailure });

  for (const body of ['Try the next exit.', 'The showers work.']) {
    await enterText('Write a reply', body);
    await pressControl('Send reply');
  }

  const [firstRequest, secondRequest] = api.getRequests(createReplyRoute);
  expect(secondRequest.body.id).not.toBe(firstRequest.body.id);
});

it('renders neither the post nor a reply for a keystroke', async () => {
  renderPost({ 'GET /group-posts/:id/replies': { items: [buildGroupReply()] } });
  await screen.findByText('Try the next exit.');
  // Each render of a post or reply formats its time once.
  const formatRelativeTime = jest.spyOn(dates, 'formatRelativeTime');

  await enterText('Write a reply', 'T');

  expect(formatRelativeTime).not.toHaveBeenCalled();
});

it("opens the post's photo at full size", async () => {
  const { navigation } = renderPost({
    'GET /group-posts/:id': buildGroupPost({ imageUrl: '/media/image-1' }),
  });

  await pressControl('Photo by Tomasz Kowal');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ImageViewer',
    params: { url: '/media/image-1' },
  });
});

it('disables sending while offline', async () => {
  const { setOffline } = renderPost();
  await enterText('Write a reply', 'Try the next exit.');

  await act(async () => setOffline(true));

  expect(screen.getByRole('button', { name: 'Send reply' })).toBeDisabled();
});

it('asks a driver outside the group to join before replying', async () => {
  renderPost({ 'GET /group-posts/:id': buildGroupPost({ viewerRole: undefined }) });

  expect(await screen.findByRole('button', { name: 'Join the group to reply' })).toBeVisible();
  expect(screen.queryByLabelText('Write a reply')).toBeNull();
});
