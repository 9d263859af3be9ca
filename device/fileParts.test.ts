import { fileParts } from './fileParts';

it('describes the file by URI, name and type', async () => {
  expect(await fileParts.createImagePart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'image.jpg',
    type: 'image/jpeg',
  });
});

it('labels a PNG as one', async () => {
  expect(await fileParts.createImagePart('file:///a.png')).toMatchObject({ type: 'image/png' });
});
