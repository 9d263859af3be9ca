import { useFeedList } from '@/app/groups/hooks/pagedLists';
import type { FeatureRoutes } from '@/app/navigation/types';

import { FeedScreen } from './screens/FeedScreen';

export type FeedParamList = Record<never, never>;

export const feedRoutes: FeatureRoutes<FeedParamList> = {
  screens: {},
  tabs: { Feed: { component: FeedScreen, prefetchList: () => useFeedList.subscribe({}) } },
};
