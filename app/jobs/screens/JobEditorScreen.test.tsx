import { screen } from '@testing-library/react-native';

import * as fieldFrame from '@/components/FieldFrame';
import { catalogueHandlers } from '@/test/builders/catalogue';
import { buildJob } from '@/test/builders/job';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem, type Handlers } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';
import { getToday } from '@/utils/dates';

import { JobEditorScreen } from './JobEditorScreen';

const closedJob = buildJob({ status: 'closed', closingDate: '2020-01-31' });

function renderEditor(
  params?: { jobId: string; mode?: 'duplicate' | 'reopen' },
  handlers: Handlers = {},
) {
  const { api } = renderScreen(JobEditorScreen, {
    user: buildEmployer(),
    params,
    handlers: {
      ...catalogueHandlers,
      'GET /me/pages': { items: [closedJob.business] },
      'GET /jobs/:id': closedJob,
      'POST /jobs': ({ body }) => body,
      'PUT /jobs/:id': ({ body }) => body,
      ...handlers,
    },
  });
  return (route: string) => api.getRequests(route)[0]?.body as Record<string, string>;
}

it("saves a draft with the page's city and currency", async () => {
  const getBody = renderEditor();

  await enterText('Job title', 'Yard shunter');
  await pressControl(/^Vehicle/);
  await pressControl('Van', 'radio');
  await pressControl('Save draft');

  expect(getBody('POST /jobs')).toMatchObject({
    status: 'draft',
    cityId: closedJob.city.id,
    currency: 'GBP',
  });
});

it('publishes a duplicate as a new job', async () => {
  const getBody = renderEditor({ jobId: closedJob.id, mode: 'duplicate' });

  await pressControl('Publish job');

  expect(getBody('POST /jobs')).toMatchObject({
    status: 'open',
    title: closedJob.title,
    requiredClass: 'GB:CE',
  });
  expect(getBody('POST /jobs').id).not.toBe(closedJob.id);
});

it('reopens a job with a future closing date', async () => {
  const getBody = renderEditor({ jobId: closedJob.id, mode: 'reopen' });

  await pressControl('Reopen job');

  const { status, closingDate = '' } = getBody('PUT /jobs/:id');
  expect(status).toBe('open');
  expect(closingDate > getToday()).toBe(true);
});

it('keeps an edited closed job closed', async () => {
  const getBody = renderEditor({ jobId: closedJob.id });

  await pressControl('Save changes');

  expect(getBody('PUT /jobs/:id')).toMatchObject({ status: 'closed', closingDate: '2020-01-31' });
});

it("shows the server's field error in the user's words", async () => {
  const problem = buildProblem(422, 'validation_failed', [
    { field: 'closingDate', code: 'date_too_late' },
  ]);
  renderEditor({ jobId: closedJob.id, mode: 'reopen' }, { 'PUT /jobs/:id': problem });

  await pressControl('Reopen job');

  expect(await screen.findByText('Choose a date within the next year.')).toBeVisible();
});

it('offers no Retry that would publish a draft whose save failed', async () => {
  renderEditor(
    { jobId: closedJob.id, mode: 'duplicate' },
    { 'POST /jobs': buildProblem(503, 'unavailable') },
  );

  await pressControl('Save draft');

  await screen.findByText(/unavailable right now/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it('clears the pay range error when the minimum is lowered', async () => {
  renderEditor({ jobId: closedJob.id });
  await enterText('To', '400');
  await pressControl('Save changes');
  await screen.findByText(/Maximum pay must be/);

  await enterText('From', '300');

  expect(screen.queryByText(/Maximum pay must be/)).toBeNull();
});

it('keeps the chosen currency for a city of the same country', async () => {
  const getBody = renderEditor(
    { jobId: closedJob.id },
    { 'GET /jobs/:id': { ...closedJob, currency: 'BRL' } },
  );

  await pressControl(/^City/);
  await pressControl(/^Leeds/);
  await pressControl('Save changes');

  expect(getBody('PUT /jobs/:id')).toMatchObject({ currency: 'BRL' });
});

it('drops the required class for a city of another country', async () => {
  const getBody = renderEditor({ jobId: closedJob.id });

  await pressControl(/^City/);
  await enterText('Search for a city', 'sao paulo');
  await pressControl(/São Paulo/);
  await pressControl('Save changes');

  expect(getBody('PUT /jobs/:id')).not.toHaveProperty('requiredClass');
});

it.each(['Job title', 'From'])('re-renders no other field on a keystroke in %s', async (label) => {
  const renderFieldFrame = jest.spyOn(fieldFrame, 'FieldFrame');
  renderEditor({ jobId: closedJob.id });
  await screen.findByRole('button', { name: /^Licence class/ });
  await enterText(label, '100');
  renderFieldFrame.mockClear();

  await enterText(label, '1000');

  const renderedLabels = renderFieldFrame.mock.calls.map(([props]) => props.label);
  expect(new Set(renderedLabels)).toEqual(new Set([label]));
});
