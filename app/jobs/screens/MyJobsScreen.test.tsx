import { screen } from '@testing-library/react-native';

import { buildOwnJob } from '@/test/builders/job';
import { buildEmployer } from '@/test/builders/user';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { MyJobsScreen } from './MyJobsScreen';

it("shows a job's new applicants and filled openings", async () => {
  const job = buildOwnJob({ openingCount: 5 }, { submitted: 6, hired: 3 });
  renderScreen(MyJobsScreen, {
    user: buildEmployer(),
    handlers: { 'GET /me/jobs': { items: [job] } },
  });

  expect(await screen.findByText('3 of 5 filled')).toBeVisible();
  expect(screen.getByText('6 new')).toBeVisible();
});

it('deletes a draft after a confirmation', async () => {
  let items = [buildOwnJob({ status: 'draft' })];
  renderScreen(MyJobsScreen, {
    user: buildEmployer(),
    handlers: { 'GET /me/jobs': () => ({ items }), 'DELETE /jobs/:id': () => (items = []) },
  });

  await pressControl(/^Options for/);
  await pressControl('Delete draft');
  await pressControl('Delete');

  expect(await screen.findByText('No jobs yet')).toBeVisible();
});
