import { StyleSheet, View } from 'react-native';

import type { HireMeCardContent, OwnHireMeCard } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Tag, TagGroup } from '@/components/Tag';
import { jobTypeLabels } from '@/constants/labels';
import { spacing } from '@/constants/spacing';
import { getCalendarDate, getDaysUntil } from '@/utils/dates';
import { formatCount } from '@/utils/text';

type HireMeBannerProps = { card: HireMeCardContent | OwnHireMeCard; onPress?: () => void };

function formatTimeLeft(expiresAt: string): string {
  const dayCount = getDaysUntil(getCalendarDate(expiresAt));
  if (dayCount < 0) return 'Expired';
  return dayCount === 0 ? 'Expires today' : `${formatCount(dayCount, 'day')} left`;
}

export function formatViewCount(viewCount: number): string {
  return viewCount === 0 ? 'No views yet' : `Seen by ${formatCount(viewCount, 'employer')}`;
}

/** An active card on a profile. Its driver also sees the time left and the views. */
export function HireMeBanner({ card, onPress }: HireMeBannerProps) {
  const ownCard = 'expiresAt' in card ? card : undefined;

  return (
    <Card variant="hero" onPress={onPress}>
      <View style={styles.topLine}>
        <AppText variant="caption" weight="semibold" color="onFill" style={styles.overline}>
          HIRE ME
        </AppText>
        {ownCard && (
          <AppText variant="caption" color="onFill">
            {formatTimeLeft(ownCard.expiresAt)}
          </AppText>
        )}
      </View>
      <AppText variant="heading" color="onFill">
        {card.headline}
      </AppText>
      <TagGroup>
        <Tag tone="onGradient" icon="map-marker-outline" label={card.city.name} />
        <Tag tone="onGradient" label={jobTypeLabels[card.jobType]} />
        {ownCard && (
          <Tag tone="onGradient" icon="eye-outline" label={formatViewCount(ownCard.viewCount)} />
        )}
      </TagGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  topLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  overline: { letterSpacing: 1 },
});
