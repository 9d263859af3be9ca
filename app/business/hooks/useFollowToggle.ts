import {
  api,
  type BusinessListing,
  useFollowBusinessPageMutation,
  useUnfollowBusinessPageMutation,
} from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useAppDispatch } from '@/store/hooks';
import { notifyError, notifySuccess } from '@/utils/toast';

/** Returns a function that follows or unfollows `page` at once, and rolls back on failure. */
export function useFollowToggle({ id: pageId, isFollowed }: BusinessListing) {
  const dispatch = useAppDispatch();
  const [followPage] = useFollowBusinessPageMutation();
  const [unfollowPage] = useUnfollowBusinessPageMutation();

  return async function toggleFollow() {
    const patch = dispatch(
      api.util.updateQueryData('getBusinessPage', { pageId }, (page) => {
        page.isFollowed = !isFollowed;
        page.followerCount += isFollowed ? -1 : 1;
      }),
    );
    const { error } = await (isFollowed ? unfollowPage : followPage)({ pageId });
    if (error) {
      patch.undo();
      notifyError(getErrorMessage(error));
    } else if (!isFollowed) {
      notifySuccess('Their news will show in your Feed');
    }
  };
}
