import { forceLeftToRight, isolateName } from './names';

it.each(['نور', 'אברהם', 'ABC للنقل'])('isolates the name %s', (name) => {
  expect(isolateName(name)).toBe(`\u200e\u2068${name}\u2069`);
});

it.each(['Rosa Jiménez', '王伟', 'Олена 🚚'])('leaves the name %s unchanged', (name) => {
  expect(isolateName(name)).toBe(name);
});

it.each([
  ['نور replied', '\u200eنور replied'],
  ['Rosa replied', 'Rosa replied'],
])('gives "%s" a left-to-right direction', (sentence, expected) => {
  expect(forceLeftToRight(sentence)).toBe(expected);
});
