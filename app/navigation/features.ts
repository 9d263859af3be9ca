import { type ApplicationParamList, applicationRoutes } from '@/app/applications/routes';
import { type AuthParamList, authRoutes } from '@/app/auth/routes';
import { type BusinessParamList, businessRoutes } from '@/app/business/routes';
import { type CallParamList, callRoutes } from '@/app/calls/routes';
import { type ChatParamList, chatRoutes } from '@/app/chat/routes';
import { type ConnectionParamList, connectionRoutes } from '@/app/connections/routes';
import { type FeedParamList, feedRoutes } from '@/app/feed/routes';
import { type GameParamList, gameRoutes } from '@/app/games/routes';
import { type GroupParamList, groupRoutes } from '@/app/groups/routes';
import { type HireMeParamList, hireMeRoutes } from '@/app/hireMe/routes';
import { type JobParamList, jobRoutes } from '@/app/jobs/routes';
import { type MediaParamList, mediaRoutes } from '@/app/media/routes';
import { moreRoutes } from '@/app/more/routes';
import { type NotificationParamList, notificationRoutes } from '@/app/notifications/routes';
import { type OnboardingParamList, onboardingRoutes } from '@/app/onboarding/routes';
import { type ProfileParamList, profileRoutes } from '@/app/profile/routes';
import { type SettingsParamList, settingsRoutes } from '@/app/settings/routes';
import { type StreamParamList, streamRoutes } from '@/app/streams/routes';
import { type SupportParamList, supportRoutes } from '@/app/support/routes';

import type { RegisteredFeature } from './types';

export type FeatureParamList = AuthParamList &
  OnboardingParamList &
  ProfileParamList &
  HireMeParamList &
  JobParamList &
  ApplicationParamList &
  BusinessParamList &
  FeedParamList &
  GroupParamList &
  ConnectionParamList &
  ChatParamList &
  MediaParamList &
  CallParamList &
  StreamParamList &
  GameParamList &
  NotificationParamList &
  SupportParamList &
  SettingsParamList;

export const features: RegisteredFeature[] = [
  authRoutes,
  onboardingRoutes,
  profileRoutes,
  hireMeRoutes,
  jobRoutes,
  applicationRoutes,
  businessRoutes,
  feedRoutes,
  groupRoutes,
  connectionRoutes,
  chatRoutes,
  mediaRoutes,
  callRoutes,
  streamRoutes,
  gameRoutes,
  notificationRoutes,
  supportRoutes,
  settingsRoutes,
  moreRoutes,
];
