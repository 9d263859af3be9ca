import type { DataExport } from '@/api/generated';

import { getButton } from './signUpSteps';
import {
  createDriver,
  createEmployer,
  expect,
  getStack,
  readSignInCode,
  signInAs,
  test,
} from './support';

test('a driver adds a number, signs out a device, exports and deletes the account', async ({
  openApp,
}) => {
  const driver = await createDriver();
  const otherDevice = await signInAs(driver.user.email ?? '');
  const page = await openApp({ account: driver, path: '/more' });
  await getButton(page, 'Settings').click();

  await test.step('a second contact', async () => {
    await getButton(page, /Add a mobile number/).click();
    await page.getByLabel('Mobile number', { exact: true }).fill('07700 900731');
    await getButton(page, 'Send me a code').click();
    await expect(page.getByText('Check your messages')).toBeVisible();
    await page.getByLabel('Six-digit code').fill(await readSignInCode('+447700900731'));
    await expect(page.getByText('+447700900731')).toBeVisible();
  });

  await test.step('remote sign-out', async () => {
    await getButton(page, 'Signed-in devices').click();
    await getButton(page, /^Sign out ./).click();
    await getButton(page, 'Yes, sign out').click();
    await expect(page.getByText('No other devices')).toBeVisible();
    await expect(otherDevice.api.get('/me')).rejects.toThrow(/401/);
    await getButton(page, 'Back').click();
  });

  await test.step('the export', async () => {
    const readSharedFile = () => page.evaluate(() => localStorage.getItem('preview.sharedContent'));
    await getButton(page, /Download my data/).click();
    await expect.poll(readSharedFile).not.toBeNull();
    const dataExport: DataExport = JSON.parse(JSON.parse((await readSharedFile()) ?? '').content);
    expect(dataExport.sections[0]).toMatchObject({ rows: [{ display_name: 'Daniel Reid' }] });
    await getButton(page, 'Back').click();
    await expect.poll(readSharedFile).toBeNull();
  });

  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Yes, delete it').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(getButton(page, 'Send me a code')).toBeVisible();
});

test('deleting an account on the web signs its phone out', async ({ openApp }) => {
  const employer = await createEmployer();
  const email = employer.user.email ?? '';
  const phone = await openApp({ account: employer, path: '/more' });
  const page = await openApp({ path: '/privacy', contextOptions: { baseURL: getStack().apiUrl } });

  await page.getByRole('link', { name: 'delete your account on the web' }).click();
  await page.getByLabel('Email or mobile number').fill(email);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await getButton(page, 'Continue').click();
  await getButton(page, 'Delete my account').click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(getButton(phone, 'Send me a code')).toBeVisible();
});
