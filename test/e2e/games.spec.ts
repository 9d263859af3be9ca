import type { Page } from '@playwright/test';

import { openConsole } from './consoleSteps';
import { COVER_PATH, pressAndConfirmParked, signInToPortal, waitForGameFrame } from './gameSteps';
import { createDriver, expect, getStack, test } from './support';

const TITLE = 'Yard Sprint';
// Without a GPU, the cost of a frame grows with the screen.
const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

/** Records everything that the game's page sends or receives. */
function recordGameTraffic(page: Page, traffic: string[]) {
  page.on('request', (request) => {
    if (!request.url().startsWith(getStack().gameUrl)) return;
    traffic.push(request.url(), JSON.stringify(request.headers()));
  });
  page.on('websocket', (socket) => {
    if (!socket.url().endsWith('/games/ws')) return;
    socket.on('framesent', ({ payload }) => traffic.push(String(payload)));
    socket.on('framereceived', ({ payload }) => traffic.push(String(payload)));
  });
}

/** Runs the game at about eight frames a second, as a slow phone does. The physics keep their step. */
function limitGameFrameRate(page: Page) {
  return page.addInitScript((gameUrl) => {
    if (!location.href.startsWith(gameUrl)) return;
    const requestFrame = requestAnimationFrame;
    window.requestAnimationFrame = (callback) =>
      window.setTimeout(() => requestFrame(callback), 110);
  }, getStack().gameUrl);
}

test('a developer submits a game, an admin approves it, and two drivers race', async ({
  openApp,
}) => {
  test.setTimeout(180_000);
  const { apiUrl, gameUrl } = getStack();
  const portal = await openApp({ path: '/developers', contextOptions: { baseURL: apiUrl } });
  await signInToPortal(portal);
  await portal.getByRole('link', { name: 'Submit a game' }).click();
  await portal.getByLabel('Title').fill(TITLE);
  await portal.getByLabel('Web address').fill('http://games.example.com');
  await portal.getByLabel('Description').fill('Three short laps.');
  await portal.getByLabel('The winner has').selectOption('The fastest time');
  await portal.getByLabel('Cover image').setInputFiles(COVER_PATH);
  await portal.getByRole('button', { name: 'Submit for review' }).click();
  await expect(portal.getByText('The address must start with https://.')).toBeVisible();
  await portal.getByLabel('Web address').fill(`${gameUrl}/?track=sprint`);
  await portal.getByRole('button', { name: 'Submit for review' }).click();
  await expect(portal.getByText('In review')).toBeVisible();

  const admin = await openConsole(openApp);
  await admin.goto('/admin/games');
  await admin.getByRole('link', { name: TITLE }).click();
  await admin.getByRole('button', { name: 'Approve' }).click();
  await expect(admin.getByText(`Approved ${TITLE}.`)).toBeVisible();

  const traffic: string[] = [];
  const accounts = [
    await createDriver({ displayName: 'Nia Hughes' }),
    await createDriver({ displayName: 'Owen Price' }),
  ];
  const phones = await Promise.all(
    accounts.map(async (account) => {
      async function beforeLoad(page: Page) {
        recordGameTraffic(page, traffic);
        await limitGameFrameRate(page);
      }
      const page = await openApp({
        account,
        path: '/games',
        beforeLoad,
        contextOptions: SMALL_PHONE,
      });
      await page.getByRole('button', { name: new RegExp(TITLE) }).click();
      return page;
    }),
  );
  const [host, guest] = phones;
  await pressAndConfirmParked(host, 'Create a match');
  await host.getByRole('switch', { name: /Share my name/ }).click();
  await pressAndConfirmParked(guest, "Join Nia's match");
  await expect(host.getByText(/^Starts in \d+ s$/)).toBeVisible();

  const games = await Promise.all(phones.map(waitForGameFrame));
  const cameraError = await games[0].evaluate(() =>
    navigator.mediaDevices.getUserMedia({ video: true }).catch((error) => error.name),
  );
  expect(cameraError).toBe('NotAllowedError');
  // The track is an oval that turns left.
  for (const [index, game] of games.entries()) {
    await game.getByRole('button', { name: 'Steer left' }).hover();
    await phones[index].mouse.down();
  }
  for (const game of games) {
    await expect(game.getByLabel('Results').getByText(/^0:\d\d\.\d\d$/)).toHaveCount(2, {
      timeout: 60_000,
    });
  }
  await expect(games[0].getByLabel('Results')).toContainText('Driver 2');
  await expect(games[1].getByLabel('Results')).toContainText('Nia Hughes');
  const gameTimes = await games[0].getByLabel('Results').getByText(/^0:/).allTextContents();
  const gameData = [...traffic, ...games.map((game) => game.url())].join();
  expect(gameData).toContain('game:message');
  for (const secret of [...accounts.flatMap(({ token, user }) => [token, user.id]), 'Owen']) {
    expect(gameData).not.toContain(secret);
  }

  await Promise.all(phones.map((page) => page.mouse.up()));
  await games[0].getByRole('button', { name: 'Continue' }).click();
  const refusal = guest.waitForEvent('console', (message) => message.text().includes('frame-src'));
  await games[1].evaluate((url) => location.assign(url), `${apiUrl}/terms`);
  await refusal;
  await guest.getByRole('button', { name: 'Close' }).click();

  const [hostResults, guestResults] = phones.map((page) =>
    page.getByRole('list', { name: 'Results' }),
  );
  await expect(hostResults).toContainText(new RegExp(gameTimes.join('.*')));
  await expect(guestResults).toHaveText((await hostResults.textContent()) ?? '');
});
