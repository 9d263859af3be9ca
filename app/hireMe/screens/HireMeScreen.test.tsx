import { screen } from '@testing-library/react-native';

import { buildOwnCard, buildOwnProfile } from '@/test/builders/profile';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { HireMeScreen } from './HireMeScreen';

function renderCards(handlers = {}) {
  return renderScreen(HireMeScreen, {
    handlers: {
      'GET /me/profile': buildOwnProfile(),
      'GET /me/hire-me-cards': { items: [buildOwnCard()] },
      'GET /me/hidden-businesses': { items: [], suggestions: [] },
      ...handlers,
    },
  });
}

it('moves a withdrawn card to the history', async () => {
  const { api } = renderCards({ 'POST /me/hire-me-cards/:id/withdraw': null });
  await pressControl('Withdraw');
  api.setHandlers({ 'GET /me/hire-me-cards': { items: [buildOwnCard({ status: 'withdrawn' })] } });

  await pressControl('Withdraw card');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

it('renews an expired card', async () => {
  const { api } = renderCards({
    'GET /me/hire-me-cards': { items: [buildOwnCard({ status: 'expired' })] },
    'POST /me/hire-me-cards/card-1/renew': buildOwnCard(),
  });
  await screen.findByText('Expired');
  api.setHandlers({ 'GET /me/hire-me-cards': { items: [buildOwnCard()] } });

  await pressControl('Renew');

  expect(await screen.findByText('HIRE ME')).toBeOnTheScreen();
});

it('disables posting while the licence is rejected', async () => {
  renderCards({
    'GET /me/profile': buildOwnProfile({ licenceStatus: 'rejected' }),
    'GET /me/hire-me-cards': { items: [] },
  });

  await screen.findByRole('button', { name: 'See why' });

  expect(screen.getByRole('button', { name: 'Create a card' })).toBeDisabled();
});
