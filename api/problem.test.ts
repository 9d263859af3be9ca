import { getErrorMessage, getFieldErrors } from './problem';

it("prefers the caller's message for a code", () => {
  expect(getErrorMessage({ code: 'not_found' }, { not_found: 'No such job' })).toBe('No such job');
});

it.each([{ code: 'unknown_code' }, new Error('technical text'), undefined])(
  'shows the generic message for %p',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);

it('returns no field errors for a network error', () => {
  expect(getFieldErrors({ code: 'network_error' })).toEqual([]);
});
