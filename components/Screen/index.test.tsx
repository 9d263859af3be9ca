import { act, screen } from '@testing-library/react-native';

import { serverReachabilityChanged } from '@/store/connectivitySlice';
import { renderScreen } from '@/test/renderScreen';

import { Screen } from '.';

async function renderJobsScreen(dataUpdatedAt, options = {}) {
  const result = await renderScreen(
    () => <Screen title="Jobs" dataLabel="jobs" dataUpdatedAt={dataUpdatedAt} />,
    options,
  );
  await screen.findByRole('heading', { name: 'Jobs' });
  return result;
}

it('shows no banner while online', async () => {
  await renderJobsScreen(Date.now());

  expect(screen.queryByText(/Showing jobs/)).toBeNull();
});

it("shows the time of today's cached data while offline", async () => {
  await renderJobsScreen(new Date().setHours(10, 55), { isOffline: true });

  expect(screen.getByText(/^You're offline\. Showing jobs from 10:55/)).toBeOnTheScreen();
});

it('adds the date to older cached data', async () => {
  await renderJobsScreen(new Date(2020, 0, 9, 10, 55).getTime(), { isOffline: true });

  expect(screen.getByText(/Showing jobs from 9 Jan 2020, 10:55/)).toBeOnTheScreen();
});

it('distinguishes an unreachable server from being offline', async () => {
  const { store } = await renderJobsScreen(undefined);

  act(() => void store.dispatch(serverReachabilityChanged(false)));

  expect(screen.getByText("Can't reach Highbeam.")).toBeOnTheScreen();
});
