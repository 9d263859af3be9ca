import fc from 'fast-check';

import { convertDigitsToAscii, extractDigits } from '@/utils/digits';

it('converts the digits of any numbering system', () => {
  const numberingSystems = ['arab', 'arabext', 'deva', 'beng', 'thai', 'fullwide', 'mathmono'];
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom(...numberingSystems), (value, numberingSystem) => {
      const text = value.toLocaleString('en', { numberingSystem, useGrouping: false });
      expect(convertDigitsToAscii(text)).toBe(String(value));
    }),
    { seed: 1 },
  );
});

it('extracts a pasted code with its leading zero', () => {
  expect(extractDigits(' 042 917\n')).toBe('042917');
});
