import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDriver, buildEmployer } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';

import { MoreScreen } from './MoreScreen';

it('opens the screen of a tile', async () => {
  const { navigation } = renderScreen(MoreScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(navigation.getCurrentRoute().name).toBe('Settings');
});

it('stays signed in when sign-out is cancelled', async () => {
  const { store } = renderScreen(MoreScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(store.getState().session.token).toBe('test-token');
});

it.each([false, true])('signs out after confirmation when isOffline is %s', async (isOffline) => {
  const { api, store } = renderScreen(MoreScreen, { isOffline });

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  fireEvent.press(screen.getByRole('button', { name: 'Yes, sign out' }));

  expect(store.getState().session).toEqual({ token: null, user: null });
  await waitFor(() =>
    expect(api.getRequests('POST /auth/signout')).toMatchObject([
      { authorization: 'Bearer test-token' },
    ]),
  );
});

it("opens a driver's profile from the completeness meter", async () => {
  const { navigation } = renderScreen(MoreScreen);

  fireEvent.press(await screen.findByText('Profile 80% done · add your languages'));

  expect(navigation.getCurrentRoute().name).toBe('MyProfile');
});

it("opens the account editor from an employer's card", async () => {
  const { navigation } = renderScreen(MoreScreen, { user: buildEmployer() });

  fireEvent.press(await screen.findByText('Employer · Leeds'));

  expect(navigation.getCurrentRoute().name).toBe('AccountEditor');
});

const sharedLabels = [
  'Connections',
  'Settings',
  'Support',
  'Report content',
  'Sign out',
  'Delete account',
];
const driverLabels = ['Hire-me card', 'Applications', 'Go live', 'Group calls', 'Games'];

it.each([
  ['driver', buildDriver(), [...driverLabels, ...sharedLabels]],
  ['employer', buildEmployer(), ['On air', ...sharedLabels]],
])('lists the actions of a signed-in %s in order', async (_role, user, expectedLabels) => {
  renderScreen(MoreScreen, { user });

  const texts = (await screen.findAllByText(/^[\w -]+$/)).map((text) => text.props.children);

  expect(texts.slice(texts.indexOf(user.displayName) + 1)).toEqual(expectedLabels);
});
