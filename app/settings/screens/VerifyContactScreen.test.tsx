import { screen, waitFor } from '@testing-library/react-native';

import { buildDriver } from '@/test/builders/user';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText } from '@/test/userActions';

import { VerifyContactScreen } from './VerifyContactScreen';

const phone = '+447700900123';

function renderVerifyContact(response) {
  return renderScreen(VerifyContactScreen, {
    params: { destination: { phone }, retryAfterSeconds: 0 },
    handlers: { 'POST /me/contacts': response },
  });
}

it('stores the number and returns to Settings', async () => {
  const { navigation, store } = renderVerifyContact(buildDriver({ phone }));

  await enterText('Six-digit code', '042917');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Settings'));
  expect(store.getState().session.user.phone).toBe(phone);
});

it.each([
  [422, 'invalid_code', 'Wrong or expired code'],
  [409, 'contact_in_use', /Another account signs in with these details/],
])('explains %s %s', async (status, code, expectedText) => {
  renderVerifyContact(buildProblem(status, code));

  await enterText('Six-digit code', '042917');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
