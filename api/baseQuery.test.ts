import { waitFor } from '@testing-library/react-native';

import { selectConnectivityStatus } from '@/store/connectivitySlice';
import { signedIn, signedOut } from '@/store/sessionSlice';
import { buildEmployer } from '@/test/builders/user';
import { createTestContext } from '@/test/createTestContext';
import { buildProblem, gatewayFailure, networkFailure, timeoutFailure } from '@/test/mockApi';

import { baseApi } from './baseApi';

const { getItem, deleteItem } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getItem: build.query({ query: (params) => ({ url: '/item', params }) }),
    deleteItem: build.mutation({ query: () => ({ url: '/item', method: 'DELETE' }) }),
  }),
}).endpoints;

function createContext(handler, options = {}) {
  const context = createTestContext({ handlers: { 'GET /item': handler }, ...options });
  return {
    ...context,
    fetchItem: (params = {}) => context.store.dispatch(getItem.initiate(params)),
  };
}

it('sends the bearer token', async () => {
  const { api, fetchItem } = createContext({});

  await fetchItem();

  expect(api.requests[0].authorization).toBe('Bearer test-token');
});

it('joins arrays, encodes text and omits empty parameters', async () => {
  const { api, fetchItem } = createContext({});

  await fetchItem({
    types: ['van', 'bus'],
    text: 'C+E & more',
    min: 0,
    none: [],
    unset: undefined,
  });

  expect(api.requests[0].query).toEqual({ types: 'van,bus', text: 'C+E & more', min: '0' });
});

it("returns the server's problem", async () => {
  const errors = [{ field: 'payMax', code: 'pay_range' }];
  const { fetchItem } = createContext(buildProblem(422, 'validation_failed', errors));

  expect((await fetchItem()).error).toEqual({ status: 422, code: 'validation_failed', errors });
});

it('returns offline without a network', async () => {
  const { fetchItem } = createContext({}, { isOffline: true });

  expect((await fetchItem()).error).toEqual({ code: 'offline' });
});

it('limits a request to 15 s', async () => {
  const { fetchItem } = createContext((_request, { timeout }) => ({ timeout }));

  expect((await fetchItem()).data).toEqual({ timeout: 15_000 });
});

it('returns timeout when the limit elapses', async () => {
  const { fetchItem } = createContext(timeoutFailure);

  expect((await fetchItem()).error).toEqual({ code: 'timeout' });
});

it.each([
  ['a timeout', 'unreachable', timeoutFailure],
  ["a proxy's error page", 'unreachable', gatewayFailure],
  ["the server's own 503", 'online', buildProblem(503, 'unavailable')],
])('after %s the status is %s', async (_name, expectedStatus, failure) => {
  const { store, fetchItem } = createContext(failure);

  await fetchItem();

  expect(selectConnectivityStatus(store.getState())).toBe(expectedStatus);
});

it('signs out on a 401', async () => {
  const { store, fetchItem } = createContext(buildProblem(401, 'unauthenticated'));

  await fetchItem();

  expect(store.getState().session.token).toBeNull();
});

it.each([
  ['response', { text: 'previous account' }],
  ['401', buildProblem(401, 'unauthenticated')],
])('ignores a %s that arrives after the next sign-in', async (_name, response) => {
  let resolveResponse;
  const { store, fetchItem } = createContext(
    () => new Promise((resolve) => (resolveResponse = resolve)),
  );
  fetchItem();
  await waitFor(() => expect(resolveResponse).toBeDefined());
  store.dispatch(signedOut());
  store.dispatch(signedIn({ token: 'next-token', user: buildEmployer() }));

  resolveResponse(response);
  await new Promise((resolve) => setTimeout(resolve));

  expect(store.getState().api.queries).toEqual({});
  expect(store.getState().session.token).toBe('next-token');
});

it('refetches after the network returns', async () => {
  const { store, fetchItem, setOffline } = createContext({ id: 1 }, { isOffline: true });
  await fetchItem();

  setOffline(false);

  await waitFor(() => expect(getItem.select({})(store.getState()).data).toEqual({ id: 1 }));
});

it('refetches once an unreachable server answers its health check', async () => {
  jest.useFakeTimers();
  const { api, store, fetchItem } = createContext(networkFailure);
  await fetchItem();
  expect(selectConnectivityStatus(store.getState())).toBe('unreachable');

  api.setHandlers({ 'GET /item': { id: 1 } });
  await jest.advanceTimersByTimeAsync(6_000);

  expect(getItem.select({})(store.getState()).data).toEqual({ id: 1 });
});

it('treats a repeated DELETE as a success', async () => {
  const { store } = createTestContext({
    handlers: { 'DELETE /item': buildProblem(404, 'not_found') },
  });

  const result = await store.dispatch(deleteItem.initiate(undefined));

  expect(result.error).toBeUndefined();
});
