import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl, Text } from 'react-native';

import { renderScreen } from '@/test/renderScreen';

import { PagedList } from '.';

const loadedState = { items: ['Night trunker'], firstPage: {} };
const error = { code: 'timeout' };

async function renderList(state, options = {}) {
  const result = { items: [], refresh: jest.fn(), fetchNextPage: jest.fn(), ...state };
  await renderScreen(
    () => (
      <PagedList
        result={result}
        header={<Text>Filters</Text>}
        empty={<Text>No jobs</Text>}
        keyExtractor={(item) => item}
        renderItem={(item) => <Text>{item}</Text>}
      />
    ),
    options,
  );
  await screen.findByText('Filters');
  return result;
}

it('shows skeletons until the first page loads', async () => {
  await renderList({ isLoading: true });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(screen.queryByText('No jobs')).toBeNull();
});

it('shows the empty state when the first page has no items', async () => {
  await renderList({ firstPage: {} });

  expect(screen.getByText('No jobs')).toBeOnTheScreen();
});

it('explains a failed first page and retries it', async () => {
  const result = await renderList({ error });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  expect(result.refresh).toHaveBeenCalledTimes(1);
});

it('asks for a connection when offline without a cache', async () => {
  await renderList({ error }, { isOffline: true });

  expect(screen.getByText('Connect to the internet to load this.')).toBeOnTheScreen();
});

it('keeps cached items when a refresh fails', async () => {
  await renderList({ ...loadedState, error });

  expect(screen.getByText('Night trunker')).toBeOnTheScreen();
  expect(screen.getByText("Couldn't refresh this list.")).toBeOnTheScreen();
});

it('shows cached items without an error while offline', async () => {
  await renderList({ ...loadedState, error }, { isOffline: true });

  expect(screen.getByText('Night trunker')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('refreshes on pull', async () => {
  const result = await renderList(loadedState);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(result.refresh).toHaveBeenCalledTimes(1);
});

it('fetches the next page at the end of the list', async () => {
  const result = await renderList(loadedState);

  fireEvent(screen.getByText('Night trunker'), 'endReached');

  expect(result.fetchNextPage).toHaveBeenCalledTimes(1);
});

it('retries only the next page when that page failed', async () => {
  const result = await renderList({ ...loadedState, error, isNextPageError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(result.fetchNextPage).toHaveBeenCalledTimes(1);
  expect(result.refresh).not.toHaveBeenCalled();
});
