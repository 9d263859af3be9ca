import { screen, waitFor } from '@testing-library/react-native';

import { signedOut } from '@/store/sessionSlice';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { pressControl } from '@/test/userActions';
import { notifySuccess } from '@/utils/toast';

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
