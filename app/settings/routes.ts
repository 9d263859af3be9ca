import type { Destination } from '@/app/auth/signInForm';
import type { FeatureRoutes } from '@/app/navigation/types';

import { AccountEditorScreen } from './screens/AccountEditorScreen';
import { AddContactScreen } from './screens/AddContactScreen';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { DeviceListScreen } from './screens/DeviceListScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { VerifyContactScreen } from './screens/VerifyContactScreen';

export type SettingsParamList = {
  Settings: undefined;
  AccountEditor: undefined;
  DeviceList: undefined;
  AddContact: { type: 'email' | 'phone' };
  VerifyContact: { destination: Destination; retryAfterSeconds: number };
  DeleteAccount: undefined;
};

export const settingsRoutes: FeatureRoutes<SettingsParamList> = {
  screens: {
    Settings: {
      component: SettingsScreen,
      path: 'settings',
      moreTile: { label: 'Settings', icon: 'cog-outline', order: 70 },
    },
    AccountEditor: { component: AccountEditorScreen, role: 'employer' },
    DeviceList: { component: DeviceListScreen, path: 'settings/devices' },
    AddContact: { component: AddContactScreen },
    VerifyContact: { component: VerifyContactScreen },
    DeleteAccount: { component: DeleteAccountScreen },
  },
};
