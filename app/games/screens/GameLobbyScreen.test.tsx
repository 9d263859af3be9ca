import { act, screen, waitFor } from '@testing-library/react-native';

import { buildGame, buildLobby, rival } from '@/test/builders/games';
import { buildProblem } from '@/test/mockApi';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { GameLobbyScreen } from './GameLobbyScreen';
import { GamesScreen } from './GamesScreen';

const openMatch = { id: 'match-1', host: rival, playerCount: 1, minPlayers: 2, maxPlayers: 8 };

function renderLobby(lobby, handlers = {}) {
  return renderScreen(GameLobbyScreen, {
    params: { gameId: 'game-1' },
    handlers: { 'GET /games/:id/lobby': lobby, ...handlers },
  });
}

it('opens a lobby from the hub', async () => {
  const { navigation } = renderScreen(GamesScreen, {
    handlers: { 'GET /games': { items: [buildGame()] } },
  });

  await pressControl(/Depot Dash/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'GameLobby',
    params: { gameId: 'game-1' },
  });
});

it("shows the week's best times", async () => {
  renderLobby(buildLobby({ leaderboard: [{ user: rival, score: 102_080 }] }));

  expect(await screen.findByText('1:42.08')).toBeOnTheScreen();
});

it('creates a match only after the driver confirms that they are parked', async () => {
  const { api, navigation } = renderLobby(buildLobby(), {
    'POST /games/:id/matches': { matchId: 'match-2' },
  });

  await pressControl('Create a match');
  expect(api.getRequests('POST /games/:id/matches')).toHaveLength(0);
  await pressControl("I'm parked");

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({ matchId: 'match-2', isParked: true }),
  );
});

it('does not open a match that is created after the driver has left the lobby', async () => {
  let resolveRequest;
  const { navigation } = renderLobby(buildLobby(), {
    'POST /games/:id/matches': () => new Promise((resolve) => (resolveRequest = resolve)),
  });
  await pressControl('Create a match');
  await pressControl("I'm parked");

  act(() => navigation.goBack());
  await act(async () => resolveRequest({ matchId: 'match-2' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
});

it('shows a match that opens while the lobby is on screen', async () => {
  const server = startRealtimeServer({
    'lobby:subscribe': () => ({}),
    'lobby:unsubscribe': () => ({}),
  });
  let lobby = buildLobby();
  renderLobby(() => lobby);
  await screen.findByText(/Nobody is waiting/);
  await waitFor(() => expect(server.getRequests('lobby:subscribe')).toHaveLength(1));

  lobby = buildLobby({ openMatches: [openMatch] });
  server.emit('lobby:update', { gameId: 'game-1' });

  expect(await screen.findByText('1 of 8 · waiting for 1 more')).toBeOnTheScreen();
});

it('says that a removed game is unavailable', async () => {
  renderLobby(buildProblem(404, 'not_found'));

  expect(await screen.findByText("This game isn't available")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create a match' })).toBeNull();
});
