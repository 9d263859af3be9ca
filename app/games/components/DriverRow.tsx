import type { ReactNode } from 'react';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ListRow';

type DriverRowProps = {
  user: UserSummary;
  title?: string;
  subtitle?: string;
  trailing?: ReactNode;
};

export function DriverRow({ user, title = user.displayName, ...rowProps }: DriverRowProps) {
  return (
    <ListRow
      title={title}
      leading={<Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={40} />}
      {...rowProps}
    />
  );
}
