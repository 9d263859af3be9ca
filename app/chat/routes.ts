import type { FeatureRoutes } from '@/app/navigation/types';

import { ChatListener } from './components/ChatListener';
import { useConversationList } from './hooks/useConversationList';
import { useInboxBadgeCount } from './hooks/useInboxBadgeCount';
import { ChatScreen } from './screens/ChatScreen';
import { ConversationListScreen } from './screens/ConversationListScreen';

export type ChatParamList = {
  /** `shouldAcceptRequest` accepts the user's pending request, as an applicant's Message does. */
  Chat: { userId: string; shouldAcceptRequest?: boolean };
};

export const chatRoutes: FeatureRoutes<ChatParamList> = {
  screens: {
    Chat: { component: ChatScreen, path: 'chat/:userId' },
  },
  tabs: {
    Messages: {
      component: ConversationListScreen,
      useBadgeCount: useInboxBadgeCount,
      prefetchList: () => useConversationList.subscribe({}),
    },
  },
  SignedInComponent: ChatListener,
};
