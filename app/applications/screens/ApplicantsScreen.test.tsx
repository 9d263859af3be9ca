import { screen } from '@testing-library/react-native';

import { buildApplicant, buildOwnJob } from '@/test/builders/job';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { ApplicantsScreen } from './ApplicantsScreen';

const statusRoute = 'PUT /applications/application-1/status';

function renderApplicants(counts = {}, applicant = buildApplicant(), job = {}) {
  return renderScreen(ApplicantsScreen, {
    user: buildEmployer(),
    params: { jobId: 'job-1' },
    handlers: {
      'GET /me/jobs/job-1': buildOwnJob(job, { submitted: 1, ...counts }),
      'GET /jobs/job-1/applications': { items: [applicant] },
      'POST /applications/application-1/view': null,
      'POST /jobs/job-1/close': null,
      [statusRoute]: null,
    },
  });
}

it('marks a new applicant as viewed when the profile opens', async () => {
  const { api, navigation } = renderApplicants();

  await pressControl(/^(SM )?Sam Moyo/);

  expect(api.getRequests('POST /applications/:id/view')).toHaveLength(1);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DriverProfile',
    params: { userId: 'driver-1' },
  });
});

it('shows a saved status although the list fails to reload', async () => {
  const { api } = renderApplicants();
  await pressControl('New');
  api.setHandlers({ 'GET /jobs/job-1/applications': buildProblem(503, 'unavailable') });

  await pressControl('Shortlisted', 'radio');

  expect(await screen.findByRole('button', { name: 'Shortlisted' })).toBeVisible();
});

it('explains the requirement match', async () => {
  renderApplicants();

  await pressControl('Meets 1 of 2');

  expect(screen.getByText('Not on their profile')).toBeVisible();
});

it('asks before it turns an applicant down', async () => {
  const { api } = renderApplicants();

  await pressControl('New');
  await pressControl('Not selected', 'radio');
  expect(api.getRequests(statusRoute)).toHaveLength(0);
  await pressControl('Turn down');

  expect(api.getRequests(statusRoute)[0]?.body).toEqual({ status: 'rejected' });
});

it('has no status control for a withdrawn applicant', async () => {
  renderApplicants({}, buildApplicant({ status: 'withdrawn' }));

  expect(await screen.findByText('Withdrawn')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Withdrawn' })).toBeNull();
});

it('offers to close a filled job and tell the rest', async () => {
  const { api } = renderApplicants({ hired: 1 });

  await pressControl('Close and tell the rest');
  await pressControl('Close job');

  expect(api.getRequests('POST /jobs/:id/close')[0]?.body).toEqual({ shouldRejectRest: true });
});

it('opens no other sheet when a job closes with a lost response', async () => {
  const { api } = renderApplicants({ hired: 1 });
  await pressControl('Close and tell the rest');
  api.setHandlers({
    'POST /jobs/job-1/close': networkFailure,
    'GET /me/jobs/job-1': buildOwnJob({ status: 'closed' }, { submitted: 1, hired: 1 }),
  });

  await pressControl('Close job');

  await screen.findByText('Closed');
  expect(screen.queryByText('Tell the rest?')).toBeNull();
});

it('offers to tell the rest of a job that was filled after it closed', async () => {
  const { api } = renderApplicants({ hired: 1 }, buildApplicant(), { status: 'closed' });

  await pressControl('Tell the rest');
  await pressControl('Tell them');

  expect(api.getRequests('POST /jobs/:id/close')[0]?.body).toEqual({ shouldRejectRest: true });
});
