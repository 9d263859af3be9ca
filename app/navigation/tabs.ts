import type { IconName } from '@/components/Icon';

import type { Role } from './types';

export type TabName =
  'Feed' | 'Jobs' | 'Directory' | 'Groups' | 'Drivers' | 'MyJobs' | 'Pages' | 'Messages' | 'More';

export interface Tab {
  name: TabName;
  title: string;
  icon: IconName;
  path: string;
  role?: Role;
  deniedMessage?: string;
}

/** Both tab sets, in display order. A tab shows once a feature gives it a component. */
export const tabs: Tab[] = [
  {
    name: 'Feed',
    title: 'Feed',
    icon: 'home-outline',
    path: 'feed',
    role: 'driver',
    deniedMessage: 'The feed is for drivers only',
  },
  {
    name: 'Jobs',
    title: 'Jobs',
    icon: 'briefcase-outline',
    path: 'jobs',
    role: 'driver',
    deniedMessage: 'Job search is for drivers only',
  },
  {
    name: 'Directory',
    title: 'Directory',
    icon: 'domain',
    path: 'directory',
    role: 'driver',
    deniedMessage: 'The directory is for drivers only',
  },
  {
    name: 'Groups',
    title: 'Groups',
    icon: 'account-group-outline',
    path: 'groups',
    role: 'driver',
    deniedMessage: 'Groups are for drivers only',
  },
  {
    name: 'Drivers',
    title: 'Drivers',
    icon: 'steering',
    path: 'drivers',
    role: 'employer',
    deniedMessage: 'Driver search is for employers only',
  },
  {
    name: 'MyJobs',
    title: 'My Jobs',
    icon: 'briefcase-outline',
    path: 'my-jobs',
    role: 'employer',
    deniedMessage: 'Posting jobs is for employers only',
  },
  {
    name: 'Pages',
    title: 'Pages',
    icon: 'domain',
    path: 'pages',
    role: 'employer',
    deniedMessage: 'Managing pages is for employers only',
  },
  { name: 'Messages', title: 'Messages', icon: 'message-outline', path: 'messages' },
  { name: 'More', title: 'More', icon: 'view-grid-outline', path: 'more' },
];
