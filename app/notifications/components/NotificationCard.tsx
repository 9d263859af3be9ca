import { StyleSheet, View } from 'react-native';

import type { InboxNotification } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { formatRelativeTime } from '@/utils/dates';
import { forceLeftToRight } from '@/utils/names';

import { categories } from '../categories';

const AVATAR_SIZE = 44;

type NotificationCardProps = { notification: InboxNotification; onPress: () => void };

export function NotificationCard({ notification, onPress }: NotificationCardProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { actor, category, title, body, isRead } = notification;
  const time = formatRelativeTime(notification.createdAt);
  const label = [!isRead && 'Unread', title, body, time].filter(Boolean).join(', ');

  return (
    <Card
      label={label}
      onPress={onPress}
      style={[!isLargeText && styles.row, !isRead && styles.unreadCard]}
    >
      {actor?.role === 'driver' ? (
        <Avatar
          id={actor.id}
          name={actor.displayName}
          imageUrl={actor.photoUrl}
          size={AVATAR_SIZE}
        />
      ) : (
        <View style={[styles.iconFrame, !isRead && styles.unreadIconFrame]}>
          {/* A newer server can send a category that this build lacks. */}
          <Icon name={categories[category]?.icon ?? 'bell-outline'} size={22} color="primary" />
        </View>
      )}
      <View style={[styles.text, !isLargeText && styles.rowText]}>
        <AppText weight={isRead ? 'medium' : 'semibold'} numberOfLines={isLargeText ? 6 : 3}>
          {forceLeftToRight(title)}
        </AppText>
        {body ? (
          <AppText variant="secondary" color="textSecondary">
            {forceLeftToRight(body)}
          </AppText>
        ) : null}
        <AppText variant="caption" color={isRead ? 'textSecondary' : 'primary'}>
          {time}
        </AppText>
      </View>
      {!isRead && <View style={[styles.unreadDot, isLargeText && styles.cornerDot]} />}
    </Card>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    unreadCard: { borderColor: colors.primarySurface, backgroundColor: colors.primarySurface },
    iconFrame: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.primarySurface,
    },
    unreadIconFrame: { backgroundColor: colors.surface },
    text: { gap: 2 },
    rowText: { flex: 1 },
    cornerDot: { position: 'absolute', top: spacing.card, right: spacing.card },
    unreadDot: {
      width: spacing.sm,
      height: spacing.sm,
      marginTop: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
  });
