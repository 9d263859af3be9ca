import { getLocales } from 'expo-localization';

import { buildJob } from '@/test/builders/job';

import { createValuesFromJob } from './jobFormValues';
import { jobSchema } from './jobSchema';

function parseValues(overrides: object) {
  return jobSchema.safeParse({ ...createValuesFromJob(buildJob(), false), ...overrides });
}

function listMessages(overrides: object) {
  return parseValues(overrides).error?.issues.map(({ message }) => message);
}

it('keeps the pay of an unedited job', () => {
  expect(parseValues({}).data).toMatchObject({ payMin: 4_600_000, payMax: 5_200_000 });
});

it.each([
  ['en-GB', '46,000', 4_600_000],
  ['de-DE', '17,50', 1750],
  ['ar-EG', '١٧٫٥٠', 1750],
])('reads pay typed on a %s phone as %s', (languageTag, payMin, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], languageTag }]);

  expect(parseValues({ payMin, payMax: '' }).data?.payMin).toBe(expected);
});

it('reports the pay range while other fields are still invalid', () => {
  expect(listMessages({ vehicleType: null, payMin: '500', payMax: '400' })).toEqual([
    'Choose a vehicle.',
    'Maximum pay must be at least £500.',
  ]);
});

it('needs a description only outside a draft', () => {
  expect(listMessages({ description: ' ', status: 'draft' })).toBeUndefined();
  expect(listMessages({ description: ' ' })).toEqual(['Describe the job before you publish it.']);
});
