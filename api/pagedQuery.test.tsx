import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestContext } from '@/test/createTestContext';
import { buildProblem } from '@/test/mockApi';

import { baseApi } from './baseApi';
import { createPagedQuery } from './pagedQuery';

const itemApi = baseApi.enhanceEndpoints({ addTagTypes: ['Item'] }).injectEndpoints({
  endpoints: (build) => ({
    listItems: build.query({
      query: (params) => ({ url: '/items', params }),
      providesTags: ['Item'],
    }),
  }),
});
const useItemList = createPagedQuery(itemApi.endpoints.listItems);

function listItems({ query }) {
  return query.cursor ? { items: [{ id: 2 }] } : { items: [{ id: 1 }], nextCursor: 'next' };
}

async function renderList() {
  const context = createTestContext({ handlers: { 'GET /items': listItems } });
  const hook = renderHook(useItemList, {
    initialProps: { city: 'Leeds' },
    wrapper: ({ children }) => <Provider store={context.store}>{children}</Provider>,
  });
  await waitFor(() => expect(hook.result.current.items).toEqual([{ id: 1 }]));
  return { ...context, ...hook };
}

it('appends the next page, requested with the same arguments', async () => {
  const { api, result } = await renderList();

  act(() => result.current.fetchNextPage());

  await waitFor(() => expect(result.current.items).toEqual([{ id: 1 }, { id: 2 }]));
  expect(api.requests[1].query).toEqual({ city: 'Leeds', cursor: 'next' });
});

it("hides the previous arguments' rows while the new ones load", async () => {
  const { api, result, rerender } = await renderList();
  api.setHandlers({ 'GET /items': () => new Promise(() => {}) });

  await act(async () => rerender({ city: 'York' }));

  expect(result.current).toMatchObject({ items: [], isLoading: true, updatedAt: undefined });
});

it("refetches when the endpoint's tag is invalidated", async () => {
  const { api, result, store } = await renderList();
  api.setHandlers({ 'GET /items': { items: [{ id: 3 }] } });

  act(() => void store.dispatch(itemApi.util.invalidateTags(['Item'])));

  await waitFor(() => expect(result.current.items).toEqual([{ id: 3 }]));
});

it('keeps the rows when a refresh fails', async () => {
  const { api, result } = await renderList();
  api.setHandlers({ 'GET /items': buildProblem(500, 'internal') });

  act(() => result.current.refresh());

  await waitFor(() => expect(result.current.isRefreshing).toBe(false));
  expect(result.current).toMatchObject({ items: [{ id: 1 }], error: { code: 'internal' } });
});

describe('patchItem', () => {
  const saveItem = useItemList.patchItem(
    (item) => item.id === 1,
    (item) => void (item.isSaved = true),
  );

  it('updates the cached item', async () => {
    const { result, store } = await renderList();

    await act(async () => store.dispatch(saveItem));

    expect(result.current.items).toEqual([{ id: 1, isSaved: true }]);
  });
});
