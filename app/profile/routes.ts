import type { FeatureRoutes } from '@/app/navigation/types';

import { DriverProfileScreen, LinkedProfileScreen } from './screens/DriverProfileScreen';
import { LicenceEditorScreen } from './screens/LicenceEditorScreen';
import { LicenceScreen } from './screens/LicenceScreen';
import { MyProfileScreen } from './screens/MyProfileScreen';
import { ProfileEditorScreen } from './screens/ProfileEditorScreen';
import { WorkEntryEditorScreen } from './screens/WorkEntryEditorScreen';

export type ProfileParamList = {
  MyProfile: undefined;
  ProfileEditor: undefined;
  WorkEntryEditor: { entryId?: string } | undefined;
  Licence: undefined;
  LicenceEditor: undefined;
  DriverProfile: { userId: string };
  LinkedProfile: { slug: string };
};

const driverOnly = { role: 'driver', deniedMessage: 'Profiles are for drivers only' } as const;

export const profileRoutes: FeatureRoutes<ProfileParamList> = {
  screens: {
    MyProfile: { component: MyProfileScreen, path: 'profile', ...driverOnly },
    ProfileEditor: { component: ProfileEditorScreen, ...driverOnly },
    WorkEntryEditor: { component: WorkEntryEditorScreen, ...driverOnly },
    Licence: { component: LicenceScreen, path: 'profile/licence', ...driverOnly },
    LicenceEditor: { component: LicenceEditorScreen, ...driverOnly },
    DriverProfile: { component: DriverProfileScreen, path: 'drivers/:userId' },
    LinkedProfile: { component: LinkedProfileScreen, path: 'd/:slug' },
  },
};
