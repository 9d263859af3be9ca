import { screen } from '@testing-library/react-native';

import { buildBusinessPage } from '@/test/builders/business';
import type { RecordedRequest } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { DirectoryScreen } from './DirectoryScreen';

const handlers = {
  'GET /business-pages': ({ query }: RecordedRequest) => ({
    items: query.category === 'repair' || query.isFollowed ? [] : [buildBusinessPage()],
  }),
};

it('offers to clear filters that match nothing', async () => {
  renderScreen(DirectoryScreen, { handlers });

  await pressControl('Repair', 'checkbox');
  await pressControl('Clear filters');

  expect(await screen.findByText('Pennine Freight')).toBeVisible();
});

it('explains an empty Following list', async () => {
  renderScreen(DirectoryScreen, { handlers });

  await pressControl('Following', 'checkbox');

  expect(await screen.findByText("You don't follow any businesses yet")).toBeVisible();
});
