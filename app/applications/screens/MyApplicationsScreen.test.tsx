import { screen } from '@testing-library/react-native';

import { buildOwnApplication } from '@/test/builders/job';
import { renderScreen } from '@/test/renderScreen';

import { MyApplicationsScreen } from './MyApplicationsScreen';

it("shows a status in the driver's words", async () => {
  const items = [buildOwnApplication({ status: 'rejected' })];
  renderScreen(MyApplicationsScreen, { handlers: { 'GET /me/applications': { items } } });

  expect(await screen.findByText('Not selected')).toBeVisible();
});

it('points to the jobs when there is no application', async () => {
  renderScreen(MyApplicationsScreen, { handlers: { 'GET /me/applications': { items: [] } } });

  expect(await screen.findByRole('button', { name: 'Browse jobs' })).toBeVisible();
});
