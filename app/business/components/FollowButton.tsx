import type { BusinessListing } from '@/api/generated';
import { Button } from '@/components/Button';

import { useFollowToggle } from '../hooks/useFollowToggle';

export function FollowButton({ page }: { page: BusinessListing }) {
  const toggleFollow = useFollowToggle(page);

  return (
    <Button
      label={page.isFollowed ? 'Following' : 'Follow'}
      icon={page.isFollowed ? 'check' : 'plus'}
      variant={page.isFollowed ? 'outline' : 'primary'}
      onPress={() => void toggleFollow()}
      requiresConnection
    />
  );
}
