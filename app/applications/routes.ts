import type { FeatureRoutes } from '@/app/navigation/types';

import { ApplicationListener } from './components/ApplicationListener';
import { ApplicantsScreen } from './screens/ApplicantsScreen';
import { ApplicationDetailScreen } from './screens/ApplicationDetailScreen';
import { MyApplicationsScreen } from './screens/MyApplicationsScreen';

export type ApplicationParamList = {
  MyApplications: undefined;
  ApplicationDetail: { applicationId: string };
  Applicants: { jobId: string };
};

const deniedToEmployers = 'Applying is for drivers only';

export const applicationRoutes: FeatureRoutes<ApplicationParamList> = {
  SignedInComponent: ApplicationListener,
  screens: {
    MyApplications: {
      component: MyApplicationsScreen,
      path: 'applications',
      role: 'driver',
      deniedMessage: deniedToEmployers,
      moreTile: { label: 'Applications', icon: 'send-check-outline', order: 20 },
    },
    ApplicationDetail: {
      component: ApplicationDetailScreen,
      path: 'applications/:applicationId',
      role: 'driver',
      deniedMessage: deniedToEmployers,
    },
    Applicants: {
      component: ApplicantsScreen,
      path: 'my-jobs/:jobId/applicants',
      role: 'employer',
      deniedMessage: 'Applicants are for employers only',
    },
  },
};
