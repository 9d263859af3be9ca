import type { BusinessListing } from '@/api/generated';
import { followToggle } from '@/app/business/followToggle';
import { Button } from '@/components/Button';
import { useToggle } from '@/hooks/useToggle';

export function FollowButton({ page }: { page: BusinessListing }) {
  const [isFollowed, toggleFollow] = useToggle(followToggle, page.id, page.isFollowed);

  return (
    <Button
      label={isFollowed ? 'Following' : 'Follow'}
      icon={isFollowed ? 'check' : 'plus'}
      variant={isFollowed ? 'outline' : 'primary'}
      onPress={toggleFollow}
      requiresConnection
    />
  );
}
