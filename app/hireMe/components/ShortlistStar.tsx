import { selectionAsync } from 'expo-haptics';

import type { UserSummary } from '@/api/generated';
import { IconAction } from '@/components/IconAction';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { selectPendingStars, setShortlisted } from '../shortlistToggle';

type ShortlistStarProps = { driver: UserSummary; isShortlisted: boolean };

export function ShortlistStar({ driver, isShortlisted }: ShortlistStarProps) {
  const dispatch = useAppDispatch();
  const isStarred =
    useAppSelector((state) => selectPendingStars(state)[driver.id]) ?? isShortlisted;
  const name = driver.displayName;

  function toggleStar() {
    void selectionAsync();
    void dispatch(setShortlisted({ driverId: driver.id, isShortlisted: !isStarred }));
  }

  return (
    <IconAction
      icon={isStarred ? 'star' : 'star-outline'}
      color={isStarred ? 'star' : 'textSecondary'}
      label={isStarred ? `Remove ${name} from shortlist` : `Shortlist ${name}`}
      onPress={toggleStar}
    />
  );
}
