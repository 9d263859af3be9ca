import { screen } from '@testing-library/react-native';

import { buildNewsPost } from '@/test/builders/business';
import { renderScreen } from '@/test/renderScreen';

import { NewsPostCard } from './NewsPostCard';

it.each([
  [3, 1],
  [0, 0],
])('for %i open jobs shows %i tag', async (openJobCount, expectedTagCount) => {
  renderScreen(() => <NewsPostCard post={buildNewsPost()} openJobCount={openJobCount} />);

  await screen.findByText('Twelve new units arrive in March.');

  expect(screen.queryAllByText(`${openJobCount} open jobs`)).toHaveLength(expectedTagCount);
});
