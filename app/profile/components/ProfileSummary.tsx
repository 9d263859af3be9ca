import { StyleSheet, View } from 'react-native';

import type { Availability, HireMeCardContent, ProfileDetails } from '@/api/generated';
import { formatExperience } from '@/app/licence/qualificationText';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Skeleton } from '@/components/Skeleton';
import { StatStrip } from '@/components/StatStrip';
import { Tag, TagGroup } from '@/components/Tag';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isolateName } from '@/utils/names';

import { formatStartDate } from '../formatProfile';
import { availabilityLabels, licenceStatusLabels } from '../labels';

const AVATAR_SIZE = 76;

type ProfileSummaryProps = {
  profile: ProfileDetails & { availability?: Availability; card?: HireMeCardContent };
};

/** Photo, name, headline, badge and the key figures. */
export function ProfileSummary({ profile }: ProfileSummaryProps) {
  const isLargeText = useIsLargeText();
  const { driver, card, availability } = profile;
  const { title, tone, icon } = licenceStatusLabels.verified;
  const start = card ? formatStartDate(card) : availability && availabilityLabels[availability];
  const stats = [
    { label: 'Experience', value: formatExperience(profile.yearsExperience) },
    { label: 'Licence', value: profile.licenceClasses.map(({ label }) => label).join(', ') },
    ...(start ? [{ label: 'Available', value: start }] : []),
  ];

  return (
    <>
      <View style={isLargeText ? styles.stackedIdentity : styles.identity}>
        <Avatar
          id={driver.id}
          name={driver.displayName}
          imageUrl={driver.photoUrl}
          size={AVATAR_SIZE}
        />
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {driver.displayName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {[isolateName(profile.headline), profile.city.name].filter(Boolean).join(' · ')}
          </AppText>
          {driver.isVerified && (
            <TagGroup>
              <Tag label={title} tone={tone} icon={icon} />
            </TagGroup>
          )}
        </View>
      </View>
      <StatStrip stats={stats} />
    </>
  );
}

export function ProfileSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={styles.identity}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.full} />
        <View style={[styles.text, styles.skeleton]}>
          <Skeleton width="60%" height={22} />
          <Skeleton width="85%" />
        </View>
      </View>
      <Skeleton height={62} radius={radii.card} />
      <CardSkeleton lineCount={2} />
      <CardSkeleton lineCount={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedIdentity: { gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xs },
  skeleton: { gap: spacing.md },
});
