import { act, render, screen } from '@testing-library/react-native';

import { createTestDevice } from '@/test/device/createTestDevice';
import { mockApi } from '@/test/mockApi';

import { App } from './App';

beforeEach(() => {
  jest.useFakeTimers();
  mockApi({ 'GET /auth/options': { isPhoneEnabled: true } });
});

it('keeps the splash screen until the session is restored', async () => {
  let resolveToken;
  const token = new Promise((resolve) => (resolveToken = resolve));
  render(<App device={createTestDevice({ secureStorage: { getItem: () => token } })} />);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  expect(screen.toJSON()).toBeNull();

  resolveToken(null);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
});

it('disables sign-in when it starts without a network', async () => {
  const subscribe = (listener) => {
    listener(false);
    return () => {};
  };

  render(<App device={createTestDevice({ network: { subscribe } })} />);

  expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeDisabled();
});
