import type { Page } from '@playwright/test';

import type { CallRoomSummary } from '@/api/generated';

import { createDriver, expect, getStack, LEEDS_CITY_ID, type Account } from './support';

export function createCallRoom(creator: Account, name: string, cityId = LEEDS_CITY_ID) {
  return creator.api.post<CallRoomSummary>('/call-rooms', { name, cityId });
}

/** Joins a new driver for each name, without media. Their sockets stay open in `page`. */
export async function fillCallRoom(page: Page, roomId: string, names: string[]): Promise<void> {
  const drivers = await Promise.all(names.map((displayName) => createDriver({ displayName })));
  const url = `${getStack().apiUrl.replace('http', 'ws')}/ws`;
  for (const { token } of drivers) {
    await page.evaluate(
      (options) =>
        new Promise<void>((resolve) => {
          const socket = new WebSocket(options.url);
          const join = { roomId: options.roomId, joinId: crypto.randomUUID() };
          socket.onopen = () => {
            socket.send(JSON.stringify({ type: 'auth', payload: { token: options.token } }));
            socket.send(JSON.stringify({ type: 'room:join', id: '1', payload: join }));
          };
          socket.onmessage = ({ data }) => JSON.parse(data).type === 'ack' && resolve();
        }),
      { url, token, roomId },
    );
  }
}

export function buildDriverNames(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `Driver ${index + 1}`);
}

export async function turnCameraOn(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Turn camera on' }).click();
  await page.getByRole('button', { name: "I'm parked" }).click();
  await expect(page.getByRole('button', { name: 'Flip camera' })).toBeVisible();
}
