import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Text, type AppStateStatus } from 'react-native';

import { subscribeToDeviceState } from '@/store/connectivityLifecycle';
import { selectToken, signedIn, signedOut } from '@/store/sessionSlice';
import { buildDriver, buildEmployer } from '@/test/builders/user';
import { startRealtimeServer } from '@/test/realtimeServer';
import { renderScreen } from '@/test/renderScreen';

import {
  useBackgroundConnection,
  useConnectedEffect,
  useRealtimeEvent,
  useRealtimeStatus,
} from '.';

function StatusText() {
  return <Text>{useRealtimeStatus()}</Text>;
}

function CallScreen() {
  useBackgroundConnection();
  return <StatusText />;
}

function setAppState(status: AppStateStatus) {
  AppState.currentState = status;
  act(() => {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(status);
  });
}

async function renderConnected(component = StatusText) {
  const server = startRealtimeServer();
  const context = renderScreen(component);
  await screen.findByText('connected');
  return { server, ...context };
}

describe('lifecycle', () => {
  it('connects with the session token outside the URL', async () => {
    const { server } = await renderConnected();

    expect(server.connections).toMatchObject([
      { token: 'test-token', socket: { url: 'wss://highbeam.test/ws' } },
    ]);
  });

  it.each([
    ['signed out', { user: null }],
    ['not onboarded', { user: buildDriver({ isOnboarded: false }) }],
    ['offline', { isOffline: true }],
  ])('does not connect while %s', async (_state, options) => {
    renderScreen(StatusText, options);

    expect(await screen.findByText('disconnected')).toBeOnTheScreen();
  });

  it('closes the socket on sign-out', async () => {
    const { server, store } = await renderConnected();

    await act(async () => store.dispatch(signedOut()));

    expect(server.isConnected()).toBe(false);
  });

  it("replaces the socket with the next account's", async () => {
    const { server, store } = await renderConnected();

    await act(async () => store.dispatch(signedIn({ token: 'next', user: buildEmployer() })));

    await server.waitForConnection();
    expect(server.connections.map(({ token }) => token)).toEqual(['test-token', 'next']);
  });

  it('signs out when the server revokes the session', async () => {
    const { server, store } = await renderConnected();

    server.revokeSession();

    expect(selectToken(store.getState())).toBeNull();
  });

  it('reconnects when the network returns', async () => {
    const { server, setOffline } = await renderConnected();

    setOffline(true);
    expect(server.isConnected()).toBe(false);
    setOffline(false);

    expect(await screen.findByText('connected')).toBeOnTheScreen();
  });

  it('replaces the socket when the phone moves to another network', async () => {
    const { server, store, device } = await renderConnected();
    store.dispatch(subscribeToDeviceState());
    const [emitNetworkState] = device.network.subscribe.mock.lastCall;

    await act(async () => emitNetworkState(true, 'cellular'));

    await server.waitForConnection();
    expect(server.connections).toHaveLength(2);
  });

  it('is closed in the background and reconnects in the foreground', async () => {
    const { server } = await renderConnected();

    setAppState('background');
    expect(server.isConnected()).toBe(false);
    setAppState('active');

    expect(await screen.findByText('connected')).toBeOnTheScreen();
  });

  it('stays open under a system prompt', async () => {
    const { server } = await renderConnected();

    setAppState('inactive');

    expect(server.isConnected()).toBe(true);
  });

  it('stays open in the background until the screen that holds it closes', async () => {
    const { server, navigation } = await renderConnected(CallScreen);

    setAppState('background');
    expect(server.isConnected()).toBe(true);
    act(() => navigation.goBack());

    expect(server.isConnected()).toBe(false);
  });
});

describe('hooks', () => {
  it('passes events to useRealtimeEvent until the screen closes', async () => {
    const handler = jest.fn();
    const { server, navigation } = await renderConnected(function EventScreen() {
      useRealtimeEvent('ready', handler);
      return <StatusText />;
    });

    act(() => navigation.goBack());
    server.emit('ready', {});

    expect(handler.mock.calls).toEqual([[{}]]);
  });

  it('cleans up and runs useConnectedEffect again after a reconnect', async () => {
    const calls: string[] = [];
    const effect = () => {
      calls.push('effect');
      return () => void calls.push('cleanup');
    };
    const { server } = await renderConnected(function BackfillScreen() {
      useConnectedEffect(effect);
      return <StatusText />;
    });

    server.drop();

    await waitFor(() => expect(calls).toEqual(['effect', 'cleanup', 'effect']));
  });
});
