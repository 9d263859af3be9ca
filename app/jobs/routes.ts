import type { FeatureRoutes } from '@/app/navigation/types';

import { useOwnJobList } from './jobLists';
import { prefetchJobList } from './prefetchJobList';
import { InviteDriverScreen } from './screens/InviteDriverScreen';
import { JobDetailScreen } from './screens/JobDetailScreen';
import { JobEditorScreen } from './screens/JobEditorScreen';
import { JobListScreen } from './screens/JobListScreen';
import { MyJobsScreen } from './screens/MyJobsScreen';
import { SavedJobsScreen } from './screens/SavedJobsScreen';

export type JobParamList = {
  JobDetail: { jobId: string };
  SavedJobs: undefined;
  /** Without `jobId`, creates a job on `pageId` or on the employer's first page. */
  JobEditor: { jobId?: string; pageId?: string; mode?: 'duplicate' | 'reopen' } | undefined;
  InviteDriver: { driverId: string; driverName?: string };
};

const deniedToDrivers = 'Posting jobs is for employers only';

export const jobRoutes: FeatureRoutes<JobParamList> = {
  screens: {
    JobDetail: { component: JobDetailScreen, path: 'j/:jobId' },
    SavedJobs: {
      component: SavedJobsScreen,
      path: 'saved-jobs',
      role: 'driver',
      deniedMessage: 'Saved jobs are for drivers only',
    },
    JobEditor: { component: JobEditorScreen, role: 'employer', deniedMessage: deniedToDrivers },
    InviteDriver: {
      component: InviteDriverScreen,
      path: 'invite/:driverId',
      role: 'employer',
      deniedMessage: deniedToDrivers,
    },
  },
  tabs: {
    Jobs: { component: JobListScreen, prefetchList: prefetchJobList },
    MyJobs: { component: MyJobsScreen, prefetchList: () => useOwnJobList.subscribe({}) },
  },
};
