import { screen, waitFor } from '@testing-library/react-native';

import { VerifyCodeScreen } from '@/app/auth/screens/VerifyCodeScreen';
import { buildDriver } from '@/test/builders/user';
import { buildProblem, networkFailure } from '@/test/mockApi';
import { renderScreen } from '@/test/renderScreen';
import { enterText, pressControl } from '@/test/userActions';

const CODE_LABEL = 'Six-digit code';
const destination = { email: 'name@example.com' };
const session = { token: 'new-token', user: buildDriver() };

function renderVerifyCode({ response = session, role = 'driver', retryAfterSeconds = 30 } = {}) {
  return renderScreen(VerifyCodeScreen, {
    user: null,
    params: { destination, role, retryAfterSeconds },
    handlers: { 'POST /auth/verify': response, 'POST /auth/code': { retryAfterSeconds: 30 } },
  });
}

it.each(['042917', '042 917', '٠٤٢٩١٧'])('signs in as soon as %s is entered', async (text) => {
  const { api, store } = renderVerifyCode();

  await enterText(CODE_LABEL, text);

  await waitFor(() => expect(store.getState().session.token).toBe('new-token'));
  const [{ body }] = api.getRequests('POST /auth/verify');
  expect(body).toMatchObject({ ...destination, code: '042917' });
});

it('sends the chosen role with the code', async () => {
  const { api } = renderVerifyCode({ role: 'employer' });

  await enterText(CODE_LABEL, '042917');

  await waitFor(() => expect(api.getRequests('POST /auth/verify')[0].body.role).toBe('employer'));
});

it('shows "Wrong or expired code" when the server refuses it', async () => {
  renderVerifyCode({ response: buildProblem(422, 'invalid_code') });

  await enterText(CODE_LABEL, '111111');

  expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
});

it('replaces a refused code with one that is pasted after it', async () => {
  const { store, api } = renderVerifyCode({ response: buildProblem(422, 'invalid_code') });
  await enterText(CODE_LABEL, '111111');
  await screen.findByText('Wrong or expired code');
  api.setHandlers({ 'POST /auth/verify': session });

  await enterText(CODE_LABEL, '111111042 917');

  await waitFor(() => expect(store.getState().session.token).toBe('new-token'));
  expect(api.getRequests('POST /auth/verify')[1].body.code).toBe('042917');
});

it('keeps the code and offers Retry when the server is unreachable', async () => {
  renderVerifyCode({ response: networkFailure });

  await enterText(CODE_LABEL, '042917');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('042917');
});

describe('after a lost response', () => {
  async function loseResponse() {
    const { api } = renderVerifyCode({ response: networkFailure });
    await enterText(CODE_LABEL, '042917');
    await screen.findByRole('button', { name: 'Retry' });
    api.setHandlers({ 'POST /auth/verify': buildProblem(422, 'invalid_code') });
  }

  it('says that the same code may have been used', async () => {
    await loseResponse();

    await pressControl('Retry');

    expect(await screen.findByText(/may have been used.*Get a new code/)).toBeOnTheScreen();
  });

  it('says that another code is wrong', async () => {
    await loseResponse();

    await enterText(CODE_LABEL, '111111');

    expect(await screen.findByText('Wrong or expired code')).toBeOnTheScreen();
  });
});

it('says that the account has the other role before it signs in', async () => {
  const { store } = renderVerifyCode({ role: 'employer' });

  await enterText(CODE_LABEL, '042917');
  expect(await screen.findByText('You already have a driver account')).toBeOnTheScreen();
  await pressControl('Continue as a driver');

  expect(store.getState().session.token).toBe('new-token');
});

it('starts the countdown again after it resends the code', async () => {
  renderVerifyCode({ retryAfterSeconds: 0 });

  await pressControl('Send a new code');

  expect(await screen.findByText(/You can get a new code in \d+ s/)).toBeOnTheScreen();
});
