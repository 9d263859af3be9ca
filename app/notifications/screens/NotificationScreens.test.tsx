import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildNotification } from '@/test/builders/notification';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { NotificationListScreen } from './NotificationListScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

describe('inbox', () => {
  it('marks every notification as read', async () => {
    const { api } = renderScreen(NotificationListScreen, {
      handlers: {
        'GET /notifications': { items: [buildNotification()] },
        'GET /notifications/unread-count': { unreadCount: 1 },
        'POST /notifications/read': () =>
          api.setHandlers({
            'GET /notifications': { items: [buildNotification({ isRead: true })] },
            'GET /notifications/unread-count': { unreadCount: 0 },
          }),
      },
    });

    await pressControl('Mark all read');

    expect(await screen.findByText("You're up to date")).toBeVisible();
    expect(screen.queryByLabelText(/^Unread/)).toBeNull();
  });

  it('keeps the word order of a title that starts with a right-to-left name', async () => {
    const title = 'نور wants to connect';
    renderScreen(NotificationListScreen, {
      handlers: { 'GET /notifications': { items: [buildNotification({ title })] } },
    });

    expect(await screen.findByText(`\u200e${title}`)).toBeVisible();
  });

  it("offers the phone's Settings once the permission is refused", async () => {
    const { device } = renderScreen(NotificationListScreen, {
      handlers: { 'GET /notifications': { items: [] } },
      device: { permissions: { getStatus: async () => 'denied', request: async () => 'denied' } },
    });

    await pressControl('Turn on');
    await pressControl('Open Settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });
});

describe('settings', () => {
  it("lists only the categories of the user's role", async () => {
    renderScreen(NotificationSettingsScreen, { user: buildEmployer() });

    expect(await screen.findByLabelText('Applicants')).toBeVisible();
    expect(screen.queryByLabelText('Job alerts')).toBeNull();
  });

  function getSwitchValue(label: string): boolean {
    // Android's native switch names the prop `on`.
    const { value, on } = screen.getByLabelText(label).props;
    return value ?? on;
  }

  async function setSwitchValue(label: string, value: boolean) {
    const control = await screen.findByLabelText(label);
    await act(async () => fireEvent(control, 'valueChange', value));
  }

  /** Holds each save until `resolveSave` answers it, oldest first. */
  function renderWithPendingSaves() {
    const resolvers: ((result: unknown) => void)[] = [];
    const { api } = renderScreen(NotificationSettingsScreen, {
      handlers: {
        'POST /me/push-settings': () => new Promise((resolve) => resolvers.push(resolve)),
      },
    });
    return { api, resolveSave: (result: unknown) => act(async () => resolvers.shift()?.(result)) };
  }

  it('switches a category off at once, and back on if the save fails', async () => {
    const { api, resolveSave } = renderWithPendingSaves();

    await setSwitchValue('Job alerts', false);
    expect(getSwitchValue('Job alerts')).toBe(false);
    await resolveSave(buildProblem(500, 'internal'));

    await waitFor(() => expect(getSwitchValue('Job alerts')).toBe(true));
    expect(api.getRequests('POST /me/push-settings')[0].body).toEqual({
      category: 'job_alert',
      isEnabled: false,
    });
  });

  it("sends a category's second change only after the first is saved", async () => {
    const { api, resolveSave } = renderWithPendingSaves();
    await setSwitchValue('Job alerts', false);
    await setSwitchValue('Job alerts', true);
    expect(api.getRequests('POST /me/push-settings')).toHaveLength(1);

    await resolveSave(null);

    await waitFor(() =>
      expect(api.getRequests('POST /me/push-settings')).toMatchObject([
        { body: { isEnabled: false } },
        { body: { isEnabled: true } },
      ]),
    );
  });

  it('restores both categories when two saves fail', async () => {
    const { api, resolveSave } = renderWithPendingSaves();
    const labels = ['Job alerts', 'Application updates'];
    for (const label of labels) await setSwitchValue(label, false);
    api.setHandlers({ 'GET /me/push-settings': networkFailure });

    await resolveSave(networkFailure);
    await resolveSave(networkFailure);

    await waitFor(() => expect(labels.map(getSwitchValue)).toEqual([true, true]));
  });
});
