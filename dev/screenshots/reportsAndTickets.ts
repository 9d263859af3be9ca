import { requestCode } from '@/test/e2e/signUpSteps';

import {
  createDriver,
  expect,
  failRequests,
  readSignInCode,
  runSql,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
} from './support';

scene('tickets and a reply', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/support' });
  await expect(page.getByText('Support replied')).toBeVisible();
  await capture(page, 'tickets');

  await page.getByText('Support replied').click();
  await expect(page.getByText('Highbeam support', { exact: true })).toBeVisible();
  await capture(page, 'ticket');

  await page.getByRole('button', { name: 'Reply', exact: true }).click();
  await expect(page.getByLabel('Your reply')).toBeVisible();
  await capture(page, 'ticket-reply');
});

scene('a first ticket', async ({ openApp, capture }) => {
  const page = await openApp({ account: await createDriver(), path: '/support' });
  await expect(page.getByText('How can we help?')).toBeVisible();
  await capture(page, 'tickets-empty');

  await page.getByRole('button', { name: 'Contact support' }).click();
  await page.getByRole('radio', { name: 'Bug' }).click();
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('Write your message.')).toBeVisible();
  await capture(page, 'new-ticket-invalid');

  await setOffline(page, true);
  await expect(page.getByText("You're offline").last()).toBeVisible();
  await capture(page, 'new-ticket-offline');
});

for (const [state, intercept] of Object.entries({ loading: stallRequests, error: failRequests })) {
  scene(`tickets in the ${state} state`, async ({ openApp, capture }) => {
    const page = await openApp({
      account: await signInAs(SEEDED_DRIVER_EMAIL),
      path: '/support',
      beforeLoad: (page) => intercept(page, '/support/tickets'),
    });
    await expect(
      page.getByRole('button', { name: state === 'error' ? 'Retry' : 'Contact support' }),
    ).toBeVisible();
    await capture(page, `tickets-${state}`);
  });
}

scene('a report of a page', async ({ openApp, capture }) => {
  const account = await createDriver();
  const { items } = await account.api.get<{ items: { id: string }[] }>('/business-pages');
  const page = await openApp({ account, path: `/b/${items[0]?.id}` });
  await page.getByRole('button', { name: 'Page options' }).first().click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio', { name: /Scam/ }).click();
  await capture(page, 'report');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await capture(page, 'report-sent');
});

scene('a report from More', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/report' });
  await expect(page.getByText("What's wrong?")).toBeVisible();
  await capture(page, 'general-report');

  await page.getByRole('radio', { name: /Spam/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await page.getByText('Add screenshot').scrollIntoViewIfNeeded();
  await capture(page, 'general-report-invalid');
});

scene('a suspended account', async ({ openApp, capture }) => {
  const email = (await createDriver()).user.email ?? '';
  runSql(
    "UPDATE users SET suspended_at = now(), suspension_reason = :'reason' WHERE email = :'email'",
    {
      email,
      reason: 'You asked other drivers for money in several groups.',
    },
  );
  const page = await openApp();
  await requestCode(page, email);
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await capture(page, 'suspended');
});
