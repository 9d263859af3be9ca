import { screen } from '@testing-library/react-native';

import { selectJobSearch } from '@/app/jobs/search/searchSlice';
import { leeds } from '@/test/builders/catalogue';
import { buildJob } from '@/test/builders/job';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { SavedJobsScreen } from './SavedJobsScreen';

const handlers = {
  'GET /me/saved-jobs': { items: [buildJob({ isSaved: true, status: 'closed' })] },
  'GET /me/job-alerts': {
    items: [
      { id: 'alert-1', city: leeds, filter: { cityId: leeds.id, radiusKm: 40, jobTypes: ['gig'] } },
    ],
  },
};

it('marks a saved job that has closed', async () => {
  renderScreen(SavedJobsScreen, { handlers });

  expect(await screen.findByText('Closed')).toBeVisible();
});

it("opens an alert's search", async () => {
  const { store } = renderScreen(SavedJobsScreen, { handlers });

  await pressControl('Alerts', 'tab');
  await pressControl(/^Leeds \+ 25 mi/);

  expect(selectJobSearch(store.getState()).criteria).toMatchObject({
    location: { city: leeds, radiusKm: 40 },
    jobTypes: ['gig'],
  });
});
