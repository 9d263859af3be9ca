import { skipToken } from '@reduxjs/toolkit/query';

import { useGetTrafficRoomQuery } from '@/api/generated';
import { Card } from '@/components/Card';
import { LabelIcon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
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
    <Card variant="tinted">
      <ListRow
        leading={<LabelIcon name="headset" size={26} color="primary" />}
        title={room.name}
        subtitle={`${formatCount(room.participantCount, 'driver')} talking now`}
        trailing={<JoinButton room={room} />}
      />
    </Card>
  );
}
