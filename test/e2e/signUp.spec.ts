import type { Page } from '@playwright/test';
import { randomInt } from 'node:crypto';

import {
  chooseCity,
  choosePhoto,
  enterBusiness,
  enterDriverDetails,
  enterLicenceDetails,
  finishOnboarding,
  getButton,
  requestCode,
} from './signUpSteps';
import { expect, generateEmail, readSignInCode, runSql, signUp, test } from './support';

async function enterSentCode(page: Page, recipient: string) {
  await expect(page.getByLabel('Six-digit code')).toBeAttached();
  const code = await readSignInCode(recipient);
  await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
}

test('acceptance 1: a new driver signs up and sees an empty Feed', async ({ openApp }) => {
  const email = generateEmail();
  // The other tests run with reduced motion, so this one covers the sheets' animations.
  const page = await openApp({
    beforeLoad: (newPage) => newPage.emulateMedia({ reducedMotion: 'no-preference' }),
  });

  await page.getByRole('radio', { name: 'A driver' }).click();
  await requestCode(page, ` ${email.toUpperCase()} `);
  await enterSentCode(page, email);
  await choosePhoto(page, 'Add profile photo');
  await enterDriverDetails(page, 'Amara Okafor');
  await chooseCity(page, 'leeds', /^Leeds/);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Licence classes').click();
  await page.getByRole('checkbox', { name: /^C\+E/ }).click();
  await getButton(page, 'Done').click();
  await enterLicenceDetails(page);
  await choosePhoto(page, 'Add licence photo');
  await finishOnboarding(page);

  await expect(page.getByText('Join a group to see posts')).toBeVisible();
  const storedProfile = runSql(
    `SELECT verification, licence_classes, licence_photo_id IS NOT NULL, years_experience
     FROM driver_profiles JOIN users ON users.id = user_id WHERE email = :'email'`,
    { email },
  );
  expect(storedProfile).toBe('pending|{GB:CE}|t|12');
});

test('an employer signs up with a national phone number', async ({ openApp }) => {
  const subscriberNumber = `900${randomInt(200, 1000)}`;
  const page = await openApp();

  await page.getByRole('radio', { name: 'An employer' }).click();
  await requestCode(page, `07700 ${subscriberNumber}`);
  await enterSentCode(page, `+447700${subscriberNumber}`);
  await enterBusiness(page);
  await getButton(page, 'Continue').click();
  await chooseCity(page, 'leeds', /^Leeds/);
  await finishOnboarding(page);

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText('Employer · Leeds')).toBeVisible();
});

test('a driver outside the licence catalogue types the classes', async ({ openApp }) => {
  const account = await signUp('driver');
  const page = await openApp({ account, contextOptions: { locale: 'pt-BR' } });

  await enterDriverDetails(page, 'João Silva');
  await chooseCity(page, 'sao paulo', /^São Paulo/);
  await getButton(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Licence classes' }).fill('D, E');
  await enterLicenceDetails(page);
  await finishOnboarding(page);

  await expect(page.getByText('Join a group to see posts')).toBeVisible();
});

test('onboarding resumes after a restart', async ({ openApp }) => {
  const page = await openApp({ account: await signUp('driver') });
  await enterDriverDetails(page, 'Amara Okafor');
  await chooseCity(page, 'leeds', /^Leeds/);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(getButton(page, 'City: Leeds, England')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByLabel('Your name')).toHaveValue('Amara Okafor');
});

test('a wrong code is refused', async ({ openApp }) => {
  const email = generateEmail();
  const page = await openApp();
  await requestCode(page, email);
  await expect(page.getByLabel('Six-digit code')).toBeAttached();
  const wrongCode = (await readSignInCode(email)) === '111111' ? '222222' : '111111';

  await page.getByLabel('Six-digit code').fill(wrongCode);

  await expect(page.getByText('Wrong or expired code')).toBeVisible();
});
