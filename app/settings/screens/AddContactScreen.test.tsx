import { screen, waitFor } from '@testing-library/react-native';

import { catalogueHandlers } from '@/test/builders/catalogue';
import { buildProblem } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

import { AddContactScreen } from './AddContactScreen';

function renderAddContact(type, response) {
  return renderScreen(AddContactScreen, {
    params: { type },
    handlers: { ...catalogueHandlers, 'POST /me/contacts/code': response },
  });
}

it.each([
  ['phone', 'Mobile number', ' 07700 900123', { phone: '07700 900123', country: 'GB' }],
  ['email', 'Email address', 'Amara@Example.com ', { email: 'amara@example.com' }],
])('sends a code to a new %s', async (type, label, text, expectedDestination) => {
  const { api, navigation } = renderAddContact(type, { retryAfterSeconds: 30 });

  await enterText(label, text);
  await pressControl('Send me a code');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('VerifyContact'));
  expect(api.getRequests('POST /me/contacts/code')[0].body).toEqual(expectedDestination);
});

it('keeps a refused number and says why', async () => {
  const errors = [{ field: 'phone', code: 'invalid_phone' }];
  renderAddContact('phone', buildProblem(422, 'validation_failed', errors));

  await enterText('Mobile number', '9001');
  await pressControl('Send me a code');

  expect(await screen.findByText(/Enter the whole mobile number/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('9001')).toBeOnTheScreen();
});
