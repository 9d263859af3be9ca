import type { Page } from '@playwright/test';

import { openConsole } from '@/test/e2e/consoleSteps';
import { denyCamera, goLive, sendChatMessage } from '@/test/e2e/streamSteps';
import { installMediaProbe } from '@/test/e2e/support/mediaProbe';

import {
  createDriver,
  createEmployer,
  expect,
  getStack,
  scene,
  SEEDED_DRIVER_EMAIL,
  signInAs,
} from './support';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

scene('a stream from start to end', async ({ openApp, capture }) => {
  scene.slow();
  const host = await openApp({
    account: await createDriver({ displayName: 'Tomasz Kowal' }),
    path: '/go-live',
    // A small picture leaves the CPU to the transcoder.
    beforeLoad: (page) => installMediaProbe(page, { width: 180, height: 320 }),
  });
  await pressButton(host, 'Go live');
  await expect(host.getByText('Give your stream a title.')).toBeVisible();
  await capture(host, 'setup-error');
  const streamId = await goLive(host, 'M62 at dawn', 'Public');

  const viewer = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/feed' });
  await expect(viewer.getByRole('button', { name: /^Watch M62/ })).toBeVisible();
  await capture(viewer, 'feed');
  await pressButton(viewer, /^Watch M62/);
  await sendChatMessage(viewer, 'Any snow up top?');
  await sendChatMessage(host, 'Clear at J22 ten minutes ago, but it is starting again now');
  await sendChatMessage(viewer, 'What a sky');
  await expect(viewer.getByText('Loading the stream…')).toBeHidden();
  await capture(viewer, 'viewer');
  await pressButton(host, 'Mute');
  await capture(host, 'host');
  await pressButton(host, /What a sky$/);
  await pressButton(host, 'Remove from chat');
  await capture(host, 'remove-from-chat');
  await pressButton(host, 'Remove');
  await expect(viewer.getByText('The host removed you')).toBeVisible();
  await capture(viewer, 'viewer-removed');
  await pressButton(viewer, 'Close');

  const employer = await openApp({ account: await createEmployer(), path: '/streams' });
  await expect(employer.getByText('M62 at dawn')).toBeVisible();
  await capture(employer, 'employer-list');
  await employer.goto(`${getStack().apiUrl}/s/${streamId}`);
  await capture(employer, 'web-page');
  await employer.close();

  const admin = await openConsole(openApp);
  await admin.goto('/admin/streams');
  await admin.getByRole('link', { name: 'M62 at dawn' }).click();
  await capture(admin, 'console');
  await pressButton(admin, 'End stream');
  await expect(host.getByText('A moderator ended your stream')).toBeVisible();
  await capture(host, 'summary');
  await viewer.goto(`/s/${streamId}`);
  await expect(viewer.getByText('This stream has ended')).toBeVisible();
  await capture(viewer, 'ended');
});

scene('stream states', async ({ openApp, capture }) => {
  const account = await createDriver();
  const page = await openApp({ account, path: '/go-live', beforeLoad: denyCamera });
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture(page, 'camera-denied');
  await page.goto(`/s/${account.user.id}`);
  await expect(page.getByText("This stream isn't available")).toBeVisible();
  await capture(page, 'not-found');
});
