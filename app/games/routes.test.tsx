import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { signedIn, signedOut } from '@/store/sessionSlice';
import { buildMatch } from '@/test/builders/games';
import { buildDriver } from '@/test/builders/user';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/userActions';
import { notifyError } from '@/utils/toast';

import { gameRoutes } from './routes';

function FeedScreen() {
  return <Text>feed screen</Text>;
}

function WelcomeScreen() {
  return <Text>welcome screen</Text>;
}

const features = [
  {
    screens: { Welcome: { component: WelcomeScreen, stage: 'signedOut' } },
    tabs: { Feed: { component: FeedScreen } },
  },
  gameRoutes,
];

it.each(['games', 'games/game-1', 'matches/match-1'])(
  'asks for an iOS update instead of opening %s on a phone that cannot isolate a game',
  async (path) => {
    const { openLink } = renderApp({ features, device: { canIsolateWebPages: () => false } });
    await screen.findByText('feed screen');

    openLink(`highbeam://${path}`);

    expect(await screen.findByText('Update iOS to play')).toBeOnTheScreen();
  },
);

it('refuses an invitation while a match is open', async () => {
  const { api, openLink } = renderApp({ features, handlers: { 'GET /matches/:id': buildMatch() } });
  await screen.findByText('feed screen');
  openLink('highbeam://matches/match-1');
  await screen.findByText('Waiting for 1 more driver');

  openLink('highbeam://matches/match-2');

  expect(notifyError).toHaveBeenCalledWith('Close the match first, then try again.');
  expect(api.getRequests('GET /matches/:id')).toHaveLength(1);
});

it('leaves a waiting match when its screen closes', async () => {
  const match = buildMatch();
  const server = startRealtimeServer({ 'match:join': () => match, 'match:leave': () => ({}) });
  const { openLink } = renderApp({ features, handlers: { 'GET /matches/:id': match } });
  await screen.findByText('feed screen');
  openLink('highbeam://matches/match-1');
  await pressControl('Join match');
  await pressControl("I'm parked");

  await pressControl('Back');

  await waitFor(() => expect(server.getRequests('match:leave')).toEqual([{ matchId: match.id }]));
});

it('sends no leave as the next account when a session ends during a match', async () => {
  const match = buildMatch();
  const server = startRealtimeServer({ 'match:join': () => match, 'match:leave': () => ({}) });
  const { openLink, store } = renderApp({ features, handlers: { 'GET /matches/:id': match } });
  await screen.findByText('feed screen');
  openLink('highbeam://matches/match-1');
  await pressControl('Join match');
  await pressControl("I'm parked");

  act(() => void store.dispatch(signedOut()));
  await screen.findByText('welcome screen');
  act(() => void store.dispatch(signedIn({ token: 'next-token', user: buildDriver() })));
  await screen.findByText('feed screen');
  await server.waitForConnection();
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(server.getRequests('match:leave')).toHaveLength(0);
});
