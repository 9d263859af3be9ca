import { buildDeviceSession } from '@/test/builders/account';
import { choosePhoto, getButton } from '@/test/e2e/signUpSteps';

import {
  createDriver,
  createEmployer,
  expect,
  failRequests,
  getStack,
  readSignInCode,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
  stubRequests,
} from './support';

const sessions = [
  buildDeviceSession({ id: '1', deviceName: 'iPhone 15', isCurrent: true }),
  buildDeviceSession({ id: '2' }),
  buildDeviceSession({
    id: '3',
    deviceName: 'Samsung Galaxy Tab Active4 Pro 5G Enterprise Edition',
  }),
];

scene('the states of the device list', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/settings/devices' });
  await expect(page.getByText('No other devices')).toBeVisible();
  await capture(page, 'devices-empty');

  await stubRequests(page, '/me/sessions', { items: sessions });
  await page.goto('/settings/devices');
  await expect(page.getByText('Pixel 8')).toBeVisible();
  await capture(page, 'devices');

  await getButton(page, 'Sign out Pixel 8').click();
  await expect(getButton(page, 'Yes, sign out')).toBeVisible();
  await capture(page, 'devices-sign-out');

  await getButton(page, 'Cancel').click();
  await setOffline(page);
  await expect(getButton(page, 'Sign out Pixel 8')).toBeDisabled();
  await capture(page, 'devices-offline');
});

for (const [state, intercept, role, name] of [
  ['loading', stallRequests, 'progressbar', 'Loading'],
  ['error', failRequests, 'button', 'Retry'],
] as const) {
  scene(`the device list in the ${state} state`, async ({ openApp, capture }) => {
    const page = await openApp({
      account: await signInAs(SEEDED_DRIVER_EMAIL),
      path: '/settings/devices',
      beforeLoad: (newPage) => intercept(newPage, '/me/sessions'),
    });
    await expect(page.getByRole(role, { name })).toBeVisible();
    await capture(page, `devices-${state}`);
  });
}

scene("editing an employer's details", async ({ openApp, capture }) => {
  const page = await openApp({ account: await createEmployer(), path: '/more' });
  await page.getByText(/^Employer · /).click();
  await expect(page.getByLabel('Your name')).toBeVisible();
  await capture(page, 'details');

  await page.getByLabel('Your name').fill('');
  await getButton(page, 'Save details').click();
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await capture(page, 'details-errors');

  await page.getByLabel('Your name').fill('Ruth Calder-Hughes');
  await choosePhoto(page, 'Add profile photo');
  await expect(getButton(page, 'Change profile photo')).toBeVisible();
  await getButton(page, 'Save details').click();
  await expect(page.getByText('Ruth Calder-Hughes')).toBeVisible();
  await expect(page.getByText('Details saved')).toBeHidden({ timeout: 10_000 });
  await capture(page, 'details-saved');

  await getButton(page, 'Settings').click();
  await expect(getButton(page, /^Your details/)).toBeVisible();
  await capture(page, 'details-settings-row');

  await setOffline(page);
  await getButton(page, /^Your details/).click();
  await expect(page.getByRole('heading', { name: 'Your details' })).toBeVisible();
  await capture(page, 'details-offline');
});

scene('adding a mobile number', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/settings' });
  await getButton(page, /Add a mobile number/).click();
  await page.getByLabel('Mobile number', { exact: true }).fill('07700 900732');
  await capture(page, 'add-number');

  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Check your messages')).toBeVisible();
  await capture(page, 'add-number-code');
});

scene('deleting an account in the app', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/more' });
  await getButton(page, 'Delete account').click();
  await expect(page.getByText('Straight away')).toBeVisible();
  await capture(page, 'delete');

  await getButton(page, 'Delete my account').click();
  await expect(getButton(page, 'Yes, delete it')).toBeVisible();
  await capture(page, 'delete-confirmation');
});

scene('deleting an account on the web', async ({ openApp, capture }) => {
  const email = (await createDriver()).user.email ?? '';
  const contextOptions = { baseURL: getStack().apiUrl };
  const page = await openApp({ path: '/delete-account', contextOptions });
  await capture(page, 'web-contact');

  await page.getByLabel('Email or mobile number').fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByLabel('Six-digit code').fill('0');
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Wrong or expired code')).toBeVisible();
  await capture(page, 'web-code');

  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await getButton(page, 'Continue').click();
  await expect(page.getByText('Delete this account?')).toBeVisible();
  await capture(page, 'web-confirmation');

  await getButton(page, 'Delete my account').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await capture(page, 'web-done');
});
