import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildStream } from '@/test/builders/stream';
import type { RecordedRequest } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';

import { OnAirRail } from './OnAirRail';

function buildPage({ query }: RecordedRequest) {
  return query.cursor
    ? { items: [{ ...buildStream({ id: 'stream-2', title: 'A9 in the snow' }), viewerCount: 3 }] }
    : { items: [{ ...buildStream(), viewerCount: 41 }], nextCursor: 'page-2' };
}

async function renderRail() {
  const rendered = renderScreen(OnAirRail, { handlers: { 'GET /streams': buildPage } });
  await screen.findByText('M62 at dawn');
  return rendered;
}

beforeEach(() => jest.useFakeTimers());

it('loads the next page at the end of the rail', async () => {
  await renderRail();

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('A9 in the snow')).toBeOnTheScreen();
});

it('polls while it is on screen', async () => {
  const { api } = await renderRail();

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(api.getRequests('GET /streams')).toHaveLength(2);
});

it('keeps its streams, without polling, under another screen', async () => {
  const { api, navigation } = await renderRail();

  act(() => navigation.navigate('Settings'));
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('M62 at dawn', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(api.getRequests('GET /streams')).toHaveLength(1);
});
