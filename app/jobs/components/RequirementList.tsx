import { StyleSheet, View } from 'react-native';

import type { RequirementMatch, VehicleType } from '@/api/generated';
import { describeRequirement, describeResult, type MatchSubject } from '@/app/jobs/requirementText';
import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

type RequirementListProps = {
  match: RequirementMatch;
  vehicleType: VehicleType;
  subject: MatchSubject;
};

/** Each requirement of a job, with its result for one driver. */
export function RequirementList({ match, vehicleType, subject }: RequirementListProps) {
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.list}>
      {match.items.map((item) => (
        <View key={`${item.kind}:${item.label}`} accessible style={styles.row}>
          {item.result === 'met' ? (
            <LabelIcon name="check-circle" size={20} color="success" label="Met" />
          ) : (
            <LabelIcon name="alert-circle-outline" size={20} color="warning" label="Not met" />
          )}
          <View style={[styles.text, !isLargeText && styles.columns]}>
            <AppText style={!isLargeText && styles.text}>
              {describeRequirement(item, vehicleType)}
            </AppText>
            <AppText
              variant="secondary"
              color="textSecondary"
              style={!isLargeText && styles.result}
            >
              {describeResult(item, subject)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  result: { maxWidth: '50%', textAlign: 'right' },
});
