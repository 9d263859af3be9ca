import { StyleSheet, View } from 'react-native';

import type { OwnJob } from '@/api/generated';
import { jobStatusTags } from '@/app/jobs/labels';
import { countApplications, formatClosingSuffix, formatFilledCount } from '@/app/jobs/ownJobText';
import { AppText } from '@/components/AppText';
import { StatStrip } from '@/components/StatStrip';
import { Tag, TagGroup } from '@/components/Tag';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { FilledJobOffer } from './FilledJobOffer';

/** A job's title and counts, and the offer to close it once every opening is filled. */
export function HiringSummary({ job }: { job: OwnJob }) {
  const isLargeText = useIsLargeText();
  const { hired, shortlisted } = job.applicationCounts;
  const stats = Object.entries({
    Views: job.viewCount,
    Applied: countApplications(job),
    Shortlisted: shortlisted,
    Hired: hired,
  }).map(([label, count]) => ({ label, value: count.toLocaleString('en') }));

  return (
    <>
      <View style={isLargeText ? styles.stackedHeading : styles.heading}>
        <View style={!isLargeText && styles.text}>
          <AppText role="heading" variant="heading">
            {job.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {job.city.name}
            {formatClosingSuffix(job)} · {formatFilledCount(job)}
          </AppText>
        </View>
        <TagGroup>
          <Tag {...jobStatusTags[job.status]} />
        </TagGroup>
      </View>
      <StatStrip stats={stats} />
      <FilledJobOffer job={job} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedHeading: { gap: spacing.sm },
  text: { flex: 1 },
});
