import * as Sentry from '@sentry/react-native';

import { sentryDsn } from '@/config/environment';

export interface CrashReportService {
  captureError: (error: unknown) => void;
}

/** Reports hold the stack trace and device model, and no request, console output or user data. */
export function startCrashReports(): void {
  if (!sentryDsn) return;
  Sentry.init({
    dsn: sentryDsn,
    sendDefaultPii: false,
    // A session reports an installation id at every start, without a crash.
    enableAutoSessionTracking: false,
    // Breadcrumbs record URLs, console output and the labels of touched controls.
    maxBreadcrumbs: 0,
    beforeSend: (event) => ({ ...event, request: undefined, user: undefined, extra: undefined }),
  });
}

export const crashReports: CrashReportService = {
  captureError(error) {
    if (sentryDsn) Sentry.captureException(error);
  },
};
