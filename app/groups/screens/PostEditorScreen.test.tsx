import { act, screen, waitFor } from '@testing-library/react-native';

import { buildGroupPost } from '@/test/builders/group';
import { buildDriver } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { PostEditorScreen } from './PostEditorScreen';

const params = { groupId: 'group-1', groupName: 'Night Shift' };

it('refuses a post without text or a photo', async () => {
  renderScreen(PostEditorScreen, { user: buildDriver(), params });
  await enterText('Your post', '  ');

  await pressControl('Post');

  expect(screen.getByText('Write something or add a photo.')).toBeVisible();
});

it('keeps the photo of an edited post', async () => {
  const post = buildGroupPost({ imageUrl: '/media/image-1' });
  const { api, navigation } = renderScreen(PostEditorScreen, {
    user: buildDriver(),
    params: { ...params, postId: post.id },
    handlers: { 'GET /group-posts/:id': post, 'PUT /group-posts/:id': post },
  });
  await enterText('Your post', 'There is room again.');

  await pressControl('Save changes');

  await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Home'));
  expect(api.getRequests('PUT /group-posts/:id')[0]?.body).toEqual({
    body: 'There is room again.',
    imageId: 'image-1',
  });
});

it("starts from the server's text, and not from a cached copy", async () => {
  const { api, navigation } = renderScreen(PostEditorScreen, {
    user: buildDriver(),
    params: { ...params, postId: 'post-1' },
    handlers: { 'GET /group-posts/:id': buildGroupPost() },
  });
  await screen.findByLabelText('Your post');
  act(() => navigation.goBack());
  api.setHandlers({ 'GET /group-posts/:id': buildGroupPost({ body: 'Edited elsewhere' }) });

  act(() => navigation.navigate('GroupPostEditor', { ...params, postId: 'post-1' }));

  expect(await screen.findByLabelText('Your post')).toHaveDisplayValue('Edited elsewhere');
});
