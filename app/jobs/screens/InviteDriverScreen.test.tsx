import { screen } from '@testing-library/react-native';

import { buildOwnJob } from '@/test/builders/job';
import { buildEmployer } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { InviteDriverScreen } from './InviteDriverScreen';

function renderInvitations(remainingCount: number) {
  renderScreen(InviteDriverScreen, {
    user: buildEmployer(),
    params: { driverId: 'driver-1' },
    handlers: {
      'GET /me/jobs': { items: [buildOwnJob()] },
      'GET /me/invitations/driver-1': { invitedJobIds: [], appliedJobIds: [], remainingCount },
      'PUT /jobs/job-1/invitations/driver-1': null,
    },
  });
}

it('invites the driver to the chosen job', async () => {
  renderInvitations(3);

  await pressControl('Invite to Class 1 night trunker');

  expect(await screen.findByText('Invited')).toBeVisible();
});

it('disables Invite at the daily cap, and says why', async () => {
  renderInvitations(0);

  expect(await screen.findByRole('button', { name: /^Invite to Class/ })).toBeDisabled();
  expect(screen.getByText(/used all of today's invitations/)).toBeVisible();
});
