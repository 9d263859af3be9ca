import { screen } from '@testing-library/react-native';

import { buildNewsPost } from '@/test/builders/business';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { NewsPostCard } from './NewsPostCard';

it.each([
  [3, 1],
  [0, 0],
])('for %i open jobs shows %i tag', async (openJobCount, expectedTagCount) => {
  renderScreen(() => <NewsPostCard post={buildNewsPost()} openJobCount={openJobCount} />);

  await screen.findByText('Twelve new units arrive in March.');

  expect(screen.queryAllByText(`${openJobCount} open jobs`)).toHaveLength(expectedTagCount);
});

describe('with a photo', () => {
  const post = buildNewsPost({ imageUrl: '/media/photo-1' });

  it('loads only the thumbnail', async () => {
    renderScreen(() => <NewsPostCard post={post} />);

    const photo = await screen.findByLabelText('Photo in this post');

    expect(JSON.stringify(photo.props.source)).toContain('/media/photo-1/thumbnail');
  });

  it('opens the full image from the business page', async () => {
    const { navigation } = renderScreen(() => <NewsPostCard post={post} context="page" />);

    await pressControl('Enlarge photo');

    expect(navigation.getCurrentRoute()?.params).toEqual({ url: '/media/photo-1' });
  });
});
