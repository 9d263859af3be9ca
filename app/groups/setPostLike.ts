import { api, type GroupPost } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import type { AppThunk } from '@/store/types';
import { notifyError } from '@/utils/toast';

import { useFeedList, usePostList } from './hooks/pagedLists';

/** The user's latest choice for each post that has a request in flight. */
const pendingLikesByPostId = new Map<string, boolean>();

function patchLike(postId: string, isLiked: boolean): AppThunk {
  function applyLike(post: GroupPost | undefined) {
    if (!post || post.isLiked === isLiked) return;
    post.isLiked = isLiked;
    post.likeCount += isLiked ? 1 : -1;
  }
  const isMatch = (item: { id: string }) => item.id === postId;

  return (dispatch) => {
    dispatch(useFeedList.patchItem(isMatch, (item) => applyLike(item.groupPost)));
    dispatch(usePostList.patchItem(isMatch, applyLike));
    dispatch(api.util.updateQueryData('getGroupPost', { postId }, applyLike));
  };
}

/**
 * Shows the like at once in every cached copy of the post, and rolls it back on failure. A post
 * has one request in flight at a time, so rapid taps cannot reach the server out of order.
 */
export function setPostLike(postId: string, isLiked: boolean): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const isSending = pendingLikesByPostId.has(postId);
    pendingLikesByPostId.set(postId, isLiked);
    dispatch(patchLike(postId, isLiked));
    if (isSending) return;

    let isLikedOnServer = !isLiked;
    try {
      while (pendingLikesByPostId.get(postId) !== isLikedOnServer) {
        const endpoint = api.endpoints[isLikedOnServer ? 'unlikeGroupPost' : 'likeGroupPost'];
        await dispatch(endpoint.initiate({ postId }, { track: false })).unwrap();
        isLikedOnServer = !isLikedOnServer;
      }
    } catch (error) {
      notifyError(getErrorMessage(error));
    }
    pendingLikesByPostId.delete(postId);
    dispatch(patchLike(postId, isLikedOnServer));
  };
}
