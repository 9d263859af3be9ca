import { useNavigation } from '@react-navigation/native';

import { useGetUnreadNotificationCountQuery } from '@/api/generated';
import { IconAction } from '@/components/IconAction';

/** The last header action of each tab. */
export function NotificationBell() {
  const navigation = useNavigation();
  const { unreadCount } = useGetUnreadNotificationCountQuery(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.unreadCount ?? 0 }),
  });

  return (
    <IconAction
      icon="bell-outline"
      label="Notifications"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
