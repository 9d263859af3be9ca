import { buildCaller } from '@/test/builders/call';

import { selectTiles } from './selectTiles';

function selectIds(otherIds, slotUserIds, pinnedUserId) {
  const layout = { tiles: [...slotUserIds].map((userId) => ({ userId })) };
  const tiles = selectTiles([...otherIds].map(buildCaller), layout, pinnedUserId);
  return tiles.map(({ id }) => id).join('');
}

it("puts the relay's choice before silent participants", () => {
  expect(selectIds('abcde', 'ec')).toBe('ecabd');
});

it('leaves a cell for the overflow tile', () => {
  expect(selectIds('abcdef', '')).toBe('abcd');
});

it('puts the pinned participant first', () => {
  expect(selectIds('abcde', 'abd', 'd')).toBe('dab');
});

it('skips a slot whose participant has left', () => {
  expect(selectIds('ab', 'xb')).toBe('ba');
});
