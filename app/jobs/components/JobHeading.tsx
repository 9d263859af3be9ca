import { StyleSheet, View } from 'react-native';

import type { JobSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isolateName } from '@/utils/names';

type JobHeadingProps = {
  job: JobSummary;
  /** Replaces the city's name after the business's. */
  location?: string;
  /** Leaves room for a Card's `cornerAction`. */
  hasCornerAction?: boolean;
};

/** The logo, title, business and location that start a card about a job. */
export function JobHeading({ job, location = job.city.name, hasCornerAction }: JobHeadingProps) {
  const { id, name, logoUrl } = job.business;
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.row, hasCornerAction && styles.besideCornerAction]}>
      {!isLargeText && <Avatar id={id} name={name} imageUrl={logoUrl} shape="square" size={44} />}
      <View style={styles.text}>
        <AppText variant="heading" numberOfLines={isLargeText ? 3 : 2}>
          {job.title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {isolateName(name)} · {location}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  besideCornerAction: { paddingRight: spacing.xxl },
  text: { flex: 1 },
});
