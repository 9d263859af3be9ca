import type { FeatureRoutes } from '@/app/navigation/types';

import type { ReportTarget } from './components/ReportForm';
import { GeneralReportScreen } from './screens/GeneralReportScreen';
import { ReportScreen } from './screens/ReportScreen';

export type SupportParamList = {
  Report: ReportTarget;
  GeneralReport: undefined;
};

export const supportRoutes: FeatureRoutes<SupportParamList> = {
  screens: {
    Report: { component: ReportScreen },
    GeneralReport: {
      component: GeneralReportScreen,
      path: 'report',
      moreTile: { label: 'Report content', icon: 'flag-outline', order: 90 },
    },
  },
};
