import { StyleSheet } from 'react-native';

import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/spacing';
import { useConnectivity } from '@/hooks/useConnectivity';
import { formatShortDate, formatTime, getCalendarDate, getToday } from '@/utils/dates';

export type OfflineBannerProps = {
  /** When the content on screen was fetched, in milliseconds since the epoch. */
  dataUpdatedAt?: number;
  /** What the content is, as in "Showing jobs from 08:55." */
  dataLabel?: string;
};

export function OfflineBanner({ dataUpdatedAt, dataLabel = 'what was saved' }: OfflineBannerProps) {
  const { status } = useConnectivity();
  if (status === 'online') return null;

  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title={status === 'offline' ? "You're offline." : "Can't reach Highbeam."}
      message={
        dataUpdatedAt ? `Showing ${dataLabel} from ${formatFetchTime(dataUpdatedAt)}.` : undefined
      }
      isPinned
      style={styles.banner}
    />
  );
}

function formatFetchTime(timestamp: number): string {
  const date = getCalendarDate(timestamp);
  const time = formatTime(timestamp);
  return date === getToday() ? time : `${formatShortDate(date)}, ${time}`;
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.page },
});
