import { StyleSheet, View } from 'react-native';

import type { WorkEntry } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconAction } from '@/components/IconAction';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { formatWorkPeriod } from '../formatProfile';

type WorkTimelineProps = { entries: WorkEntry[]; onEdit?: (entry: WorkEntry) => void };

export function WorkTimeline({ entries, onEdit }: WorkTimelineProps) {
  const styles = useThemedStyles(createStyles);

  return (
    <View>
      {entries.map((entry, index) => {
        const hasNextEntry = index < entries.length - 1;
        return (
          <View key={entry.id} style={styles.entry}>
            <View style={styles.rail}>
              <View style={styles.marker} />
              {hasNextEntry && <View style={styles.connector} />}
            </View>
            <View style={[styles.text, hasNextEntry && styles.spaced]}>
              <AppText weight="semibold">{entry.role}</AppText>
              <AppText variant="secondary" weight="medium">
                {entry.employerName}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {formatWorkPeriod(entry)}
              </AppText>
              {entry.description ? (
                <AppText variant="secondary">{entry.description}</AppText>
              ) : null}
            </View>
            {onEdit && (
              <IconAction
                icon="pencil-outline"
                label={`Edit ${entry.role} at ${entry.employerName}`}
                color="textSecondary"
                onPress={() => onEdit(entry)}
                style={styles.edit}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    entry: { flexDirection: 'row', gap: spacing.md },
    rail: { alignItems: 'center', gap: spacing.xs, paddingTop: 5 },
    marker: {
      width: 12,
      height: 12,
      borderWidth: 3,
      borderRadius: radii.full,
      borderColor: colors.primary,
    },
    connector: { flex: 1, width: 2, backgroundColor: colors.border },
    text: { flex: 1, gap: 2 },
    spaced: { paddingBottom: spacing.md },
    edit: { marginTop: -spacing.sm, marginHorizontal: -spacing.sm },
  });
