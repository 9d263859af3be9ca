import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { openConsole } from '@/test/e2e/consoleSteps';
import {
  COVER_PATH,
  pressAndConfirmParked,
  signInToPortal,
  waitForGameFrame,
} from '@/test/e2e/gameSteps';

import {
  expect,
  getStack,
  runSql,
  scene,
  SEEDED_DRIVER_EMAIL,
  signInAs,
  stallRequests,
  stubEmptyList,
} from './support';

const RIVAL_NAMES = ['Tomasz Kowal', 'Priya Sandhu', 'Sam Moyo'];

function getGameId(): string {
  return runSql(`SELECT id FROM games WHERE title = 'Depot Dash'`);
}

/** Inserts a match of Depot Dash between seeded drivers, and returns its id. */
function insertMatch(names: string[], secondsUntilStart?: number): string {
  const matchId = randomUUID();
  runSql(
    `INSERT INTO matches (id, game_id, min_players, max_players, score_type, duration_minutes, version, created_at, starts_at, expires_at)
       VALUES (:'matchId', :'gameId', 2, 8, 'time', 2, 1, now(), now() + nullif(:'delay', '')::interval, now() + interval '10 minutes');
     INSERT INTO match_players (match_id, user_id, presence_id, is_name_shared, has_loaded, joined_at)
       SELECT :'matchId', id, id, true, true, now() - (10 - position) * interval '1 second'
       FROM unnest(string_to_array(:'names', ',')) WITH ORDINALITY AS listed (name, position) JOIN users ON display_name = name`,
    { matchId, gameId: getGameId(), names: names.join(), delay: secondsUntilStart ?? '' },
  );
  return matchId;
}

/** Makes the other players drive in formation with the page's own truck. */
function simulateRivals(page: Page) {
  return page.routeWebSocket('**/games/ws', (socket) => {
    const server = socket.connectToServer();
    let rivalIds: string[] = [];
    server.onMessage((text) => {
      const { playerId, state } = JSON.parse(String(text)).payload;
      if (state)
        rivalIds = state.players
          .map(({ id }: { id: string }) => id)
          .filter((id: string) => id !== playerId);
      socket.send(text);
    });
    socket.onMessage((text) => {
      server.send(text);
      const { type, payload } = JSON.parse(String(text));
      if (type !== 'game:send') return;
      const [time, distance, , , , speed] = JSON.parse(payload.data);
      rivalIds.forEach((senderId, index) => {
        const snapshot = [
          time,
          distance + 210 - index * 135,
          30 - index * 32,
          0,
          0.2 - index * 0.2,
          speed,
          index,
        ];
        socket.send(
          JSON.stringify({
            type: 'game:message',
            payload: { senderId, data: JSON.stringify(snapshot) },
          }),
        );
      });
    });
  });
}

scene('hub, lobby and waiting room', async ({ openApp, capture }) => {
  const page = await openApp({ account: await signInAs(SEEDED_DRIVER_EMAIL), path: '/games' });
  await expect(page.getByText('Depot Dash')).toBeVisible();
  await capture(page, 'hub');

  insertMatch(['Priya Sandhu', 'Sam Moyo', 'Joy Dlamini'], 15);
  insertMatch(['Tomasz Kowal']);
  await page.getByText('Depot Dash').click();
  await expect(page.getByText("Tomasz's match")).toBeVisible();
  await capture(page, 'lobby');
  await page.getByRole('list', { name: 'Best this week' }).scrollIntoViewIfNeeded();
  await capture(page, 'leaderboard');

  await pressAndConfirmParked(page, 'Create a match');
  await expect(page.getByText('Waiting for 1 more driver')).toBeVisible();
  await capture(page, 'waiting');
  await page.getByRole('button', { name: 'Invite a driver' }).click();
  await expect(page.getByRole('dialog').getByText('Lena Vogt')).toBeVisible();
  await capture(page, 'invite');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Invite / })
    .first()
    .click();
  await expect(page.getByText('Invited')).toBeVisible();
  await capture(page, 'invite-sent');
});

scene('match without a socket', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: `/matches/${insertMatch(['Priya Sandhu'])}`,
    beforeLoad: (app) => app.routeWebSocket('**/ws', (socket) => socket.close()),
  });
  await pressAndConfirmParked(page, 'Join match');
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await capture(page, 'reconnecting');
});

scene('full match and removed game', async ({ openApp, capture }) => {
  const matchId = insertMatch(['Priya Sandhu', 'Sam Moyo'], 60);
  runSql(`UPDATE matches SET max_players = 2 WHERE id = :'matchId'`, { matchId });
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: `/matches/${matchId}`,
  });
  await expect(page.getByRole('button', { name: 'Find another match' })).toBeVisible();
  await capture(page, 'match-full');

  await page.goto(`/games/${randomUUID()}`);
  await expect(page.getByText("This game isn't available")).toBeVisible();
  await capture(page, 'game-removed');
});

