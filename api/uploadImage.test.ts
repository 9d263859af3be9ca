import { createTestContext } from '@/test/createTestContext';
import { buildProblem } from '@/test/mockApi';

import { uploadImage } from './uploadImage';

const options = { image: { uri: 'file:///image.jpg', width: 10, height: 10 }, purpose: 'avatar' };

it('posts the file with its purpose', async () => {
  const media = { id: '1', url: '/media/1' };
  const { api, store } = createTestContext({ handlers: { 'POST /media': media } });

  await expect(store.dispatch(uploadImage(options))).resolves.toEqual(media);

  expect(api.requests[0].body.get('purpose')).toBe('avatar');
  expect(api.requests[0].body.has('file')).toBe(true);
});

it('allows two minutes for a weak connection', async () => {
  const { store } = createTestContext({
    handlers: { 'POST /media': (_request, { timeout }) => ({ timeout }) },
  });

  await expect(store.dispatch(uploadImage(options))).resolves.toEqual({ timeout: 120_000 });
});

it('rejects with the problem', async () => {
  const { store } = createTestContext({
    handlers: { 'POST /media': buildProblem(413, 'body_too_large') },
  });

  await expect(store.dispatch(uploadImage(options))).rejects.toMatchObject({
    code: 'body_too_large',
  });
});
