import { getLicenceTag, getMatchTag } from './requirementText';

const classMet = { kind: 'class', result: 'met', label: 'C+E' } as const;

it.each([
  [[classMet, { kind: 'vehicle', result: 'not_met' }], 'Your licence qualifies'],
  [[{ kind: 'class', result: 'not_met', label: 'D' }], 'Needs class D'],
  [[{ kind: 'class', result: 'not_met', label: 'Heavy truck' }], 'Needs Heavy truck'],
  [[classMet, { kind: 'credential', result: 'not_met', label: 'ADR' }], 'Needs ADR'],
  [[{ ...classMet, result: 'other_jurisdiction' }], "Another country's licence"],
  [[{ ...classMet, result: 'other_province' }], "Another province's licence"],
  [[{ ...classMet, result: 'licence_expired' }], 'Your licence has expired'],
  [[{ kind: 'vehicle', result: 'met' }], undefined],
] as const)('labels the licence result %j as %s', (items, expected) => {
  expect(getLicenceTag({ items: [...items], metCount: 0 })?.label).toBe(expected);
});

it.each([
  [3, 'Meets 3 of 4'],
  [4, 'Meets all 4'],
])('labels %i met requirements of four as %s', (metCount, expected) => {
  expect(getMatchTag({ items: Array(4).fill(classMet), metCount })?.label).toBe(expected);
});
