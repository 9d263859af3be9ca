import fc from 'fast-check';

import { api as generatedApi } from '@/api/generated';
import { buildDriverProfile } from '@/test/builders/profile';
import { buildEmployer } from '@/test/builders/user';
import { createTestContext } from '@/test/createTestContext';
import { buildProblem } from '@/test/mockApi';

import { shortlistToggle } from './shortlistToggle';

const driverId = buildDriverProfile().driver.id;
const { getDriverProfile } = generatedApi.endpoints;

async function createStarContext() {
  const server = { isShortlisted: false };
  const { api, store } = createTestContext({
    user: buildEmployer(),
    handlers: {
      'GET /drivers/:id': () => buildDriverProfile(server),
      'PUT /shortlist/:id': () => void (server.isShortlisted = true),
      'DELETE /shortlist/:id': () => void (server.isShortlisted = false),
    },
  });
  const loadProfile = () =>
    store.dispatch(getDriverProfile.initiate({ userId: driverId }, { forceRefetch: true }));
  await loadProfile();

  const isStarShown = () =>
    shortlistToggle.selectPendingValue(store.getState(), driverId) ??
    getDriverProfile.select({ userId: driverId })(store.getState()).data.isShortlisted;
  const tapStar = () =>
    store.dispatch(shortlistToggle.setValue({ id: driverId, isOn: !isStarShown() }));
  return { api, server, loadProfile, isStarShown, tapStar };
}

it('ends in the state shown after any sequence of fast taps', async () => {
  const { server, isStarShown, tapStar } = await createStarContext();
  const microtaskGaps = fc.array(fc.nat(60), { minLength: 1, maxLength: 7 });

  const property = fc.asyncProperty(microtaskGaps, async (gaps) => {
    const expected = gaps.length % 2 === 1 ? !isStarShown() : isStarShown();
    const taps = [];
    for (const gap of gaps) {
      taps.push(tapStar());
      for (let index = 0; index < gap; index++) await Promise.resolve();
    }
    await Promise.all(taps);
    expect([isStarShown(), server.isShortlisted]).toEqual([expected, expected]);
  });

  await fc.assert(property, { seed: 1, numRuns: 25 });
});

it('keeps the star when an older read finishes after the write', async () => {
  const { api, loadProfile, isStarShown, tapStar } = await createStarContext();
  let finishRead;
  const staleResponse = new Promise((resolve) => (finishRead = resolve));
  api.setHandlers({
    'GET /drivers/:id': () => staleResponse,
    'PUT /shortlist/:id': () => void setTimeout(() => finishRead(buildDriverProfile())),
  });

  await Promise.all([loadProfile(), tapStar()]);

  expect(isStarShown()).toBe(true);
});

it('rolls the star back when the write fails', async () => {
  const { api, isStarShown, tapStar } = await createStarContext();
  api.setHandlers({ 'PUT /shortlist/:id': buildProblem(500, 'internal') });

  const tap = tapStar();
  expect(isStarShown()).toBe(true);
  await tap;

  expect(isStarShown()).toBe(false);
});
