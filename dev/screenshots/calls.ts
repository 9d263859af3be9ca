import type { Page } from '@playwright/test';

import { buildDriverNames, createCallRoom, fillCallRoom, turnCameraOn } from '@/test/e2e/callSteps';

import {
  createDriver,
  expect,
  failRequests,
  LEEDS_CITY_ID,
  scene,
  SEEDED_DRIVER_EMAIL,
  setOffline,
  signInAs,
  stallRequests,
} from './support';

const HAMBURG_CITY_ID = 2911298;
const DALLAS_CITY_ID = 4684888;
const LONG_NAME = 'Maximiliana-Wilhelmina Featherstonehaugh-Cholmondeley';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();

const denyPermission = (name: string) => (page: Page) =>
  page.addInitScript((key) => localStorage.setItem(key, 'denied'), `preview.permission.${name}`);

scene('call list and room', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/feed' });
  await expect(page.getByText('drivers talking now')).toBeVisible();
  await capture(page, 'feed-banner');
  await page.goto('/calls');
  await expect(page.getByText('New pass questions')).toBeVisible();
  await capture(page, 'list');

  const room = await (
    await signInAs(SEEDED_DRIVER_EMAIL)
  ).api.get<{ id: string }>(`/traffic-rooms/${LEEDS_CITY_ID}`);
  await fillCallRoom(page, room.id, ['Callum Hart', 'Nia Brooks', 'Owen Pike', LONG_NAME]);
  await pressButton(page, 'Join Leeds traffic room');
  await expect(page.getByRole('button', { name: '4 more listening' })).toBeVisible();
  await expect(page.getByText('Connecting…')).toBeHidden();
  await capture(page, 'room');
  await pressButton(page, 'Traffic');
  await capture(page, 'traffic');
  await pressButton(page, 'Send closure alert');
  await expect(page.getByText('Alert sent')).toBeVisible();
  await expect(page.getByText('Alert sent')).toBeHidden();
  await pressButton(page, 'Speaker');
  await capture(page, 'audio-route');
  await page.getByRole('radio', { name: /^Loudspeaker/ }).click();
  await pressButton(page, 'Participants');
  await capture(page, 'participants');
  await pressButton(page, 'Options for Tomasz Kowal');
  await capture(page, 'participant-menu');
  await pressButton(page, 'Pin to the top');
  await capture(page, 'pinned');
  await pressButton(page, 'Turn camera on');
  await capture(page, 'parked');
});

scene('a call with video', async ({ openApp, capture }) => {
  const creator = await createDriver({ displayName: LONG_NAME });
  const room = await createCallRoom(
    creator,
    'Container drivers waiting at the Burchardkai gate all night',
    HAMBURG_CITY_ID,
  );
  const path = `/calls/${room.id}`;
  const page = await openApp({
    account: await createDriver(),
    path,
    beforeLoad: denyPermission('camera'),
  });
  await expect(page.getByText('1 of 25')).toBeVisible();
  await capture(page, 'alone-without-camera');
  const other = await openApp({ account: creator, path });
  await pressButton(other, 'Unmute');
  await turnCameraOn(other);
  await expect(page.getByRole('button', { name: /^Maximiliana.*camera on$/ })).toBeVisible();
  await capture(other, 'own-camera');
  await capture(page, 'video');
  await pressButton(page, 'Close');
  await capture(page, 'leave');
});

scene('a full room and a denied microphone', async ({ openApp, capture }) => {
  const account = await createDriver({
    cityId: DALLAS_CITY_ID,
    licence: { classes: ['US:A'], number: 'TX12345678', expiry: '2040-01-01' },
  });
  const room = await createCallRoom(
    account,
    'I-35 night runners and anyone stuck at the Denton scales',
    DALLAS_CITY_ID,
  );
  const page = await openApp({ account, path: '/calls' });
  await fillCallRoom(page, room.id, buildDriverNames(25));
  await expect(page.getByText('Room full')).toBeVisible();
  await capture(page, 'list-full');
  await pressButton(page, /^Join I-35/);
  await expect(page.getByRole('heading', { name: 'Room full' })).toBeVisible();
  await capture(page, 'room-full');

  const denied = await openApp({
    account,
    path: `/calls/${room.id}`,
    beforeLoad: denyPermission('microphone'),
  });
  await expect(denied.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture(denied, 'microphone-denied');
});

scene('call list states', async ({ openApp, capture }) => {
  const account = await signInAs(SEEDED_DRIVER_EMAIL);
  const page = await openApp({
    account,
    path: '/calls',
    beforeLoad: (page) => stallRequests(page, '/call-rooms'),
  });
  await expect(page.getByText('Near Leeds')).toBeVisible();
  await capture(page, 'list-loading');
  await pressButton(page, 'Create a call');
  await pressButton(page, 'Create and join');
  await expect(page.getByText('Give the call a name.')).toBeVisible();
  await capture(page, 'create-error');

  const failed = await openApp({
    account,
    path: '/calls',
    beforeLoad: (page) => failRequests(page, '/call-rooms'),
  });
  await expect(failed.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture(failed, 'list-error');
  await failed.unrouteAll();
  await pressButton(failed, 'Retry');
  await expect(failed.getByText('New pass questions')).toBeVisible();
  await setOffline(failed);
  await capture(failed, 'list-offline');
});
