import { screen } from '@testing-library/react-native';

import { buildOwnApplication } from '@/test/builders/job';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { ApplicationDetailScreen } from './ApplicationDetailScreen';

function renderApplication() {
  let application = buildOwnApplication();
  const timeline = [{ status: 'withdrawn' as const, createdAt: application.createdAt }];
  renderScreen(ApplicationDetailScreen, {
    params: { applicationId: application.id },
    handlers: {
      'GET /me/applications/:id': () => application,
      'POST /applications/:id/withdraw': () =>
        (application = buildOwnApplication({ status: 'withdrawn', timeline })),
    },
  });
}

it('shows each status on the timeline', async () => {
  renderApplication();

  expect(await screen.findByText('Sent')).toBeVisible();
  expect(screen.getByText('Shortlisted')).toBeVisible();
});

it('withdraws after a confirmation', async () => {
  renderApplication();

  await pressControl('Withdraw application');
  await pressControl('Withdraw');

  expect(await screen.findByText('You withdrew this application.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Withdraw application' })).toBeNull();
});
