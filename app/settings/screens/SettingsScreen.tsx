import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

import { ContactRows } from '../components/ContactRows';
import { DataExportRow } from '../components/DataExportRow';
import { PublicLinkRow } from '../components/PublicLinkRow';
import { RowGroup } from '../components/RowGroup';
import { ThemeChoice } from '../components/ThemeChoice';

const webPages = [
  { path: '/terms', title: 'Terms of use', icon: 'file-document-outline' },
  { path: '/privacy', title: 'Privacy policy', icon: 'shield-lock-outline' },
  { path: '/credits', title: 'Credits', icon: 'information-outline' },
] as const;

export function SettingsScreen() {
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  const openWebPage = useOpenWebPage();

  return (
    <Screen title="Settings" isScrollable>
      <RowGroup title="Account">
        {role === 'employer' && (
          <ListRow
            title="Your details"
            subtitle="Name, photo and city"
            icon="account-edit-outline"
            onPress={() => navigation.navigate('AccountEditor')}
          />
        )}
        <ContactRows />
        <ListRow
          title="Signed-in devices"
          icon="cellphone-link"
          onPress={() => navigation.navigate('DeviceList')}
        />
        <ListRow
          title="Notifications"
          icon="bell-outline"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </RowGroup>
      <RowGroup title="Appearance">
        <ThemeChoice />
      </RowGroup>
      <RowGroup title="Privacy">
        {role === 'driver' && <PublicLinkRow />}
        <ListRow
          title="Blocked users"
          icon="account-cancel-outline"
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <DataExportRow />
      </RowGroup>
      <RowGroup title="About">
        {webPages.map(({ path, title, icon }) => (
          <ListRow key={path} title={title} icon={icon} onPress={() => openWebPage(path)} />
        ))}
      </RowGroup>
      <AppText variant="secondary" color="textSecondary" align="center">
        Highbeam {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
