import { Toast } from 'toastify-react-native';

import { api } from '@/api/generated';
import { createTestContext } from '@/test/createTestContext';
import { buildProblem } from '@/test/mockApi';

import { createToggle } from './createToggle';
import { signedOut } from './sessionSlice';

const toggle = createToggle({
  name: 'testToggle',
  sendRequest: ({ id }, dispatch) =>
    dispatch(api.endpoints.joinGroup.initiate({ groupId: id })).unwrap(),
  updateCache: () => undefined,
});

function startToggleRequest(handler) {
  jest.spyOn(Toast, 'show');
  const { store } = createTestContext({ handlers: { 'PUT /groups/:id/membership': handler } });
  return { store, request: store.dispatch(toggle.setValue({ id: 'group-1', isOn: true })) };
}

it('shows a toast for a failed request', async () => {
  await startToggleRequest(buildProblem(500, 'internal')).request;

  expect(Toast.show).toHaveBeenCalled();
});

it('shows no toast for a request that sign-out aborts', async () => {
  const { store, request } = startToggleRequest(() => new Promise(() => {}));

  store.dispatch(signedOut());
  await request;

  expect(Toast.show).not.toHaveBeenCalled();
});

it('hides the visible toast at sign-out', () => {
  jest.spyOn(Toast, 'hide');

  createTestContext().store.dispatch(signedOut());

  expect(Toast.hide).toHaveBeenCalled();
});
