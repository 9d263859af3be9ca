import type { TrafficAlertKind, TrafficAlertSummary } from '@/api/generated';
import type { IconName } from '@/components/Icon';

export const alertKinds = {
  accident: { label: 'Accident', icon: 'alert-outline' },
  jam: { label: 'Jam', icon: 'car-multiple' },
  closure: { label: 'Closure', icon: 'boom-gate-outline' },
  weather: { label: 'Weather', icon: 'weather-pouring' },
  parking: { label: 'Parking', icon: 'parking' },
} as const satisfies Record<TrafficAlertKind, { label: string; icon: IconName }>;

/** "Accident · M621 westbound", or only the kind without a note. */
export function formatAlert({ kind, note }: TrafficAlertSummary): string {
  return note ? `${alertKinds[kind].label} · ${note}` : alertKinds[kind].label;
}
