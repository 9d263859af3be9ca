import type { Page } from '@playwright/test';

import { denyCamera, goLive, sendChatMessage } from './streamSteps';
import { createDriver, createEmployer, expect, getStack, setOffline, test } from './support';
import { LossyLink } from './support/lossyLink';
import { countOpenMedia, hideVideos, installMediaProbe, setSpeaking } from './support/mediaProbe';

/** Watches the page's video for a second, and says whether its picture changed and it made a sound. */
function samplePlayback(page: Page) {
  return page.locator('video').evaluate(async (video: HTMLVideoElement) => {
    const probed = video as HTMLVideoElement & { analyser?: AnalyserNode };
    if (!probed.analyser) {
      const audio = new AudioContext();
      probed.analyser = audio.createAnalyser();
      audio.createMediaElementSource(video).connect(probed.analyser).connect(audio.destination);
    }
    const canvas = Object.assign(document.createElement('canvas'), { width: 54, height: 96 });
    const readPicture = () => {
      canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
      return canvas.toDataURL();
    };
    const pictures = new Set<string>();
    const samples = new Float32Array(probed.analyser.fftSize);
    let peak = 0;
    for (let index = 0; index < 5; index++) {
      pictures.add(readPicture());
      probed.analyser.getFloatTimeDomainData(samples);
      peak = Math.max(peak, ...samples);
      await new Promise((resolve) => setTimeout(resolve, 200));
    }
    return { isMoving: pictures.size > 2, isAudible: peak > 0.05 };
  });
}

function expectPictureAndSound(page: Page) {
  return expect
    .poll(() => samplePlayback(page), { timeout: 30_000 })
    .toEqual({ isMoving: true, isAudible: true });
}

test('acceptance 11: Go live with the camera denied shows the Settings prompt', async ({
  openApp,
}) => {
  const account = await createDriver();
  const page = await openApp({ account, path: '/more', beforeLoad: denyCamera });

  await page.getByRole('button', { name: 'Go live' }).click();

  await expect(page.getByText('Allow camera access')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('viewers play a stream with picture and sound through 5% loss, and chat', async ({
  openApp,
}) => {
  test.slow();
  const link = new LossyLink();
  const host = await openApp({
    account: await createDriver({ displayName: 'Tomasz Kowal' }),
    path: '/go-live',
    async beforeLoad(page) {
      await installMediaProbe(page, { width: 180, height: 320 });
      await link.install(page);
    },
  });
  await hideVideos(host);
  link.lossRate = 0.05;
  const streamId = await goLive(host, 'Snake Pass in snow', 'Public');
  await setSpeaking(host, true);

  await test.step('an employer watches in the app', async () => {
    const account = await createEmployer({ displayName: 'Helen Marsh' });
    const viewer = await openApp({ account, path: '/streams' });
    await viewer.getByRole('button', { name: /^Watch Snake Pass/ }).click();
    await expectPictureAndSound(viewer);
    await expect(host.getByRole('img', { name: 'Live, 1 watching' })).toBeVisible();

    await sendChatMessage(viewer, 'Any snow up top?');
    await host.getByRole('button', { name: 'Helen Marsh: Any snow up top?' }).click();
    await host.getByRole('button', { name: 'Remove from chat' }).click();
    await host.getByRole('button', { name: 'Remove', exact: true }).click();
    await expect(viewer.getByText('The host removed you from this chat.')).toBeVisible();

    await setOffline(viewer);
    await expect(viewer.getByText("You're offline, so the stream has closed.")).toBeVisible();
  });

  const visitor = await openApp({
    path: `/s/${streamId}`,
    contextOptions: { baseURL: getStack().apiUrl },
  });
  await test.step('a visitor watches on the web, through hls.js', async () => {
    await visitor.getByRole('button', { name: 'Turn the sound on' }).click();
    await expect(visitor.locator('video')).toHaveAttribute('src', /^blob:/);
    await expectPictureAndSound(visitor);
  });

  await host.getByRole('button', { name: 'End stream' }).click();
  await host.getByRole('button', { name: 'End now' }).click();

  await expect(host.getByText('Peak viewers')).toBeVisible();
  await expect.poll(() => countOpenMedia(host)).toBe(0);
  await expect(visitor.getByText('This stream has ended')).toBeVisible();
  link.close();
});
