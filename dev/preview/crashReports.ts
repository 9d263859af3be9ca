import type { CrashReportService } from '@/device/crashReports';

export const crashReports: CrashReportService = {
  captureError: (error) => console.error(error),
};
