import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSlice } from '@reduxjs/toolkit';

import { buildDriver } from '@/test/builders/user';
import { createTestDevice } from '@/test/device/createTestDevice';

import { themeChanged } from './preferencesSlice';
import { signedIn, signedOut } from './sessionSlice';

const draftSlice = createSlice({
  name: 'draft',
  initialState: { text: '' },
  reducers: { changed: (_state, { payload }) => ({ text: payload }) },
});

function defineEndpoints(build) {
  return {
    getItem: build.query({ query: (id) => ({ url: `/items/${id}` }), providesTags: ['Item'] }),
    listItems: build.infiniteQuery({
      query: () => ({ url: '/items/all' }),
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: () => 'next' },
    }),
  };
}

/** Loads the store's modules again, as a cold start does. Only the two storages carry over. */
async function startApp(device) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.requireActual('@/config/apiUrl').setApiUrl('https://highbeam.test');
  const { baseApi } = jest.requireActual('@/api/baseApi');
  const { createAppStore, rehydrateStore } = jest.requireActual('./createAppStore');
  const { injectSlice } = jest.requireActual('./rootReducer');
  const api = jest.requireActual('@/test/mockApi').mockApi();
  const { endpoints, util } = baseApi
    .enhanceEndpoints({ addTagTypes: ['Item'] })
    .injectEndpoints({ endpoints: defineEndpoints });
  const selectDraft = injectSlice(draftSlice, { isPersisted: true });
  const store = createAppStore(device);
  await rehydrateStore(store);

  return {
    ...store,
    api,
    endpoints,
    util,
    getDraft: () => selectDraft(store.getState()).text,
    getCachedItem: (id) => endpoints.getItem.select(id)(store.getState()).data,
    async fetchItem(id, body) {
      api.setHandlers({ 'GET /items/:id': body });
      await store.dispatch(endpoints.getItem.initiate(id));
    },
  };
}

async function readStorage() {
  await jest.advanceTimersByTimeAsync(2_000);
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

let device;
let app;

async function restartApp() {
  await readStorage();
  app = await startApp(device);
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  device = createTestDevice();
  app = await startApp(device);
  app.dispatch(signedIn({ token: 'secret-token', user: buildDriver() }));
});

afterEach(() => jest.clearAllTimers());

it('restores the session', async () => {
  await restartApp();

  expect(app.getState().session).toMatchObject({ token: 'secret-token', user: buildDriver() });
});

it('keeps the token out of AsyncStorage', async () => {
  expect(JSON.stringify(await readStorage())).not.toContain('secret-token');
});

it('discards the user and the cache when the token is missing', async () => {
  await app.fetchItem(1, { title: 'Driver' });
  device = createTestDevice();

  await restartApp();

  expect(app.getState().session.user).toBeNull();
  expect(app.getCachedItem(1)).toBeUndefined();
});

it('restores a response whose last refetch failed', async () => {
  await app.fetchItem(1, { title: 'Driver' });
  app.api.setOffline(true);
  await app.dispatch(app.endpoints.getItem.initiate(1, { forceRefetch: true }));

  await restartApp();

  expect(app.getCachedItem(1)).toEqual({ title: 'Driver' });
});

it('refetches a response that was stored moments before the restart', async () => {
  await app.fetchItem(1, { title: 'Old' });
  await restartApp();

  await app.fetchItem(1, { title: 'New' });

  expect(app.getCachedItem(1)).toEqual({ title: 'New' });
});

it('restores cache tags', async () => {
  await app.fetchItem(1, {});

  await restartApp();

  expect(app.util.selectInvalidatedBy(app.getState(), ['Item'])).toHaveLength(1);
});

it('restores only the first page of a list', async () => {
  app.api.setHandlers({ 'GET /items/all': { items: [1] } });
  await app.dispatch(app.endpoints.listItems.initiate({}));
  await app.dispatch(app.endpoints.listItems.initiate({}, { direction: 'forward' }));

  await restartApp();

  expect(app.endpoints.listItems.select({})(app.getState()).data.pages).toEqual([{ items: [1] }]);
});

it.each([
  { licence: { number: 'OKAFO123' } },
  { licenceNumber: 'OKAFO123' },
  { joinToken: 'OKAFO123' },
])('does not store %j', async (body) => {
  await app.fetchItem(1, body);

  expect(JSON.stringify(await readStorage())).not.toContain('OKAFO123');
});

it('keeps the newest responses within 1 MB', async () => {
  for (let id = 1; id <= 12; id++) {
    await app.fetchItem(id, { text: '運"'.repeat(20_000) });
    jest.advanceTimersByTime(1);
  }

  expect(Buffer.byteLength((await readStorage())['persist:api'])).toBeLessThan(1_000_000);
  await restartApp();
  expect(app.getCachedItem(12)).toBeDefined();
});

it('restores an injected slice', async () => {
  app.dispatch(draftSlice.actions.changed('Hello'));

  await restartApp();

  expect(app.getDraft()).toBe('Hello');
});

it("removes the account's data at sign-out", async () => {
  await app.fetchItem(1, { title: 'Cached title' });
  app.dispatch(draftSlice.actions.changed('Draft text'));
  await readStorage();

  app.dispatch(signedOut());

  expect(JSON.stringify(await readStorage())).not.toMatch(/Cached title|Draft text|Amara/);
  expect(await device.secureStorage.getItem('sessionToken')).toBeNull();
  expect(device.imageCache.clear).toHaveBeenCalled();
});

it('deletes the shared files at sign-out, even if clearing the images fails', async () => {
  await readStorage();
  device.sharing.deleteTemporaryFiles.mockClear();
  device.imageCache.clear.mockRejectedValueOnce(new Error('I/O error'));

  app.dispatch(signedOut());
  await readStorage();

  expect(device.sharing.deleteTemporaryFiles).toHaveBeenCalled();
});

it('keeps the theme after sign-out', async () => {
  app.dispatch(themeChanged('dark'));
  app.dispatch(signedOut());

  await restartApp();

  expect(app.getState().preferences.theme).toBe('dark');
});
