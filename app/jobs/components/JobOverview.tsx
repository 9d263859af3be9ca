import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { JobSummary } from '@/api/generated';
import { formatCity } from '@/app/city/formatCity';
import { homeTimeLabels, shiftLabels } from '@/app/jobs/labels';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { PressableArea } from '@/components/PressableArea';
import { StatStrip } from '@/components/StatStrip';
import { Tag, TagGroup } from '@/components/Tag';
import { VerifiedName } from '@/components/VerifiedName';
import {
  businessCategoryLabels,
  jobTypeLabels,
  vehicleTypeIcons,
  vehicleTypeLabels,
} from '@/constants/labels';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatShortDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { PayText } from './PayText';

type JobOverviewProps = { job: JobSummary; pageOpenJobCount: number | undefined };

/** The top of the job screen: business, title, pay and key facts. */
export function JobOverview({ job, pageOpenJobCount }: JobOverviewProps) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { business } = job;
  const businessFacts = [
    businessCategoryLabels[business.category],
    business.city.name,
    pageOpenJobCount && formatCount(pageOpenJobCount, 'open job'),
  ];
  const stats = [
    { label: 'Job type', value: jobTypeLabels[job.jobType] },
    ...(job.homeTime ? [{ label: 'Home time', value: homeTimeLabels[job.homeTime] }] : []),
    {
      label: job.status === 'closed' ? 'Closing date' : 'Closes',
      value: formatShortDate(job.closingDate),
    },
  ];

  return (
    <View style={styles.overview}>
      <PressableArea
        role="link"
        style={[styles.business, isLargeText && styles.topAligned]}
        onPress={() => navigation.navigate('BusinessPage', { pageId: business.id })}
      >
        <Avatar
          id={business.id}
          name={business.name}
          imageUrl={business.logoUrl}
          shape="square"
          size={52}
        />
        <View style={styles.businessText}>
          <VerifiedName
            name={business.name}
            isVerified={business.isVerified}
            weight="semibold"
            color="primary"
          />
          <AppText variant="secondary" color="textSecondary">
            {businessFacts.filter(Boolean).join(' · ')}
          </AppText>
        </View>
      </PressableArea>
      <View>
        <AppText role="heading" variant="title">
          {job.title}
        </AppText>
        <PayText job={job} variant="sheetTitle" />
      </View>
      <TagGroup>
        <Tag label={formatCity(job.city)} icon="map-marker-outline" />
        <Tag label={vehicleTypeLabels[job.vehicleType]} icon={vehicleTypeIcons[job.vehicleType]} />
        {job.shift && <Tag label={shiftLabels[job.shift]} icon="clock-outline" />}
        {job.openingCount > 1 && (
          <Tag label={formatCount(job.openingCount, 'opening')} icon="account-multiple-outline" />
        )}
      </TagGroup>
      <StatStrip stats={stats} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  business: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topAligned: { alignItems: 'flex-start' },
  businessText: { flex: 1 },
});
