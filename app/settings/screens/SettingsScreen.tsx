import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { getApiUrl } from '@/config/apiUrl';
import { useDevice } from '@/device/DeviceContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { type PreferencesState, selectTheme, themeChanged } from '@/store/preferencesSlice';
import { notifyError } from '@/utils/toast';

const themeOptions: { value: PreferencesState['theme']; label: string; icon: IconName }[] = [
  { value: 'system', label: 'Match my phone', icon: 'cellphone' },
  { value: 'light', label: 'Light', icon: 'white-balance-sunny' },
  { value: 'dark', label: 'Dark', icon: 'weather-night' },
];

export function SettingsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(selectTheme);
  const { links } = useDevice();

  function openPage(path: string) {
    links.openUrl(getApiUrl() + path).catch(() => notifyError("We couldn't open your browser."));
  }

  return (
    <Screen title="Settings" isScrollable>
      <Card>
        <ListRow
          title="Notifications"
          subtitle="Choose what reaches your phone"
          icon="bell-outline"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </Card>
      <Section title="Appearance">
        <Card>
          <View role="radiogroup" aria-label="Appearance">
            {themeOptions.map(({ value, label, icon }) => (
              <ListRow
                key={value}
                title={label}
                icon={icon}
                choice={{ role: 'radio', isChecked: value === theme }}
                onPress={() => dispatch(themeChanged(value))}
              />
            ))}
          </View>
        </Card>
      </Section>
      <Section title="Privacy">
        <Card>
          <ListRow
            title="Blocked users"
            icon="account-cancel-outline"
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </Card>
      </Section>
      <Section title="About">
        <Card>
          <View>
            <ListRow
              title="Terms of use"
              icon="file-document-outline"
              onPress={() => openPage('/terms')}
            />
            <ListRow
              title="Privacy policy"
              icon="shield-lock-outline"
              onPress={() => openPage('/privacy')}
            />
          </View>
        </Card>
      </Section>
      <AppText variant="secondary" color="textSecondary" align="center">
        Highbeam {Constants.expoConfig?.version}
      </AppText>
    </Screen>
  );
}
