import {
  api,
  type InboxNotification,
  useGetUnreadNotificationCountQuery,
  useMarkAllNotificationsReadMutation,
} from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import { getErrorMessage } from '@/api/problem';
import type { ScreenProps } from '@/app/navigation/types';
import { CardSkeleton } from '@/components/CardSkeleton';
import { EmptyState } from '@/components/EmptyState';
import { IconAction } from '@/components/IconAction';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';
import { notifyError } from '@/utils/toast';

import { openNotification } from '../actions';
import { NotificationCard } from '../components/NotificationCard';
import { PermissionNotice } from '../components/PermissionNotice';

/** The server's count stops here. */
const MAX_UNREAD_COUNT = 100;

const useNotificationList = createPagedQuery(api.endpoints.listNotifications);

export function NotificationListScreen({ navigation }: ScreenProps<'Notifications'>) {
  const dispatch = useAppDispatch();
  const isDriver = useCurrentUser().role === 'driver';
  const result = useNotificationList({});
  const unreadCount = useGetUnreadNotificationCountQuery().data?.unreadCount ?? 0;
  const [markAllRead, { isLoading: isMarking }] = useMarkAllNotificationsReadMutation();

  async function handleMarkAllRead() {
    const { error } = await markAllRead();
    if (error) notifyError(getErrorMessage(error));
  }

  function renderNotification(notification: InboxNotification) {
    return (
      <NotificationCard
        notification={notification}
        onPress={() => dispatch(openNotification(notification))}
      />
    );
  }

  return (
    <Screen
      title="Notifications"
      dataUpdatedAt={result.updatedAt}
      dataLabel="notifications"
      actions={
        <IconAction
          icon="cog-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        result={result}
        renderItem={renderNotification}
        keyExtractor={({ id }) => id}
        skeleton={<CardSkeleton lineCount={0} avatarShape="circle" />}
        header={
          <>
            <PermissionNotice />
            {result.items.length > 0 && (
              <Section
                title={formatUnreadCount(unreadCount)}
                action={
                  unreadCount > 0
                    ? {
                        label: 'Mark all read',
                        icon: 'check-all',
                        onPress: handleMarkAllRead,
                        isLoading: isMarking,
                        requiresConnection: true,
                      }
                    : undefined
                }
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message={
              isDriver
                ? 'Replies to your applications, job alerts and licence reminders will show here.'
                : 'New applicants and connection requests will show here.'
            }
            action={{
              label: isDriver ? 'Browse jobs' : 'Find drivers',
              onPress: () => navigation.popTo('Home', { screen: isDriver ? 'Jobs' : 'Drivers' }),
            }}
          />
        }
      />
    </Screen>
  );
}

function formatUnreadCount(unreadCount: number): string {
  if (unreadCount === 0) return "You're up to date";
  return `${unreadCount < MAX_UNREAD_COUNT ? unreadCount : '99+'} unread`;
}
