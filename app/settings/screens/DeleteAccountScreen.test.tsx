import { act, screen, waitFor } from '@testing-library/react-native';

import { signedOut } from '@/store/sessionSlice';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';
import { notifyError, notifySuccess } from '@/utils/toast';

import { DeleteAccountScreen } from './DeleteAccountScreen';

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Yes, delete it');
}

it('signs out after the server deletes the account', async () => {
  const { store } = renderScreen(DeleteAccountScreen, { handlers: { 'DELETE /me': null } });

  await confirmDeletion();

  await waitFor(() => expect(store.getState().session).toEqual({ token: null, user: null }));
});

it('confirms the deletion when the closed socket signs the app out first', async () => {
  const { api, store } = renderScreen(DeleteAccountScreen);
  api.setHandlers({ 'DELETE /me': () => void store.dispatch(signedOut()) });

  await confirmDeletion();

  await waitFor(() => expect(notifySuccess).toHaveBeenCalledWith('Your account is deleted'));
});

describe('without a response', () => {
  const signedOutMessage = expect.stringMatching(/signed out, but we couldn't confirm/);

  async function loseDeletionResponse() {
    const view = renderScreen(DeleteAccountScreen, { handlers: { 'DELETE /me': networkFailure } });
    await confirmDeletion();
    await screen.findByText(/We couldn't confirm that your account was deleted/);
    return view;
  }

  it('reports the unknown outcome when the socket has already signed the app out', async () => {
    const { api, store } = renderScreen(DeleteAccountScreen);
    api.setHandlers({
      'DELETE /me': () => {
        store.dispatch(signedOut());
        return networkFailure;
      },
    });

    await confirmDeletion();

    await waitFor(() => expect(notifyError).toHaveBeenCalledWith(signedOutMessage));
  });

  it('reports the unknown outcome when the socket signs the app out later', async () => {
    const { store, unmount } = await loseDeletionResponse();

    await act(async () => store.dispatch(signedOut()));
    unmount();

    expect(notifyError).toHaveBeenCalledWith(signedOutMessage);
  });

  it('reports the unknown outcome once when the retry gets a 401', async () => {
    const { api } = await loseDeletionResponse();
    api.setHandlers({ 'DELETE /me': buildProblem(401, 'unauthenticated') });

    await pressControl('Yes, delete it');

    await waitFor(() => expect(jest.mocked(notifyError).mock.calls).toEqual([[signedOutMessage]]));
  });

  it('shows no toast when the user leaves the screen signed in', async () => {
    const { unmount } = await loseDeletionResponse();

    unmount();

    expect(notifyError).not.toHaveBeenCalled();
  });
});

it('sends nothing when the user keeps the account', async () => {
  const { api } = renderScreen(DeleteAccountScreen);

  await pressControl('Delete my account');
  await pressControl('Keep my account');

  expect(api.getRequests('DELETE /me')).toEqual([]);
});

it('stays signed in and shows a failure', async () => {
  const { store } = renderScreen(DeleteAccountScreen, {
    handlers: { 'DELETE /me': buildProblem(503, 'unavailable') },
  });

  await confirmDeletion();

  expect(await screen.findByText(/Highbeam is unavailable/)).toBeOnTheScreen();
  expect(store.getState().session.token).toBe('test-token');
});

it('disables deletion offline', async () => {
  renderScreen(DeleteAccountScreen, { isOffline: true });

  expect(await screen.findByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
