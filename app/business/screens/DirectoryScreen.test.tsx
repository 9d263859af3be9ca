import { fireEvent, screen } from '@testing-library/react-native';

import * as businessHeading from '@/app/business/components/BusinessHeading';
import { buildBusinessPage } from '@/test/builders/business';
import type { RecordedRequest } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { DirectoryScreen } from './DirectoryScreen';

const handlers = {
  'GET /business-pages': ({ query }: RecordedRequest) => ({
    items:
      query.category === 'repair' || query.query || query.isFollowed ? [] : [buildBusinessPage()],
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

it('empties the search bar together with the filters', async () => {
  renderScreen(DirectoryScreen, { handlers });
  await enterText('Business name or city', 'zeppelin');

  await pressControl('Clear filters');

  await screen.findByText('Pennine Freight');
  expect(screen.getByLabelText('Business name or city')).toHaveDisplayValue('');
});

it('re-renders no row on a keystroke', async () => {
  const renderHeading = jest.spyOn(businessHeading, 'BusinessHeading');
  renderScreen(DirectoryScreen, { handlers });
  await screen.findByText('Pennine Freight');
  renderHeading.mockClear();

  fireEvent.changeText(screen.getByLabelText('Business name or city'), 'p');

  expect(renderHeading).not.toHaveBeenCalled();
});
