import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildMatch, buildMember, rival, SERVER_TIME } from '@/test/builders/games';
import { buildErrorReply, startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';
import { notifyError } from '@/utils/toast';

import { MatchLeaveSender } from '../components/MatchLeaveSender';
import { MatchScreen } from './MatchScreen';

const launch = { launchUrl: 'https://game.test/#token=match-token', origin: 'https://game.test' };
const players = [buildMember(), buildMember({ user: rival })];
const countdown = buildMatch({ version: 2, players, startsAt: '2027-01-10T12:00:15Z' });
const running = buildMatch({ version: 3, players, status: 'playing', startsAt: SERVER_TIME });

function MatchScreenWithSender(props) {
  return (
    <>
      <MatchScreen {...props} />
      <MatchLeaveSender />
    </>
  );
}

function renderMatch(match, { isParked = true, joinReply = match, handlers = {} } = {}) {
  const server = startRealtimeServer({ 'match:join': () => joinReply, 'match:leave': () => ({}) });
  const context = renderScreen(MatchScreenWithSender, {
    params: { matchId: match.id, isParked },
    handlers: { 'GET /matches/:id': match, 'POST /matches/:id/launch': launch, ...handlers },
  });
  return { ...context, server };
}

function disconnectSocket(server) {
  server.setReachable(false);
  server.drop();
}

const advanceTime = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

beforeEach(() => jest.useFakeTimers());

it('asks an invited driver whether they are parked before joining', async () => {
  const { server } = renderMatch(buildMatch({ players: [players[1]] }), {
    isParked: false,
    joinReply: countdown,
  });

  await pressControl('Join match');
  expect(server.getRequests('match:join')).toHaveLength(0);
  await pressControl("I'm parked");

  expect(await screen.findByText('Players · 2 of 8')).toBeOnTheScreen();
});

it("opens the game when the server's countdown ends, without the driver's name", async () => {
  const { server, api } = renderMatch(buildMatch());
  await screen.findByText('Waiting for 1 more driver');

  server.emit('match:start', countdown);
  expect(screen.getByText('Starts in 15 s')).toBeOnTheScreen();
  await advanceTime(15_000);

  expect((await screen.findByTestId('web-page')).props.html).toContain(launch.launchUrl);
  expect(api.getRequests('POST /matches/:id/launch')[0].body).toEqual({ isNameShared: false });
});

it('shares the name after consent', async () => {
  const { api } = renderMatch(countdown);

  fireEvent(await screen.findByLabelText('Share my name with this game'), 'valueChange', true);
  await advanceTime(15_000);

  await screen.findByTestId('web-page');
  expect(api.getRequests('POST /matches/:id/launch')[0].body).toEqual({ isNameShared: true });
});

it('ignores an update that arrives late', async () => {
  const { server } = renderMatch(countdown);
  await screen.findByText('Players · 2 of 8');

  server.emit('match:update', buildMatch());

  expect(screen.getByText('Players · 2 of 8')).toBeOnTheScreen();
});

it('says that the match is full', async () => {
  renderMatch(buildMatch({ players: [players[1]] }), { joinReply: buildErrorReply('match_full') });

  expect(await screen.findByText('This match is full.')).toBeOnTheScreen();
});

it('sends an invited driver to the lobby when the match has no free slot', async () => {
  const others = [players[1], buildMember({ user: { ...rival, id: 'third-driver' } })];
  const { navigation } = renderMatch(
    { ...countdown, players: others, maxPlayers: 2 },
    { isParked: false },
  );

  await pressControl('Find another match');

  expect(navigation.getCurrentRoute()?.name).toBe('GameLobby');
  await advanceTime(100);
});

it('does not open the game for a driver who lost their slot while disconnected', async () => {
  let serverMatch = countdown;
  const { server, api } = renderMatch(countdown, {
    handlers: { 'GET /matches/:id': () => serverMatch },
  });
  await screen.findByText('Players · 2 of 8');
  await server.waitForConnection();

  serverMatch = { ...running, players: [players[1]] };
  server.setHandlers({ 'match:join': () => buildErrorReply('match_started') });
  server.drop();
  await advanceTime(1000);

  expect(await screen.findByText('This match has already started.')).toBeOnTheScreen();
  await advanceTime(15_000);
  expect(api.getRequests('POST /matches/:id/launch')).toHaveLength(0);
});

describe('without a socket', () => {
  it('replaces the countdown, and does not start the game', async () => {
    const { server, api } = renderMatch(countdown);
    await screen.findByRole('button', { name: 'Invite a driver' });
    await server.waitForConnection();

    disconnectSocket(server);
    await advanceTime(16_000);

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
    expect(api.getRequests('POST /matches/:id/launch')).toHaveLength(0);
  });

  it('says why the driver has not joined', async () => {
    const { server } = renderMatch(buildMatch({ players: [players[1]] }), { isParked: false });
    await server.waitForConnection();
    disconnectSocket(server);

    await pressControl('Join match');
    await pressControl("I'm parked");

    expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  });

  it('shows the new countdown after a reconnect', async () => {
    const { server, api } = renderMatch(countdown);
    await screen.findByText('Players · 2 of 8');
    await server.waitForConnection();
    disconnectSocket(server);
    await advanceTime(16_000);

    server.setHandlers({ 'match:join': () => ({ ...countdown, version: 4 }) });
    server.setReachable(true);

    expect(await screen.findByText(/^Starts in/, {}, { timeout: 21_000 })).toBeOnTheScreen();
    expect(api.getRequests('POST /matches/:id/launch')).toHaveLength(0);
  });

  it('keeps a running game mounted', async () => {
    const { server } = renderMatch(countdown);
    await screen.findByText('Players · 2 of 8');
    await advanceTime(16_000);
    const page = await screen.findByTestId('web-page');

    disconnectSocket(server);
    await advanceTime(5000);

    expect(screen.getByTestId('web-page')).toBe(page);
  });
});

it('offers another attempt when the join of a player fails', async () => {
  const { server } = renderMatch(running, { joinReply: buildErrorReply('internal') });
  await screen.findByText('Something went wrong. Please try again.');

  server.setHandlers({ 'match:join': () => running });
  await pressControl('Back to the game');

  expect(await screen.findByTestId('web-page')).toBeOnTheScreen();
});

it('invites a connected driver', async () => {
  const employer = { ...rival, id: 'employer', role: 'employer', displayName: 'Helen Marsh' };
  const handlers = {
    'GET /connections': { items: [rival, employer].map((user) => ({ user, state: 'connected' })) },
    'POST /matches/:id/invitations': {},
  };
  renderMatch(buildMatch(), { handlers });

  await pressControl('Invite a driver');
  await pressControl('Invite Tomasz Kowal');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
  expect(screen.queryByText('Helen Marsh')).toBeNull();
});

it('offers a retry when the game never connects', async () => {
  const { api } = renderMatch(running);
  await screen.findByTestId('web-page');

  await advanceTime(25_000);
  await pressControl('Retry');

  await screen.findByTestId('web-page');
  expect(api.getRequests('POST /matches/:id/launch')).toHaveLength(2);
});

it('says that the game failed when its process ends', async () => {
  renderMatch(running);

  fireEvent(await screen.findByTestId('web-page'), 'failure');

  expect(screen.getByText("The game didn't load")).toBeOnTheScreen();
});

it('asks before the driver forfeits', async () => {
  const { server } = renderMatch(running);
  await screen.findByTestId('web-page');

  await pressControl('Close');
  expect(server.getRequests('match:leave')).toHaveLength(0);
  await pressControl('Leave');

  await waitFor(() => expect(server.getRequests('match:leave')).toHaveLength(1));
  expect(screen.queryByTestId('web-page')).toBeNull();
});

describe('leaving without a socket', () => {
  async function leaveWhileDisconnected() {
    const { server } = renderMatch(running);
    await screen.findByTestId('web-page');
    disconnectSocket(server);
    await pressControl('Close');
    await pressControl('Leave');
    return server;
  }

  it('sends the leave after a reconnect', async () => {
    const server = await leaveWhileDisconnected();
    await advanceTime(30_000);

    server.setReachable(true);
    await advanceTime(20_000);

    expect(server.getRequests('match:leave')).toEqual([{ matchId: running.id }]);
  });

  it('cancels the leave when the driver goes back to the game', async () => {
    const server = await leaveWhileDisconnected();
    await pressControl('Back to the game');
    await pressControl("I'm parked");

    server.setReachable(true);
    await advanceTime(20_000);

    expect(await screen.findByTestId('web-page')).toBeOnTheScreen();
    expect(server.getRequests('match:leave')).toHaveLength(0);
  });
});

it('closes the game with a message when the phone stays offline', async () => {
  const { setOffline } = renderMatch(running);
  await screen.findByTestId('web-page');

  await act(async () => setOffline(true));
  await advanceTime(3000);

  expect(screen.queryByTestId('web-page')).toBeNull();
  expect(notifyError).toHaveBeenCalledWith("You're offline, so the match has closed.");
});

it('shows the results when the game exits, and offers a rematch', async () => {
  const handlers = { 'POST /matches/:id/rematch': { matchId: 'match-2' } };
  const { server, navigation } = renderMatch(running, { handlers });
  await screen.findByTestId('web-page');

  const results = [
    buildMember({ score: 61_080, rank: 1 }),
    buildMember({ user: rival, hasLeft: true }),
  ];
  server.emit('match:update', { ...running, version: 9, status: 'finished', players: results });
  server.emit('match:exit', { matchId: running.id });
  expect(screen.getByText('You won')).toBeOnTheScreen();
  expect(screen.getByText('Did not finish')).toBeOnTheScreen();
  await pressControl('Rematch');
  await pressControl("I'm parked");

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.params).toEqual({ matchId: 'match-2', isParked: true }),
  );
  await advanceTime(100);
});

it('does not open a rematch that is created after the driver has gone back', async () => {
  let resolveRequest;
  const { navigation } = renderMatch(
    { ...running, status: 'finished' },
    {
      isParked: false,
      handlers: {
        'POST /matches/:id/rematch': () => new Promise((resolve) => (resolveRequest = resolve)),
      },
    },
  );
  await pressControl('Rematch');
  await pressControl("I'm parked");

  act(() => navigation.goBack());
  await act(async () => resolveRequest({ matchId: 'match-2' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Home');
  await advanceTime(100);
});

it('closes a game that an admin removes', async () => {
  const { server } = renderMatch(running);
  await screen.findByTestId('web-page');

  server.emit('match:update', { ...running, version: 9, status: 'finished', isCancelled: true });

  expect(screen.getByText('This game is no longer available.')).toBeOnTheScreen();
});
