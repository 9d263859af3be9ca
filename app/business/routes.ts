import { api, type NewsPostSummary } from '@/api/generated';
import type { FeatureRoutes } from '@/app/navigation/types';

import { useBusinessList } from './hooks/useBusinessList';
import { BusinessJobsScreen } from './screens/BusinessJobsScreen';
import { BusinessPageScreen } from './screens/BusinessPageScreen';
import { DirectoryScreen } from './screens/DirectoryScreen';
import { NewsEditorScreen } from './screens/NewsEditorScreen';
import { OwnPageListScreen } from './screens/OwnPageListScreen';
import { PageEditorScreen } from './screens/PageEditorScreen';

export type BusinessParamList = {
  BusinessPage: { pageId: string };
  BusinessJobs: { pageId: string; name: string };
  PageEditor: { pageId?: string } | undefined;
  NewsEditor: { pageId: string; post?: NewsPostSummary };
};

export const businessRoutes: FeatureRoutes<BusinessParamList> = {
  screens: {
    BusinessPage: { component: BusinessPageScreen, path: 'b/:pageId' },
    BusinessJobs: { component: BusinessJobsScreen },
    PageEditor: { component: PageEditorScreen, role: 'employer' },
    NewsEditor: { component: NewsEditorScreen, role: 'employer' },
  },
  tabs: {
    Directory: { component: DirectoryScreen, prefetchList: () => useBusinessList.subscribe({}) },
    Pages: {
      component: OwnPageListScreen,
      prefetchList: () => api.endpoints.listOwnPages.initiate(),
    },
  },
};
