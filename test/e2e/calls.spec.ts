import type { Page } from '@playwright/test';

import { buildDriverNames, createCallRoom, fillCallRoom, turnCameraOn } from './callSteps';
import { createDriver, expect, setOffline, test } from './support';
import { LossyLink } from './support/lossyLink';
import {
  countOpenMedia,
  formatAspectRatio,
  hideVideos,
  installMediaProbe,
  limitToOneTile,
  sampleDecoding,
  setSpeaking,
  type PictureSize,
} from './support/mediaProbe';

type Caller = { page: Page; name: string; size: PictureSize };

test('acceptance 10: a 26th driver sees "Room full"', async ({ openApp }) => {
  const account = await createDriver();
  const room = await createCallRoom(account, 'Rush hour');
  const page = await openApp({ account, path: '/calls' });
  const joinButton = page.getByRole('button', { name: 'Join Rush hour' });
  await expect(joinButton).toBeVisible();

  await fillCallRoom(page, room.id, buildDriverNames(25));
  await expect(page.getByText('Room full')).toBeVisible();
  await joinButton.click();

  await expect(page.getByRole('heading', { name: 'Room full' })).toBeVisible();
});

test('going offline closes a call and releases the microphone', async ({ openApp }) => {
  const page = await openApp({
    account: await createDriver(),
    path: '/calls',
    beforeLoad: (page) => installMediaProbe(page, { width: 160, height: 120 }),
  });
  await page.getByRole('button', { name: 'Create a call' }).click();
  await page.getByLabel('Call name').fill('Woodhead Pass');
  await page.getByRole('button', { name: 'Create and join' }).click();
  await page.getByRole('button', { name: 'Traffic', exact: true }).click();
  await page.getByRole('button', { name: 'Send jam alert' }).click();
  await expect(page.getByRole('button', { name: /^Jam/ })).toBeVisible();

  await setOffline(page);

  await expect(page.getByText("You're offline, so the call has ended.")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Group calls' })).toBeVisible();
  expect(await countOpenMedia(page)).toBe(0);
});

async function startTalking({ page }: Caller) {
  await page.getByRole('button', { name: 'Unmute' }).click();
  await turnCameraOn(page);
  await setSpeaking(page, true);
}

function expectDecoding(receiver: Caller, senders: Caller[], audibleCount = senders.length) {
  const aspectRatios = senders.map(({ size }) => formatAspectRatio(size)).sort();
  return expect
    .poll(() => sampleDecoding(receiver.page), {
      message: `what ${receiver.name} decodes`,
      timeout: 30_000,
    })
    .toMatchObject({ aspectRatios, audibleCount });
}

function expectEveryoneDecoding(callers: Caller[]) {
  const listOthers = (caller: Caller) => callers.filter((other) => other !== caller);
  return Promise.all(callers.map((caller) => expectDecoding(caller, listOthers(caller))));
}

test('three drivers decode each other through loss, a network change, a rejoin and a speaker switch', async ({
  openApp,
}) => {
  test.slow();
  const room = await createCallRoom(await createDriver(), 'Three cabs');
  const link = new LossyLink();

  async function joinCall(name: string, size: PictureSize, lossyLink?: LossyLink): Promise<Caller> {
    const page = await openApp({
      account: await createDriver({ displayName: name }),
      path: '/calls',
      beforeLoad: (page) => Promise.all([installMediaProbe(page, size), lossyLink?.install(page)]),
    });
    await hideVideos(page);
    await page.getByRole('button', { name: `Join ${room.name}` }).click();
    await startTalking({ page, name, size });
    return { page, name, size };
  }

  const callers = await Promise.all([
    joinCall('Ada', { width: 160, height: 120 }),
    joinCall('Ben', { width: 240, height: 120 }),
    joinCall('Cleo', { width: 120, height: 120 }, link),
  ]);
  const [ada, ben, cleo] = callers;
  await expectEveryoneDecoding(callers);

  await test.step('5% loss in both directions', async () => {
    link.lossRate = 0.05;
    await expect.poll(async () => (await sampleDecoding(cleo.page)).nackCount).toBeGreaterThan(3);
    await expectEveryoneDecoding(callers);
    link.lossRate = 0;
  });

  await test.step('a network change restarts ICE on the same connection', async () => {
    link.close();
    await expect.poll(() => link.offerCount, { timeout: 30_000 }).toBe(2);
    await expectEveryoneDecoding(callers);
    expect(await cleo.page.evaluate(() => window.mediaProbe.connections.length)).toBe(1);
  });

  await test.step('leaving and joining again', async () => {
    await ben.page.getByRole('button', { name: 'Leave' }).click();
    await expect(ada.page.getByText('2 of 25').last()).toBeVisible();
    expect(await countOpenMedia(ben.page)).toBe(0);
    await ben.page.getByRole('button', { name: `Join ${room.name}` }).click();
    await startTalking(ben);
    await expectEveryoneDecoding(callers);
    await expect(ada.page.getByRole('button', { name: /^Ben/ })).toHaveCount(1);
  });

  await test.step('one slot follows the active speaker', async () => {
    await limitToOneTile(ada.page);
    const slotIds = [];
    for (const speaker of [ben, cleo, ben]) {
      await Promise.all([ben, cleo].map((caller) => setSpeaking(caller.page, caller === speaker)));
      await expectDecoding(ada, [speaker]);
      await expect(
        ada.page.getByRole('button', { name: `${speaker.name}, speaking, camera on` }),
      ).toBeVisible();
      slotIds.push(...(await sampleDecoding(ada.page)).videoSlotIds);
    }
    expect(new Set(slotIds).size).toBe(1);
  });
  link.close();
});
