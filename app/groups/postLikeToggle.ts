import { api, type GroupPost } from '@/api/generated';
import { createToggle } from '@/store/createToggle';

import { useFeedList, usePostList } from './hooks/pagedLists';

/** Returns the like count of `post` once the viewer's like is `isLiked`. */
export function getLikeCount(post: GroupPost, isLiked: boolean): number {
  return post.likeCount + Number(isLiked) - Number(post.isLiked);
}

export const postLikeToggle = createToggle({
  name: 'pendingPostLikes',
  sendRequest({ id: postId, isOn }, dispatch) {
    const endpoint = isOn ? api.endpoints.likeGroupPost : api.endpoints.unlikeGroupPost;
    return dispatch(endpoint.initiate({ postId }, { track: false })).unwrap();
  },
  updateCache({ id: postId, isOn }, dispatch) {
    const isMatch = (item: { id: string }) => item.id === postId;
    function applyLike(post: GroupPost | undefined) {
      if (!post) return;
      post.likeCount = getLikeCount(post, isOn);
      post.isLiked = isOn;
    }
    dispatch(useFeedList.patchItem(isMatch, (item) => applyLike(item.groupPost)));
    dispatch(usePostList.patchItem(isMatch, applyLike));
    dispatch(api.util.updateQueryData('getGroupPost', { postId }, applyLike));
  },
});
