import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { api as generatedApi } from '@/api/generated';
import { createTestContext } from '@/test/createTestContext';

import { subscribeToDeviceState } from './connectivityLifecycle';

const { listCountries } = generatedApi.endpoints;

const triggers = {
  'a reconnection': ({ setOffline }) => {
    setOffline(true);
    setOffline(false);
  },
  'a return to the foreground': ({ store }) => {
    store.dispatch(subscribeToDeviceState());
    AppState.addEventListener.mock.lastCall[1]('active');
  },
};

async function fetchCountries() {
  const context = createTestContext({ handlers: { 'GET /countries': { items: [] } } });
  const subscription = context.store.dispatch(listCountries.initiate());
  await subscription;
  return { ...context, subscription };
}

describe.each(Object.entries(triggers))('after %s', (_name, trigger) => {
  it('refetches a query that is in use', async () => {
    const context = await fetchCountries();

    trigger(context);

    await waitFor(() => expect(context.api.getRequests('GET /countries')).toHaveLength(2));
  });

  it('keeps the offline copy of an unused query', async () => {
    const context = await fetchCountries();
    context.subscription.unsubscribe();

    trigger(context);

    expect(listCountries.select()(context.store.getState())).toMatchObject({
      status: 'fulfilled',
      data: { items: [] },
    });
  });
});
