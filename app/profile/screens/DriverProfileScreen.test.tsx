import { screen } from '@testing-library/react-native';

import { buildDriverProfile, buildListing } from '@/test/builders/profile';
import { buildDriver, buildEmployer } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { DriverProfileScreen, LinkedProfileScreen } from './DriverProfileScreen';

const { driver, card } = buildListing();
const publicProfile = buildDriverProfile({ canShortlist: false });

function renderProfile(component, directResponse, user = buildEmployer()) {
  return renderScreen(component, {
    user,
    params: { userId: driver.id, slug: 'amara-k7m2' },
    handlers: {
      'GET /drivers/:id': directResponse,
      'GET /profile-links/:slug': publicProfile,
      'GET /connections/:id': { user: driver, state: 'none' },
    },
  });
}

it('lets an employer invite the driver', async () => {
  const { navigation } = renderProfile(DriverProfileScreen, buildDriverProfile());

  await pressControl('Invite');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'InviteDriver',
    params: { driverId: driver.id },
  });
});

it("accepts an applicant's request through the employer's Message button", async () => {
  const { api, navigation } = renderProfile(DriverProfileScreen, buildDriverProfile());
  api.setHandlers({ 'GET /connections/:id': { user: driver, state: 'incoming' } });

  await pressControl('Message');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Chat',
    params: { userId: driver.id, shouldAcceptRequest: true },
  });
});

it('says that a profile has no work history', async () => {
  renderProfile(DriverProfileScreen, buildDriverProfile({ workHistory: [] }));

  expect(await screen.findByText('No work history added yet.')).toBeOnTheScreen();
});

it('reports the hire-me card', async () => {
  const { navigation } = renderProfile(DriverProfileScreen, buildDriverProfile({ card }));

  await pressControl('More options');
  await pressControl('Report hire-me card');

  expect(navigation.getCurrentRoute().params).toEqual({
    targetType: 'hire_me_card',
    targetId: card.id,
  });
});

it('shows a link without the star to an employer who has no other access', async () => {
  renderProfile(LinkedProfileScreen, buildProblem(404, 'not_found'));

  await screen.findByRole('button', { name: /^Connect/, busy: false });
  expect(screen.queryByRole('button', { name: 'Shortlist Amara Okafor' })).toBeNull();
});

it('adds the card to a link for an employer who can see it', async () => {
  renderProfile(LinkedProfileScreen, buildDriverProfile({ card }));

  expect(await screen.findByText(card.headline)).toBeOnTheScreen();
});

it("offers no actions on the viewer's own profile", async () => {
  renderProfile(DriverProfileScreen, publicProfile, buildDriver());

  expect(await screen.findByText('This is how others see you.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More options' })).toBeNull();
});
