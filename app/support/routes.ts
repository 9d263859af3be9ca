import type { FeatureRoutes } from '@/app/navigation/types';

import type { ReportTarget } from './components/ReportForm';
import { GeneralReportScreen } from './screens/GeneralReportScreen';
import { NewTicketScreen } from './screens/NewTicketScreen';
import { ReportScreen } from './screens/ReportScreen';
import { SupportScreen } from './screens/SupportScreen';
import { TicketScreen } from './screens/TicketScreen';

export type SupportParamList = {
  Report: ReportTarget;
  GeneralReport: undefined;
  Support: undefined;
  NewTicket: undefined;
  Ticket: { ticketId: string };
};

export const supportRoutes: FeatureRoutes<SupportParamList> = {
  screens: {
    Support: {
      component: SupportScreen,
      path: 'support',
      moreTile: { label: 'Support', icon: 'lifebuoy', order: 80 },
    },
    NewTicket: { component: NewTicketScreen, path: 'support/new' },
    Ticket: { component: TicketScreen, path: 'support/tickets/:ticketId' },
    Report: { component: ReportScreen },
    GeneralReport: {
      component: GeneralReportScreen,
      path: 'report',
      moreTile: { label: 'Report content', icon: 'flag-outline', order: 90 },
    },
  },
};
