import { screen, waitFor } from '@testing-library/react-native';

import { buildCallRoom } from '@/test/builders/call';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { TrafficRoomBanner } from '../components/TrafficRoomBanner';
import { CallListScreen } from './CallListScreen';
import { CreateCallScreen } from './CreateCallScreen';

const ownRoom = buildCallRoom({
  id: 'room-2',
  name: 'Night shift',
  cityName: 'Bradford',
  distanceKm: 14,
  isOwn: true,
});

function renderList(handlers = {}) {
  return renderScreen(CallListScreen, {
    handlers: { 'GET /call-rooms': { items: [buildCallRoom(), ownRoom] }, ...handlers },
  });
}

describe('the list', () => {
  it("shows each room's distance and opens it", async () => {
    const { navigation } = renderList();
    expect(await screen.findByText('Bradford · 9 mi')).toBeOnTheScreen();

    await pressControl('Join Night shift');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'CallRoom',
      params: { roomId: 'room-2' },
    });
  });

  it('follows the occupancy, and ignores an older count', async () => {
    const server = startRealtimeServer({
      'room:watch': () => ({ rooms: [{ roomId: 'room-1', version: 5, participantCount: 24 }] }),
    });
    renderList();
    await screen.findByText('24 of 25');

    server.emit('room:occupancy', { roomId: 'room-1', version: 7, participantCount: 25 });
    server.emit('room:occupancy', { roomId: 'room-1', version: 6, participantCount: 23 });

    expect(screen.getByText('Room full')).toBeOnTheScreen();
  });

  it('disables Join while offline', async () => {
    const { setOffline } = renderList();
    await screen.findByText('Night shift');

    setOffline(true);

    expect(screen.getByRole('button', { name: 'Join Night shift' })).toBeDisabled();
  });

  it("removes the driver's own room after a confirmation", async () => {
    let items = [buildCallRoom(), ownRoom];
    renderList({
      'GET /call-rooms': () => ({ items }),
      'DELETE /call-rooms/room-2': () => void (items = [buildCallRoom()]),
    });

    await pressControl('Delete Night shift');
    await pressControl('Delete call');

    await waitFor(() => expect(screen.queryByText('Night shift')).toBeNull());
  });
});

describe('creating a call', () => {
  async function submitCall(response) {
    const context = renderScreen(CreateCallScreen, {
      params: { city: buildDriver().city },
      handlers: { 'POST /call-rooms': response },
    });
    await enterText('Call name', ' Night shift ');
    await pressControl('Create and join');
    return context;
  }

  it('uses a new id for a name that is edited after a lost response', async () => {
    const { api } = await submitCall(networkFailure);

    await enterText('Call name', 'Day shift');
    await pressControl('Create and join');

    const [first, second] = api.getRequests('POST /call-rooms');
    expect(second.body.id).not.toBe(first.body.id);
  });

  it('opens the new room', async () => {
    const { api, navigation } = await submitCall(ownRoom);

    await waitFor(() => expect(navigation.getCurrentRoute().params).toEqual({ roomId: 'room-2' }));
    expect(api.getRequests('POST /call-rooms')[0].body).toMatchObject({
      name: 'Night shift',
      cityId: buildDriver().city.id,
    });
  });

  it('explains the limit', async () => {
    await submitCall(buildProblem(409, 'call_room_limit'));

    expect(await screen.findByText(/You already have three calls/)).toBeOnTheScreen();
  });
});

describe('the Feed banner', () => {
  it('shows the traffic room only while it is occupied', async () => {
    const server = startRealtimeServer();
    renderScreen(TrafficRoomBanner);
    await waitFor(() =>
      expect(server.getRequests('room:watch')).toEqual([{ roomIds: ['room-1'] }]),
    );
    expect(screen.queryByText('Leeds traffic room')).toBeNull();

    server.emit('room:occupancy', { roomId: 'room-1', version: 1, participantCount: 9 });

    expect(screen.getByText('9 drivers talking now')).toBeOnTheScreen();
  });
});
