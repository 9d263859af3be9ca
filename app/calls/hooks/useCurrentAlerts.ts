import { useEffect, useState } from 'react';

import type { TrafficAlertSummary } from '@/api/generated';

const TICK_INTERVAL_MS = 20_000;
const MINUTE_MS = 60_000;

export type CurrentAlert = TrafficAlertSummary & { ageLabel: string };

/** Returns the alerts that have not expired, with their ages, and keeps both up to date. */
export function useCurrentAlerts(alerts: readonly TrafficAlertSummary[]): CurrentAlert[] {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return alerts
    .filter((alert) => Date.parse(alert.expiresAt) > now)
    .map((alert) => {
      const minuteCount = Math.floor((now - Date.parse(alert.createdAt)) / MINUTE_MS);
      return { ...alert, ageLabel: minuteCount < 1 ? 'Now' : `${minuteCount} min` };
    });
}
