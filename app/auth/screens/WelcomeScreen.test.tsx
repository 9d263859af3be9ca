import { screen, waitFor } from '@testing-library/react-native';

import { WelcomeScreen } from '@/app/auth/screens/WelcomeScreen';
import { catalogueHandlers } from '@/test/builders/catalogue';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const CONTACT_LABEL = 'Email or mobile number';

function renderWelcome(handlers = {}) {
  return renderScreen(WelcomeScreen, {
    user: null,
    handlers: {
      ...catalogueHandlers,
      'GET /auth/options': { isPhoneEnabled: true },
      'POST /auth/code': { retryAfterSeconds: 30 },
      ...handlers,
    },
  });
}

async function requestCode(contact) {
  await enterText(CONTACT_LABEL, contact);
  await pressControl('Send me a code');
}

it.each([
  [' Name@Example.COM ', { email: 'name@example.com' }],
  ['07700 900123', { phone: '07700 900123', country: 'GB' }],
  ['\u202a+44 (0)7700 900123\u202c', { phone: '+44 (0)7700 900123', country: 'GB' }],
  ['٠٧٧٠٠ ٩٠٠١٢٣', { phone: '07700 900123', country: 'GB' }],
])('requests a code for %j', async (contact, expectedDestination) => {
  const { api, navigation } = renderWelcome();

  await pressControl('An employer', 'radio');
  await requestCode(contact);

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('VerifyCode'));
  const [{ body }] = api.getRequests('POST /auth/code');
  expect(body).toEqual({ ...expectedDestination, role: 'employer' });
});

it("shows the phone's country for a national number", async () => {
  renderWelcome();

  await enterText(CONTACT_LABEL, '07700');

  expect(await screen.findByText('United Kingdom (+44)')).toBeOnTheScreen();
});

it('asks for an email address only when the server has no SMS gateway', async () => {
  renderWelcome({ 'GET /auth/options': { isPhoneEnabled: false } });

  await enterText('Email address', '07700 900123');
  await pressControl('Send me a code');

  expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
});

it('explains a number without its area code', async () => {
  const problem = buildProblem(422, 'validation_failed', [
    { field: 'phone', code: 'invalid_phone' },
  ]);
  renderWelcome({ 'POST /auth/code': problem });

  await requestCode('900123');

  expect(await screen.findByText(/with its area code/)).toBeOnTheScreen();
});

it('keeps the form and offers Retry when the server is unreachable', async () => {
  renderWelcome({ 'POST /auth/code': networkFailure });

  await requestCode('name@example.com');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText(CONTACT_LABEL)).toHaveDisplayValue('name@example.com');
});

it('continues to code entry when a code was sent moments ago', async () => {
  const { navigation } = renderWelcome({
    'POST /auth/code': buildProblem(429, 'code_requested_too_soon'),
  });

  await requestCode('name@example.com');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('VerifyCode'));
});
