import type { FeatureRoutes } from '@/app/navigation/types';

import { useGroupList } from './hooks/pagedLists';
import { GroupEditorScreen } from './screens/GroupEditorScreen';
import { GroupListScreen } from './screens/GroupListScreen';
import { GroupMembersScreen } from './screens/GroupMembersScreen';
import { GroupScreen } from './screens/GroupScreen';
import { PostEditorScreen } from './screens/PostEditorScreen';
import { PostScreen } from './screens/PostScreen';
import { ShareJobScreen } from './screens/ShareJobScreen';

export type GroupParamList = {
  Group: { groupId: string };
  GroupMembers: { groupId: string };
  /** Creates a group unless `groupId` is given. */
  GroupEditor: { groupId?: string } | undefined;
  GroupPost: { postId: string };
  /** Edits `postId`, or creates a post that shares `jobId` if that is given. */
  GroupPostEditor: { groupId: string; groupName: string; postId?: string; jobId?: string };
  ShareJobToGroup: { jobId: string };
};

const driversOnly = { role: 'driver', deniedMessage: 'Groups are for drivers only' } as const;

export const groupRoutes: FeatureRoutes<GroupParamList> = {
  screens: {
    Group: { component: GroupScreen, path: 'groups/:groupId', ...driversOnly },
    GroupMembers: {
      component: GroupMembersScreen,
      path: 'groups/:groupId/members',
      ...driversOnly,
    },
    GroupEditor: { component: GroupEditorScreen, ...driversOnly },
    GroupPost: { component: PostScreen, path: 'posts/:postId', ...driversOnly },
    GroupPostEditor: { component: PostEditorScreen, ...driversOnly },
    ShareJobToGroup: { component: ShareJobScreen, ...driversOnly },
  },
  tabs: {
    Groups: {
      component: GroupListScreen,
      prefetchList: () => useGroupList.subscribe({ filter: 'joined' }),
    },
  },
};
