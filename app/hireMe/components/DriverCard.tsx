import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { HireMeCardListing, UserSummary } from '@/api/generated';
import { formatExperience } from '@/app/licence/qualificationText';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Tag, TagGroup } from '@/components/Tag';
import { jobTypeLabels } from '@/constants/labels';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatShortDate, getToday } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';

type DriverCardProps = {
  driver: UserSummary;
  /** Absent for a shortlisted driver who has no card that the employer can see. */
  listing: Omit<HireMeCardListing, 'driver' | 'isShortlisted'> | undefined;
  onPress?: () => void;
  cornerAction?: ReactNode;
  footer?: ReactNode;
};

/** A hire-me card as an employer sees it. */
export function DriverCard({ driver, listing, ...cardProps }: DriverCardProps) {
  const { country } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const distance = listing?.distanceKm ? `, ${formatDistance(listing.distanceKm, country)}` : '';

  return (
    <Card {...cardProps}>
      <ListRow
        leading={
          !isLargeText && (
            <Avatar id={driver.id} name={driver.displayName} imageUrl={driver.photoUrl} size={48} />
          )
        }
        title={driver.displayName}
        isVerified={driver.isVerified}
        subtitle={
          listing
            ? `${formatExperience(listing.yearsExperience)} · ${listing.card.city.name}${distance}`
            : 'No longer looking'
        }
        style={styles.identity}
      />
      {listing && (
        <>
          <AppText>{listing.card.headline}</AppText>
          <TagGroup>
            <StartDateTag date={listing.card.availableFrom} />
            {[...new Set([...listing.classLabels, ...listing.credentialLabels])].map((label) => (
              <Tag key={label} label={label} />
            ))}
            <Tag label={jobTypeLabels[listing.card.jobType]} />
            {!driver.isVerified && <Tag tone="warning" label="Not verified yet" />}
          </TagGroup>
        </>
      )}
    </Card>
  );
}

function StartDateTag({ date }: { date: string }) {
  if (date <= getToday()) return <Tag tone="success" label="Available now" />;
  return <Tag tone="info" label={`From ${formatShortDate(date)}`} />;
}

const styles = StyleSheet.create({ identity: { paddingRight: spacing.xxl + spacing.sm } });
