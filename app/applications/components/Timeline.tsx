import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ApplicationStatus, TimelineEvent } from '@/api/generated';
import { applicationStatusTags } from '@/app/jobs/labels';
import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { MAX_ICON_FONT_SCALE } from '@/constants/textStyles';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { formatShortDate, formatTime, getCalendarDate } from '@/utils/dates';

const MARKER_SIZE = 32;

const statusExplanations: Record<ApplicationStatus, string> = {
  submitted: "We'll tell you when the employer opens it.",
  viewed: "The employer has seen your profile. We'll tell you what they decide.",
  shortlisted: 'The employer may message you to talk about the job.',
  rejected: 'The employer is not taking this application further.',
  hired: 'Congratulations! Message the employer to agree your start.',
  withdrawn: 'You withdrew this application.',
};

/** The statuses of an application, oldest first. The last one says what it means. */
export function Timeline({ events }: { events: TimelineEvent[] }) {
  const styles = useThemedStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const markerSize = MARKER_SIZE * Math.min(fontScale, MAX_ICON_FONT_SCALE);

  return (
    <View role="list">
      {events.map(({ status, createdAt }, index) => {
        const isCurrent = index === events.length - 1;
        const { label, icon } = applicationStatusTags[status];
        return (
          <View key={createdAt + status} accessible role="listitem" style={styles.event}>
            <View style={styles.track}>
              <View
                style={[
                  styles.marker,
                  { width: markerSize, height: markerSize },
                  isCurrent && styles.currentMarker,
                ]}
              >
                <LabelIcon name={icon} size={18} color={isCurrent ? 'primary' : 'textSecondary'} />
              </View>
              {!isCurrent && <View style={styles.line} />}
            </View>
            <View style={styles.text}>
              <AppText weight="semibold">{label}</AppText>
              <AppText variant="secondary" color="textSecondary">
                {formatShortDate(getCalendarDate(createdAt))}, {formatTime(createdAt)}
              </AppText>
              {isCurrent && <AppText variant="secondary">{statusExplanations[status]}</AppText>}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    event: { flexDirection: 'row', gap: spacing.md },
    track: { alignItems: 'center' },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.surfaceMuted,
    },
    currentMarker: {
      borderWidth: 2,
      borderColor: colors.primary,
      backgroundColor: colors.primarySurface,
    },
    line: { flex: 1, width: 2, backgroundColor: colors.border },
    text: { flex: 1, paddingBottom: spacing.lg },
  });
