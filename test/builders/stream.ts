import type { StreamDetail, StreamMessage, StreamState } from '@/api/generated';

import { buildCaller } from './call';

export function buildStreamState(overrides: Partial<StreamState> = {}): StreamState {
  return {
    streamId: 'stream-1',
    status: 'live',
    viewerCount: 41,
    peakViewerCount: 52,
    messageCount: 7,
    startedAt: '2030-01-01T06:00:00Z',
    ...overrides,
  };
}

export function buildStream(overrides: Partial<StreamDetail> = {}): StreamDetail {
  return {
    id: 'stream-1',
    title: 'M62 at dawn',
    audience: 'drivers',
    host: buildCaller('Tomasz'),
    state: buildStreamState(),
    shareUrl: 'https://highbeam.example/s/stream-1',
    playlistUrl: '/hls/token/index.m3u8',
    ...overrides,
  };
}

export function buildStreamMessage(body: string): StreamMessage {
  return { id: body, streamId: 'stream-1', author: buildCaller('Priya'), body };
}
