import fc from 'fast-check';

import { buildMessage, buildOwnMessage, peer } from '@/test/builders/chat';

import { findContiguousEnd, mergeHistory } from './history';
import { buildTimeline } from './timeline';

const buildHistory = (sequences) => ({
  messages: sequences.map((sequence) => buildMessage(sequence)),
  peerReadSequence: 0,
});

it('merges any overlapping pages into one ordered history', () => {
  const pagesArbitrary = fc.array(fc.array(fc.integer({ min: 1, max: 20 })));

  fc.assert(
    fc.property(pagesArbitrary, (pages) => {
      const merged = pages.map(buildHistory).reduce(mergeHistory, buildHistory([]));
      const expected = [...new Set(pages.flat())].sort((a, b) => a - b);
      expect(merged.messages.map(({ sequence }) => sequence)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

it('replaces a message that was removed', () => {
  const removed = { messages: [buildMessage(1, { body: '' })], peerReadSequence: 0 };

  expect(mergeHistory(buildHistory([1]), removed)).toEqual(removed);
});

it.each([
  [[], 0],
  [[4, 5, 6], 6],
  [[4, 5, 9, 10], 5],
])('finds the contiguous end of %j', (sequences, expected) => {
  expect(findContiguousEnd(buildHistory(sequences).messages)).toBe(expected);
});

it('separates days, and captions each group once', () => {
  const messages = [
    buildMessage(1),
    buildMessage(2),
    buildOwnMessage(3),
    buildOwnMessage(4, { createdAt: '2026-03-04T12:00:00Z' }),
  ];

  const rows = buildTimeline(peer.id, { messages, peerReadSequence: 3 }, []);

  expect(rows.map((row) => row.status ?? row.type).join(' ')).toBe(
    'day message message caption message caption day message sent',
  );
});
