import { skipToken } from '@reduxjs/toolkit/query';
import { StyleSheet, View } from 'react-native';

import { useGetTrafficRoomQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatCount } from '@/utils/text';

import { useLiveOccupancy } from '../hooks/useLiveOccupancy';
import { JoinButton } from './JoinButton';

/** Shows the traffic room of the driver's city while somebody is in it. */
export function TrafficRoomBanner() {
  const { city } = useCurrentUser();
  const { isOffline } = useConnectivity();
  const { currentData } = useGetTrafficRoomQuery(city ? { cityId: city.id } : skipToken);
  const [room] = useLiveOccupancy(currentData ? [currentData] : []);
  if (!room || room.participantCount === 0 || isOffline) return null;

  return (
    <Card variant="tinted" style={styles.card}>
      <Icon name="headset" size={26} color="primary" />
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={2}>
          {room.name}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {formatCount(room.participantCount, 'driver')} talking now
        </AppText>
      </View>
      <JoinButton room={room} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
