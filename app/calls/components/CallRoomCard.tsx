import { StyleSheet, View } from 'react-native';

import type { CallRoomSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconAction } from '@/components/IconAction';
import { Tag, TagGroup } from '@/components/Tag';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { formatDistance } from '@/utils/distance';

import { alertKinds, formatAlert } from '../alertKinds';
import { useCurrentAlerts } from '../hooks/useCurrentAlerts';
import { JoinButton } from './JoinButton';

type CallRoomCardProps = { room: CallRoomSummary; onDelete: () => void };

export function CallRoomCard({ room, onDelete }: CallRoomCardProps) {
  const styles = useThemedStyles(createStyles);
  const { country } = useCurrentUser();
  const isLargeText = useIsLargeText();
  const [alert] = useCurrentAlerts(room.latestAlert ? [room.latestAlert] : []);
  const distance = room.distanceKm > 0 ? ` · ${formatDistance(room.distanceKm, country)}` : '';

  return (
    <Card>
      <View style={[styles.row, isLargeText && styles.topAligned]}>
        <View style={styles.iconFrame}>
          <Icon name={room.isTrafficRoom ? 'traffic-light-outline' : 'headset'} color="primary" />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" numberOfLines={isLargeText ? 3 : 2}>
            {room.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {room.cityName}
            {distance}
          </AppText>
        </View>
        {room.isOwn && (
          <IconAction
            icon="trash-can-outline"
            label={`Delete ${room.name}`}
            color="textSecondary"
            onPress={onDelete}
          />
        )}
      </View>
      {alert && (
        <TagGroup>
          <Tag
            tone="warning"
            icon={alertKinds[alert.kind].icon}
            label={`${formatAlert(alert)} · ${alert.ageLabel}`}
          />
        </TagGroup>
      )}
      <View style={styles.row}>
        <Occupancy room={room} />
        <JoinButton room={room} />
      </View>
    </Card>
  );
}

function Occupancy({ room }: { room: CallRoomSummary }) {
  const styles = useThemedStyles(createStyles);
  const { participants, participantCount, maxParticipants } = room;

  return (
    <View style={styles.occupancy}>
      {participants.slice(0, participantCount).map((user) => (
        <Avatar
          key={user.id}
          id={user.id}
          name={user.displayName}
          imageUrl={user.photoUrl}
          size={28}
        />
      ))}
      {participantCount >= maxParticipants ? (
        <Tag tone="danger" label="Room full" />
      ) : (
        <AppText
          variant="secondary"
          weight={participantCount > 0 ? 'semibold' : 'regular'}
          color={participantCount > 0 ? 'primary' : 'textSecondary'}
        >
          {participantCount > 0 ? `${participantCount} of ${maxParticipants}` : 'Nobody here yet'}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    topAligned: { alignItems: 'flex-start' },
    iconFrame: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.card,
      backgroundColor: colors.primarySurface,
    },
    text: { flex: 1 },
    occupancy: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  });
