import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useGroupList = createPagedQuery(api.endpoints.listGroups);
export const useMemberList = createPagedQuery(api.endpoints.listGroupMembers);
export const usePostList = createPagedQuery(api.endpoints.listGroupPosts);
export const useReplyList = createPagedQuery(api.endpoints.listGroupReplies);
export const useFeedList = createPagedQuery(api.endpoints.listFeed);