scene('empty hub and loading lobby', async ({ openApp, capture }) => {
  const lobbyPath = `/games/${getGameId()}`;
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: '/games',
    beforeLoad: (app) =>
      Promise.all([stubEmptyList(app, '/games'), stallRequests(app, `${lobbyPath}/lobby`)]),
  });
  await expect(page.getByText('No games yet')).toBeVisible();
  await capture(page, 'hub-empty');
  await page.goto(lobbyPath);
  await expect(page.getByRole('heading', { name: 'Game', exact: true })).toBeVisible();
  await capture(page, 'lobby-loading');
});

scene('iPhone that is too old for games', async ({ openApp, capture }) => {
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: '/games',
    beforeLoad: (app) =>
      app.addInitScript(() => localStorage.setItem('preview.canIsolateWebPages', 'false')),
  });
  await expect(page.getByText('Update iOS to play')).toBeVisible();
  await capture(page, 'update-ios');
});

scene('race and results', async ({ openApp, capture }) => {
  scene.setTimeout(180_000);
  const matchId = insertMatch(RIVAL_NAMES, 600);
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: `/matches/${matchId}`,
    beforeLoad: simulateRivals,
  });
  await expect(page.getByRole('button', { name: 'Join match' })).toBeVisible();
  runSql(`UPDATE matches SET starts_at = now() + interval '12 seconds' WHERE id = :'matchId'`, {
    matchId,
  });
  await pressAndConfirmParked(page, 'Join match');
  await expect(page.getByText('Players · 4 of 8')).toBeVisible();
  await capture(page, 'countdown');

  const game = await waitForGameFrame(page);
  await expect(game.getByRole('timer')).toBeVisible();
  await capture(page, 'race-grid');
  await expect(game.locator('#time')).toHaveText(/^0:0[2-9]/);
  await game.getByRole('button', { name: 'Boost' }).dispatchEvent('pointerdown');
  await capture(page, 'race');

  runSql(
    `UPDATE match_players SET score = 58000 + 3170 * get_byte(uuid_send(user_id), 15) % 9000 WHERE match_id = :'matchId';
     UPDATE matches SET finished_at = now(), version = version + 1 WHERE id = :'matchId'`,
    { matchId },
  );
  await game.evaluate(() => location.reload());
  await expect(game.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture(page, 'race-results');
  await game.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('These results are final.')).toBeVisible();
  await capture(page, 'results');
});

scene('game that fails to load', async ({ openApp, capture }) => {
  const matchId = insertMatch(['Amara Okafor', 'Sam Moyo'], 0);
  const page = await openApp({
    account: await signInAs(SEEDED_DRIVER_EMAIL),
    path: `/matches/${matchId}`,
    beforeLoad: (app) => stallRequests(app, `/matches/${matchId}/launch`),
  });
  await pressAndConfirmParked(page, 'Back to the game');
  await expect(page.getByText('Loading Depot Dash…')).toBeVisible();
  await capture(page, 'game-loading');
  await expect(page.getByText("The game didn't load")).toBeVisible({ timeout: 40_000 });
  await capture(page, 'game-failed');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Leave the match?')).toBeVisible();
  await capture(page, 'leave');
});

scene('portal and review', async ({ openApp, capture }) => {
  const page = await openApp({ path: `${getStack().apiUrl}/developers` });
  await capture(page, 'portal-welcome');
  await signInToPortal(page, 'developer@example.com');
  await capture(page, 'portal-games');
  await page.getByRole('link', { name: 'Submit a game' }).click();
  await page.getByLabel('Title').fill('Tap Off');
  await page.getByLabel('Web address').fill('http://games.example.com');
  await page.getByLabel('Description').fill('Whoever taps most in ten seconds wins.');
  await page.getByLabel('Most players').fill('12');
  await page.getByLabel('Cover image').setInputFiles(COVER_PATH);
  await page.getByRole('button', { name: 'Submit for review' }).click();
  await expect(page.getByText('Nothing was saved')).toBeVisible();
  await capture(page, 'portal-listing-refused');
  await page.getByRole('link', { name: 'Guide' }).click();
  await capture(page, 'portal-guide');

  const admin = await openConsole(openApp);
  await admin.goto('/admin/games');
  await capture(admin, 'review-queue');
  await admin.getByRole('link', { name: 'Road Sign Rush' }).click();
  await admin.getByText('Reject…').click();
  await capture(admin, 'review');
});
