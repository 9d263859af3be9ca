import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBusinessPage, buildNewsPost } from '@/test/builders/business';
import { buildEmployer } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { useNewsList } from '../hooks/useNewsList';
import { NewsEditorScreen } from './NewsEditorScreen';
import { OwnPageListScreen } from './OwnPageListScreen';
import { PageEditorScreen } from './PageEditorScreen';

const user = buildEmployer();
const params = { pageId: 'page-1' };
const pageHandlers = {
  'GET /business-pages/:id': buildBusinessPage({ logoUrl: '/media/logo-1/thumbnail' }),
};

it('disables Add a page at the limit, and says why', async () => {
  renderScreen(OwnPageListScreen, {
    user,
    handlers: {
      'GET /me/pages': {
        items: [buildBusinessPage(), buildBusinessPage({ id: 'page-2' })],
        maxPageCount: 2,
      },
    },
  });

  expect(await screen.findByText(/You can have 2 pages/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add a page' })).toBeDisabled();
});

it('keeps the logo when another field is edited', async () => {
  const { api, navigation } = renderScreen(PageEditorScreen, {
    user,
    params,
    handlers: { ...pageHandlers, 'PUT /business-pages/:id': buildBusinessPage() },
  });

  await enterText('Business name', 'Pennine Haulage');
  await pressControl('Save page');

  await waitFor(() => expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Home' }));
  expect(api.getRequests('PUT /business-pages/page-1')[0].body).toMatchObject({
    name: 'Pennine Haulage',
    logoId: 'logo-1',
  });
});

it('keeps the text of a failed post, and retries it with the same id', async () => {
  const route = 'POST /business-pages/:id/news-posts';
  const { api } = renderScreen(NewsEditorScreen, {
    user,
    params,
    handlers: { ...pageHandlers, [route]: buildProblem(500, 'internal') },
  });

  await enterText('Your news', 'Open day on Saturday');
  await pressControl('Post');
  await pressControl('Retry');

  await waitFor(() => expect(api.getRequests(route)).toHaveLength(2));
  const [first, second] = api.getRequests(route);
  expect(first.body).toEqual({ id: expect.any(String), body: 'Open day on Saturday' });
  expect(second.body).toEqual(first.body);
});

it('lists an edited post although the news fails to reload', async () => {
  const listRoute = 'GET /business-pages/:id/news-posts';
  const post = buildNewsPost({ body: 'Open day on Saturday' });
  const { api, store } = renderScreen(NewsEditorScreen, {
    user,
    params: { ...params, post },
    handlers: { ...pageHandlers, [listRoute]: { items: [post] }, 'PUT /news-posts/:id': null },
  });
  await act(() => store.dispatch(useNewsList.subscribe(params)));
  api.setHandlers({ [listRoute]: buildProblem(503, 'unavailable') });

  await enterText('Your news', 'Open day on Sunday');
  await pressControl('Save post');

  await waitFor(() =>
    expect(useNewsList.selectItem(store.getState(), ({ id }) => id === post.id).body).toBe(
      'Open day on Sunday',
    ),
  );
});
