import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';

export function AccountCard() {
  const user = useCurrentUser();
  const roleLabel = user.role === 'driver' ? 'Driver' : 'Employer';

  return (
    <Card>
      <ListRow
        leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={52} />}
        title={user.displayName}
        subtitle={user.city ? `${roleLabel} · ${user.city.name}` : roleLabel}
        isVerified={user.isVerified}
      />
    </Card>
  );
}
