import { waitFor } from '@testing-library/react-native';

import { buildEmployer } from '@/test/builders/user';
import { createTestContext } from '@/test/createTestContext';
import { buildProblem, networkFailure } from '@/test/mockApi';

import { networkChanged } from './connectivitySlice';
import { signOut } from './sessionRevocation';
import { signedIn } from './sessionSlice';

const ROUTE = 'POST /auth/signout';

async function signOutWith(options) {
  const context = createTestContext(options);
  await context.store.dispatch(signOut());
  const readUnrevokedToken = () => context.device.secureStorage.getItem('unrevokedSessionToken');
  const waitForRevocation = () =>
    waitFor(async () => expect(await readUnrevokedToken()).toBeNull());
  return { ...context, readUnrevokedToken, waitForRevocation };
}

it('revokes the session when the network returns', async () => {
  const { api, setOffline, waitForRevocation } = await signOutWith({ isOffline: true });

  setOffline(false);

  await waitForRevocation();
  expect(api.getRequests(ROUTE).at(-1).authorization).toBe('Bearer test-token');
});

it('revokes the session after a restart', async () => {
  const { device, waitForRevocation } = await signOutWith({ isOffline: true });
  const { api, store } = createTestContext({
    user: null,
    device: { secureStorage: device.secureStorage },
  });

  store.dispatch(networkChanged(true));

  await waitForRevocation();
  expect(api.getRequests(ROUTE)).toMatchObject([{ authorization: 'Bearer test-token' }]);
});

it('keeps the token after a server error', async () => {
  const handlers = { [ROUTE]: buildProblem(503, 'unavailable') };

  const { readUnrevokedToken } = await signOutWith({ handlers });

  expect(await readUnrevokedToken()).toBe('test-token');
});

it('keeps the next account signed in when the previous session has already ended', async () => {
  const handlers = { [ROUTE]: networkFailure };
  const { api, store, waitForRevocation } = await signOutWith({ handlers });
  api.setHandlers({ [ROUTE]: buildProblem(401, 'unauthenticated') });

  store.dispatch(signedIn({ token: 'next-token', user: buildEmployer() }));

  await waitForRevocation();
  expect(store.getState().session.token).toBe('next-token');
});
