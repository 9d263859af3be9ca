import type { UserSummary } from '@/api/generated';
import { shortlistToggle } from '@/app/hireMe/shortlistToggle';
import { IconAction } from '@/components/IconAction';
import { useToggle } from '@/hooks/useToggle';

type ShortlistStarProps = { driver: UserSummary; isShortlisted: boolean };

export function ShortlistStar({ driver, isShortlisted }: ShortlistStarProps) {
  const [isStarred, toggleStar] = useToggle(shortlistToggle, driver.id, isShortlisted);
  const name = driver.displayName;

  return (
    <IconAction
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'star' : 'textSecondary'}
      label={isStarred ? `Remove ${name} from shortlist` : `Shortlist ${name}`}
      onPress={toggleStar}
    />
  );
}
