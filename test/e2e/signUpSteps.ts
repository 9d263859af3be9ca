import type { Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function requestCode(page: Page, contact: string) {
  await page.getByLabel('Email or mobile number').fill(contact);
  await getButton(page, 'Send me a code').click();
}

export async function enterDriverDetails(page: Page, name: string) {
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Years of experience').fill('12');
  await getButton(page, 'Continue').click();
}

export async function chooseCity(page: Page, query: string, resultName: RegExp) {
  await getButton(page, 'City').click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('dialog').getByRole('button', { name: resultName }).first().click();
}

/** Picks the app icon as the photo of the image field whose button is `buttonName`. */
export async function choosePhoto(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles('assets/icon.png');
}

export async function enterLicenceDetails(page: Page) {
  await page.getByLabel('Licence number').fill('OKAFO855142A99KT');
  await getButton(page, 'Expiry date').click();
  await page.getByLabel('Date', { exact: true }).fill(`${new Date().getFullYear() + 3}-06-30`);
  await page.getByRole('dialog', { name: 'Expiry date' }).getByText('Done').click();
}

export async function enterBusiness(page: Page) {
  await page.getByLabel('Your name').fill('Ruth Calder');
  await page.getByLabel('Company name').fill('Calder Haulage');
  await getButton(page, 'Type of business').click();
  await page.getByRole('radio', { name: 'Logistics' }).click();
}

export async function finishOnboarding(page: Page) {
  await page.getByRole('checkbox', { name: /I accept/ }).click();
  await getButton(page, 'Finish').click();
}
