import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as payText from '@/app/jobs/components/PayText';
import * as filterBar from '@/app/jobs/search/FilterBar';
import { catalogueHandlers } from '@/test/builders/catalogue';
import { buildJob } from '@/test/builders/job';
import { buildProblem, type Handlers } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { JobListScreen } from './JobListScreen';

function renderJobList(handlers: Handlers = {}) {
  const rendered = renderScreen(JobListScreen, {
    handlers: {
      ...catalogueHandlers,
      'GET /jobs': { items: [buildJob()], totalCount: 38 },
      'GET /me/job-alerts': { items: [] },
      ...handlers,
    },
  });
  return { ...rendered, getLastQuery: () => rendered.api.getRequests('GET /jobs').at(-1)?.query };
}

it('lists every job by default, with its pay and licence result', async () => {
  const { getLastQuery } = renderJobList();

  expect(await screen.findByText('£46,000–£52,000 a year')).toBeVisible();
  expect(screen.getByText('Your licence qualifies')).toBeVisible();
  expect(screen.getByText('38 jobs · newest first')).toBeVisible();
  expect(Object.keys(getLastQuery() ?? {}).filter((name) => name !== 'cursor')).toEqual(['sort']);
});

it('keeps a right-to-left business name before the city', async () => {
  const job = buildJob();
  const business = { ...job.business, name: 'شركة الخليج' };
  renderJobList({ 'GET /jobs': { items: [{ ...job, business }] } });

  expect(await screen.findByText(/^\u200e\u2068شركة الخليج\u2069 · Leeds/)).toBeVisible();
});

it('offers to clear filters that match nothing', async () => {
  renderJobList({ 'GET /jobs': ({ query }) => ({ items: query.fitsLicence ? [] : [buildJob()] }) });

  await pressControl('Fits my licence', 'checkbox');
  expect(await screen.findByText('No jobs match these filters.')).toBeVisible();
  await pressControl('Clear filters');

  expect(await screen.findByText('Class 1 night trunker')).toBeVisible();
});

it('counts the active filters, and clears them without the keyword', async () => {
  const { getLastQuery } = renderJobList();
  await enterText('Job title or company', 'trunker');
  await pressControl('Fits my licence', 'checkbox');
  await pressControl('Job type');
  await pressControl('Part time', 'checkbox');
  await pressControl('Done');
  await waitFor(() =>
    expect(getLastQuery()).toMatchObject({ query: 'trunker', jobTypes: 'part_time' }),
  );

  await pressControl('Clear 2');

  await waitFor(() => expect(getLastQuery()).not.toHaveProperty('fitsLicence'));
  expect(getLastQuery()).not.toHaveProperty('jobTypes');
  expect(getLastQuery()).toMatchObject({ query: 'trunker' });
});

it('sends the minimum pay in minor units of the local currency', async () => {
  const { getLastQuery } = renderJobList();

  await pressControl('Pay');
  await enterText('At least', '17.50');
  await pressControl('Show results');

  await waitFor(() =>
    expect(getLastQuery()).toMatchObject({ minPay: '1750', currency: 'GBP', payPeriod: 'hour' }),
  );
});

it('refuses a keyword over the limit and keeps it', async () => {
  renderJobList();

  await enterText('Job title or company', 'a'.repeat(101));

  expect(await screen.findByText('Use at most 100 characters. Remove 1.')).toBeVisible();
  expect(screen.getByDisplayValue('a'.repeat(101))).toBeVisible();
});

it('creates an alert from the current filters', async () => {
  const alerts: object[] = [];
  renderJobList({
    'GET /me/job-alerts': () => ({ items: [...alerts] }),
    'POST /me/job-alerts': ({ body }) => (alerts[0] = { id: 'alert-1', filter: body }),
  });

  await pressControl('Fits my licence', 'checkbox');
  await pressControl('Alert me');

  expect(await screen.findByRole('button', { name: 'Alert on' })).toBeVisible();
  expect(alerts).toEqual([{ id: 'alert-1', filter: { fitsLicence: true } }]);
});

it('shows a bookmark at once, and rolls it back when the save fails', async () => {
  const { promise, resolve } = createDeferred();
  renderJobList({ 'PUT /me/saved-jobs/:id': () => promise });

  await pressControl('Save Class 1 night trunker');
  expect(await screen.findByRole('button', { name: 'Unsave Class 1 night trunker' })).toBeVisible();
  resolve(buildProblem(500, 'internal'));

  expect(await screen.findByRole('button', { name: 'Save Class 1 night trunker' })).toBeVisible();
});

it('shows no bookmark after a save and an unsave that both fail', async () => {
  const { promise, resolve } = createDeferred();
  renderJobList({
    'PUT /me/saved-jobs/:id': () => promise,
    'DELETE /me/saved-jobs/:id': () => promise,
  });
  await pressControl('Save Class 1 night trunker');
  await pressControl('Unsave Class 1 night trunker');

  await act(async () => resolve(buildProblem(500, 'internal')));

  expect(screen.getByRole('button', { name: 'Save Class 1 night trunker' })).toBeVisible();
});

it('renders only the row of the job that is saved', async () => {
  const renderPay = jest.spyOn(payText, 'PayText');
  const jobs = ['1', '2', '3'].map((id) => buildJob({ id, title: `Job ${id}` }));
  const { api } = renderJobList({ 'GET /jobs': { items: jobs }, 'PUT /me/saved-jobs/:id': null });
  await screen.findByText('Job 3');
  renderPay.mockClear();

  await pressControl('Save Job 2');
  await waitFor(() => expect(api.getRequests('PUT /me/saved-jobs/2')).toHaveLength(1));

  expect(renderPay.mock.calls.map(([{ job }]) => job)).toMatchObject([{ id: '2' }]);
});

it('re-renders neither the filters nor a row on a keystroke', async () => {
  const renderFilterBar = jest.spyOn(filterBar, 'FilterBar');
  const renderPay = jest.spyOn(payText, 'PayText');
  renderJobList();
  await screen.findByText('Class 1 night trunker');
  renderFilterBar.mockClear();
  renderPay.mockClear();

  fireEvent.changeText(screen.getByLabelText('Job title or company'), 't');

  expect(renderFilterBar).not.toHaveBeenCalled();
  expect(renderPay).not.toHaveBeenCalled();
});

function createDeferred() {
  let resolve!: (value: unknown) => void;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
