import { readFileSync } from 'node:fs';

import {
  chooseCity,
  choosePhoto,
  enterBusiness,
  enterDriverDetails,
  enterLicenceDetails,
  getButton,
  requestCode,
} from '@/test/e2e/signUpSteps';

import {
  abortRequests,
  expect,
  failRequests,
  generateEmail,
  readSignInCode,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signUp,
  stallRequests,
} from './support';

scene('welcome', async ({ openApp, capture }) => {
  const page = await openApp();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await capture(page, 'welcome');

  await requestCode(page, '9001');
  await expect(page.getByText(/area code/)).toBeVisible();
  await capture(page, 'welcome-invalid-phone');

  await getButton(page, /^Country/).click();
  await capture(page, 'country-picker');
  await page.getByRole('radio').last().click();

  await abortRequests(page, '/auth/code');
  await requestCode(page, 'amara@example.com');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'welcome-unreachable');

  await setOffline(page);
  await capture(page, 'welcome-offline');
});

scene('code entry', async ({ openApp, capture }) => {
  const page = await openApp();
  await requestCode(page, generateEmail());
  await page.getByLabel('Six-digit code').fill('042');
  await capture(page, 'code');

  await page.getByLabel('Six-digit code').fill('042917');
  await expect(page.getByText('Wrong or expired code')).toBeVisible();
  await capture(page, 'code-refused');

  await stallRequests(page, '/auth/verify');
  await page.getByLabel('Six-digit code').fill('318204');
  await capture(page, 'code-submitting');
});

scene('existing account with the other role', async ({ openApp, capture }) => {
  const page = await openApp();
  await page.getByRole('radio', { name: 'An employer' }).click();
  await requestCode(page, SEEDED_DRIVER_EMAIL);
  await expect(page.getByLabel('Six-digit code')).toBeAttached();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(SEEDED_DRIVER_EMAIL));
  await expect(page.getByText('You already have a driver account')).toBeVisible();
  await capture(page, 'other-role');
});

scene('driver onboarding', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signUp('driver') });
  await expect(page.getByLabel('Your name')).toBeVisible();
  await capture(page, 'driver-name');

  await page.getByLabel('Years of experience').fill('2014');
  await getButton(page, 'Continue').click();
  await expect(page.getByText(/^Enter a whole number/)).toBeVisible();
  await capture(page, 'driver-name-errors');

  await enterDriverDetails(page, 'Amara Okafor');
  await getButton(page, 'City').click();
  await expect(getButton(page, /^London/).first()).toBeVisible();
  await capture(page, 'city-picker');

  await getButton(page, /^Use my location/).click();
  await expect(page.getByText('Highbeam only learns your city')).toBeHidden();
  await getButton(page, /^Leeds/)
    .first()
    .click();
  await capture(page, 'driver-city');

  await getButton(page, 'Continue').click();
  await getButton(page, 'Finish').click();
  await capture(page, 'driver-licence-errors');

  await getButton(page, 'Licence classes').click();
  await page.getByRole('checkbox', { name: /^C\+E/ }).click();
  await capture(page, 'licence-classes');

  await getButton(page, 'Done').click();
  await enterLicenceDetails(page);
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await stallRequests(page, '/media');
  await choosePhoto(page, 'Add licence photo');
  await capture(page, 'driver-licence-uploading');
});

scene('licence from another country', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signUp('driver') });
  await enterDriverDetails(page, 'Piotr Zieliński');
  await chooseCity(page, 'leeds', /^Leeds/);
  await getButton(page, 'Continue').click();
  await getButton(page, /^Issued in/).click();
  await page.getByRole('searchbox').fill('poland');
  await page.getByRole('radio', { name: 'Poland' }).click();
  await getButton(page, 'Licence classes').click();
  await page.getByRole('checkbox', { name: /^C\+E/ }).click();
  await getButton(page, 'Done').click();
  await capture(page, 'driver-licence-foreign');

  await getButton(page, 'Add licence photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await fileChooser;
  await capture(page, 'photo-preparing');
});

scene('photo failures', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signUp('driver') });
  await failRequests(page, '/media', 503, 'unavailable');
  await choosePhoto(page, 'Add profile photo');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture(page, 'upload-failed');

  await page.evaluate(() => localStorage.setItem('preview.permission.photoLibrary', 'denied'));
  await getButton(page, 'Change profile photo').click();
  await getButton(page, 'Choose from library').click();
  await capture(page, 'library-denied');
});

scene('photo of an interrupted pick', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signUp('driver') });
  const imageUri = `data:image/png;base64,${readFileSync('assets/icon.png', 'base64')}`;
  await page.evaluate((uri) => localStorage.setItem('preview.recoverableImage', uri), imageUri);
  await getButton(page, 'Add profile photo').click();
  await capture(page, 'photo-recoverable');

  await getButton(page, /^Use your last photo/).click();
  await expect(getButton(page, 'Change profile photo')).toBeVisible();
});

scene('employer onboarding', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signUp('employer') });
  await enterBusiness(page);
  await capture(page, 'employer-business');

  await getButton(page, 'Continue').click();
  await chooseCity(page, 'leeds', /^Leeds/);
  await capture(page, 'employer-city');

  await getButton(page, 'Sign out').click();
  await capture(page, 'onboarding-sign-out');
});
