import { screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderScreen } from '@/test/renderScreen';

import { QueryView } from '.';

async function renderQuery(state) {
  const query = { isFetching: false, refetch: jest.fn(), ...state };
  await renderScreen(() => <QueryView query={query}>{(data) => <Text>{data}</Text>}</QueryView>);
  return query;
}

it('shows skeletons while it loads', async () => {
  await renderQuery({ isFetching: true });

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('refetches on Retry', async () => {
  const query = await renderQuery({ error: { code: 'timeout' } });

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it('keeps cached data when a refresh fails', async () => {
  await renderQuery({ currentData: 'Night trunker', error: { code: 'timeout' } });

  expect(await screen.findByText('Night trunker')).toBeOnTheScreen();
});

it.each([403, 404])('hides cached data after status %d', async (status) => {
  await renderQuery({ currentData: 'Night trunker', error: { status, code: 'job_hidden' } });

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
  expect(screen.queryByText('Night trunker')).toBeNull();
});
