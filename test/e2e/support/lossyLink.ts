import type { Page } from '@playwright/test';
import { createSocket, type Socket } from 'node:dgram';
import { once } from 'node:events';

import type { MediaAnswer } from '@/api/generated';

const LOOPBACK = '127.0.0.1';
const RELAY_PORT_PATTERN = /( udp \d+ 127\.0\.0\.1 )(\d+)/g;

/** Sends a page's media through a loopback UDP proxy that can drop packets in both directions. */
export class LossyLink {
  lossRate = 0;
  offerCount = 0;
  private readonly sockets = new Set<Socket>();
  private packetCount = 0;

  /** Points each answer of the relay at a new proxy port, and removes its TCP candidates. */
  async install(page: Page): Promise<void> {
    await page.route('**/sfu/offers', async (route) => {
      const response = await route.fetch();
      const answer = (await response.json()) as MediaAnswer;
      const [candidate] = answer.sdp.matchAll(RELAY_PORT_PATTERN);
      const proxyPort = await this.openProxy(Number(candidate?.[2]));
      const sdp = answer.sdp
        .replace(/^a=candidate:.* tcp .*\r\n/gm, '')
        .replace(RELAY_PORT_PATTERN, `$1${proxyPort}`);
      this.offerCount++;
      await route.fulfill({ response, json: { ...answer, sdp } });
    });
  }

  /** Closes the current path, as a change of network does. The next answer opens another. */
  close(): void {
    this.sockets.forEach((socket) => socket.close());
    this.sockets.clear();
  }

  private async openProxy(relayPort: number): Promise<number> {
    const listener = this.openSocket();
    const upstreamsByPort = new Map<number, Socket>();
    listener.on('message', (packet, { port }) => {
      let upstream = upstreamsByPort.get(port);
      if (!upstream) {
        upstream = this.openSocket();
        upstream.on('message', (reply) => this.forward(reply, listener, port));
        upstreamsByPort.set(port, upstream);
      }
      this.forward(packet, upstream, relayPort);
    });
    await once(listener, 'listening');
    return listener.address().port;
  }

  private openSocket(): Socket {
    const socket = createSocket('udp4').bind(0, LOOPBACK).unref();
    this.sockets.add(socket);
    return socket;
  }

  private forward(packet: Buffer, socket: Socket, port: number): void {
    // Multiples of the golden ratio are evenly spread, so the loss is irregular but repeatable.
    const isDropped = (++this.packetCount * 0.618034) % 1 < this.lossRate;
    if (!isDropped) socket.send(packet, port, LOOPBACK);
  }
}
