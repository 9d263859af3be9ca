import { act, screen } from '@testing-library/react-native';

import { buildBusinessPage, buildNewsPost } from '@/test/builders/business';
import { buildJob } from '@/test/builders/job';
import { buildEmployer } from '@/test/builders/user';
import type { TestOptions } from '@/test/createTestContext';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';

import { BusinessPageScreen } from './BusinessPageScreen';

async function renderPage({ handlers, ...options }: TestOptions = {}) {
  const page = buildBusinessPage({ openJobCount: 4 });
  const context = renderScreen(BusinessPageScreen, {
    ...options,
    params: { pageId: page.id },
    handlers: {
      'GET /business-pages/:id': page,
      'GET /business-pages/:id/news-posts': { items: [buildNewsPost()] },
      'GET /jobs': { items: [buildJob()] },
      'GET /connections/:id': { user: page.owner, state: 'none' },
      ...handlers,
    },
  });
  await screen.findByText('Class 1 night trunker');
  return context;
}

it("opens the rest of the page's jobs", async () => {
  const { navigation } = await renderPage();

  await pressControl('See all 4');

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'BusinessJobs' });
});

it('follows at once, and rolls back if the request fails', async () => {
  let resolveFollow = (_result: unknown) => {};
  await renderPage({
    handlers: {
      'PUT /business-pages/:id/follow': () => new Promise((resolve) => (resolveFollow = resolve)),
    },
  });

  await pressControl('Follow');
  expect(screen.getByRole('button', { name: 'Following' })).toBeVisible();
  await act(async () => resolveFollow(buildProblem(500, 'internal')));

  expect(await screen.findByRole('button', { name: 'Follow' })).toBeVisible();
});

it('disables Follow while offline', async () => {
  const { setOffline } = await renderPage();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Follow' })).toBeDisabled();
});

it('shares the public link', async () => {
  const { device } = await renderPage();

  await pressControl('Share page');

  expect(device.sharing.shareLink).toHaveBeenCalledWith({
    url: 'https://highbeam.test/b/page-1',
    message: 'Pennine Freight on Highbeam',
  });
});

it.each([
  ['Page options', 'Report this page', { targetType: 'business_page', targetId: 'page-1' }],
  ['Post options', 'Report this post', { targetType: 'news_post', targetId: 'news-1' }],
])('reports from %s', async (menuLabel, actionLabel, params) => {
  const { navigation } = await renderPage();

  await pressControl(menuLabel);
  await pressControl(actionLabel);

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Report', params });
});

it('tells the owner why the page cannot be deleted', async () => {
  await renderPage({
    user: buildEmployer(),
    handlers: { 'DELETE /business-pages/:id': buildProblem(409, 'page_has_open_jobs') },
  });

  await pressControl('Page options');
  await pressControl('Delete page');
  await pressControl('Delete');

  expect(await screen.findByText('Close the open jobs on this page first.')).toBeVisible();
});
