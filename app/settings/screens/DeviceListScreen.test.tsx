import { screen } from '@testing-library/react-native';

import { buildDeviceSession } from '@/test/builders/account';
import { networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { DeviceListScreen } from './DeviceListScreen';

const current = buildDeviceSession({ id: 'current', deviceName: 'iPhone 15', isCurrent: true });
const named = buildDeviceSession({ id: 'named' });
const unnamed = buildDeviceSession({ id: 'unnamed', deviceName: undefined });

async function renderDevices(handlers) {
  const context = renderScreen(DeviceListScreen, {
    handlers: { 'GET /me/sessions': { items: [current, named, unnamed] }, ...handlers },
  });
  await screen.findByText('Unknown device');
  return context;
}

it('offers no sign-out for the current device', async () => {
  await renderDevices({});

  expect(screen.queryByRole('button', { name: 'Sign out iPhone 15' })).toBeNull();
});

it.each([
  ['Sign out Pixel 8', 'DELETE /me/sessions/named'],
  ['Sign out all other devices', 'DELETE /me/sessions'],
])('refreshes the list after "%s" is confirmed', async (buttonName, expectedRequest) => {
  const { api } = await renderDevices({ [expectedRequest]: null });
  api.setHandlers({ 'GET /me/sessions': { items: [current] } });

  await pressControl(buttonName);
  await pressControl('Yes, sign out');

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
  expect(api.getRequests(expectedRequest)).toHaveLength(1);
});

it('keeps the sheet open when the request fails', async () => {
  await renderDevices({ 'DELETE /me/sessions/named': networkFailure });

  await pressControl('Sign out Pixel 8');
  await pressControl('Yes, sign out');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
});
