import { screen, waitFor } from '@testing-library/react-native';

import { buildOwnProfile } from '@/test/builders/profile';
import { buildEmployer } from '@/test/builders/user';
import type { TestOptions } from '@/test/createTestContext';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';
import { notifyError } from '@/utils/toast';

import { SettingsScreen } from './SettingsScreen';

const dataExport = { sections: [{ name: 'account', rows: [{ phone: '+447700900123' }] }] };

function renderSettings({ handlers, ...options }: TestOptions = {}) {
  return renderScreen(SettingsScreen, {
    ...options,
    handlers: {
      'GET /auth/options': { isPhoneEnabled: true },
      'POST /me/export': dataExport,
      ...handlers,
    },
  });
}

it('changes the theme', async () => {
  const { store } = renderSettings();

  await pressControl('Dark', 'radio');

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(store.getState().preferences.theme).toBe('dark');
});

it("applies the theme to the system's dialogs", async () => {
  const { device } = renderSettings();

  await pressControl('Dark', 'radio');

  expect(device.appearance.setTheme).toHaveBeenLastCalledWith('dark');
});

it.each([
  ['Terms of use', 'https://highbeam.test/terms'],
  ['Privacy policy', 'https://highbeam.test/privacy'],
  ['Credits', 'https://highbeam.test/credits'],
])('opens %s', async (name, expectedUrl) => {
  const { device } = renderSettings();

  await pressControl(name);

  expect(device.links.openUrl).toHaveBeenCalledWith(expectedUrl);
});

it.each([
  [/Add a mobile number/, 'AddContact'],
  ['Signed-in devices', 'DeviceList'],
  ['Notifications', 'NotificationSettings'],
  ['Blocked users', 'BlockedUsers'],
])('navigates from %s to %s', async (name, expectedRoute) => {
  const { navigation } = renderSettings();

  await pressControl(name);

  expect(navigation.getCurrentRoute().name).toBe(expectedRoute);
});

it('offers no mobile number when the server cannot send texts', async () => {
  renderSettings({ handlers: { 'GET /auth/options': { isPhoneEnabled: false } } });

  await waitFor(() => expect(screen.queryByText('Add a mobile number')).not.toBeOnTheScreen());
});

describe('the public link', () => {
  it('stays off until the driver confirms', async () => {
    const { api } = renderSettings({
      handlers: {
        'GET /me/profile': buildOwnProfile({ publicUrl: undefined }),
        'PUT /me/public-link': { url: 'https://highbeam.test/d/slug' },
      },
    });
    await screen.findByText('Off');

    await pressControl(/Public profile link/);
    expect(api.getRequests('PUT /me/public-link')).toEqual([]);

    await pressControl('Turn on');
    expect(await screen.findByText('highbeam.test/d/slug')).toBeOnTheScreen();
  });

  it('is absent for an employer', async () => {
    renderSettings({ user: buildEmployer() });

    await screen.findByText('employer@example.com');

    expect(screen.queryByText('Public profile link')).toBeNull();
  });
});

describe('the data export', () => {
  it('reaches the share sheet as JSON, and not the store', async () => {
    const { device, store } = renderSettings();

    await pressControl(/Download my data/);

    await waitFor(() =>
      expect(device.sharing.shareContent).toHaveBeenCalledWith({
        name: expect.stringMatching(/^highbeam-data-.+\.json$/),
        content: JSON.stringify(dataExport, null, 2),
        mimeType: 'application/json',
      }),
    );
    expect(JSON.stringify(store.getState())).not.toContain('+447700900123');
  });

  it('is deleted when the screen closes', async () => {
    const { device, unmount } = renderSettings();
    await pressControl(/Download my data/);
    expect(device.sharing.deleteTemporaryFiles).not.toHaveBeenCalled();

    unmount();

    expect(device.sharing.deleteTemporaryFiles).toHaveBeenCalled();
  });

  it('names the hourly limit', async () => {
    renderSettings({ handlers: { 'POST /me/export': buildProblem(429, 'rate_limited') } });

    await pressControl(/Download my data/);

    await waitFor(() => expect(notifyError).toHaveBeenCalledWith(expect.stringMatching(/five/)));
  });

  it('is disabled offline', async () => {
    renderSettings({ isOffline: true });

    expect(await screen.findByRole('button', { name: /Download my data/ })).toBeDisabled();
  });
});
