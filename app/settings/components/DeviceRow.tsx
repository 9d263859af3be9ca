import type { DeviceSession } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';
import { formatRelativeTime, formatShortDate, getCalendarDate } from '@/utils/dates';

export function getDeviceName(session: DeviceSession): string {
  return session.deviceName ?? 'Unknown device';
}

/** The current device has no `onSignOut`. */
type DeviceRowProps = { session: DeviceSession; onSignOut?: () => void };

export function DeviceRow({ session, onSignOut }: DeviceRowProps) {
  const name = getDeviceName(session);
  const signedIn = `Signed in: ${formatShortDate(getCalendarDate(session.createdAt))}`;
  const lastUsed = `Last used: ${formatRelativeTime(session.lastUsedAt)}`;

  return (
    <Card>
      <ListRow
        icon="cellphone"
        title={name}
        subtitle={session.isCurrent ? signedIn : `${lastUsed}\n${signedIn}`}
        trailing={
          onSignOut ? (
            <Button
              label="Sign out"
              accessibilityLabel={`Sign out ${name}`}
              variant="outline"
              size="small"
              requiresConnection
              onPress={onSignOut}
            />
          ) : (
            <Tag label="Active now" tone="success" />
          )
        }
      />
    </Card>
  );
}
