import * as Sentry from '@sentry/react-native';

import { crashReports, startCrashReports } from './crashReports';

let mockDsn;

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('@/config/environment', () => ({
  get sentryDsn() {
    return mockDsn;
  },
}));

beforeEach(() => (mockDsn = 'https://key@sentry.test/1'));

it('does nothing without a DSN', () => {
  mockDsn = undefined;

  startCrashReports();
  crashReports.captureError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

it('reports an error', () => {
  const error = new Error('failure');

  crashReports.captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

it('removes request and user data from events', () => {
  startCrashReports();
  const [{ beforeSend }] = Sentry.init.mock.calls[0];

  const event = beforeSend({
    level: 'error',
    request: { data: 'x' },
    user: {},
    extra: { number: 'x' },
  });

  expect(event).toEqual({ level: 'error' });
});

it('reports no sessions', () => {
  startCrashReports();

  expect(Sentry.init.mock.calls[0][0].enableAutoSessionTracking).toBe(false);
});
