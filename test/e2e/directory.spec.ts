import { createDriver, createEmployer, expect, getStack, test } from './support';

test('an employer adds a page with news, and a driver finds and follows it', async ({
  openApp,
}) => {
  const employer = await openApp({ account: await createEmployer(), path: '/pages' });
  await employer.getByRole('button', { name: 'Add a page' }).click();
  await employer.getByLabel('Business name').fill('Wharfedale Kühltransport');
  await employer.getByRole('button', { name: /Type of business/ }).click();
  await employer.getByRole('radio', { name: 'Fleet' }).click();
  await employer.getByLabel('Website (optional)').fill('javascript:alert(1)');
  await employer.getByRole('button', { name: 'Create page' }).click();
  await expect(employer.getByText('Enter a web address, such as www.example.com.')).toBeVisible();
  await employer.getByLabel('Website (optional)').fill('www.example.com');
  await employer.getByRole('button', { name: 'Create page' }).click();

  await employer.getByRole('button', { name: 'Post news', exact: true }).click();
  await employer.getByLabel('Your news').fill('Open day on Saturday');
  const fileChooser = employer.waitForEvent('filechooser');
  await employer.getByRole('button', { name: /Add photo/ }).click();
  await employer.getByRole('button', { name: /Choose/ }).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await employer.getByRole('button', { name: 'Post', exact: true }).click();
  await employer.getByRole('button', { name: 'Post options' }).click();
  await employer.getByRole('button', { name: 'Edit post' }).click();
  await employer.getByLabel('Your news').fill('Open day on Sunday');
  await employer.getByRole('button', { name: 'Save post' }).click();
  await expect(employer.getByText(/Edited/)).toBeVisible();

  const driver = await openApp({ account: await createDriver(), path: '/directory' });
  await driver.getByLabel('Business name or city').fill('warfedale kuhl');
  await expect(driver.getByRole('button', { name: /Pennine Freight/ })).toBeHidden();
  await driver.getByRole('button', { name: /Wharfedale Kühltransport/ }).click();
  await expect(driver.getByRole('img', { name: 'Photo in this post' })).toBeVisible();
  await driver.getByRole('button', { name: 'Follow', exact: true }).click();
  await driver.getByRole('button', { name: 'Back' }).click();
  await driver.getByRole('tab', { name: 'Feed' }).click();
  await expect(driver.getByText('Open day on Sunday')).toBeVisible();

  await employer.getByRole('button', { name: 'Post options' }).click();
  await employer.getByRole('button', { name: 'Delete post' }).click();
  await employer.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(employer.getByText(/No news yet/)).toBeVisible();
});

test("a business's link opens a web page", async ({ page }) => {
  const employer = await createEmployer({ companyName: 'Nidd <b>Haulage</b>' });
  const { items } = await employer.api.get<{ items: { id: string }[] }>('/me/pages');

  await page.goto(`${getStack().apiUrl}/b/${items[0].id}`);

  await expect(page.getByRole('heading', { name: 'Nidd <b>Haulage</b>' })).toBeVisible();
});
