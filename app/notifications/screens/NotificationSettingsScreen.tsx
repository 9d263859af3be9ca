import { View } from 'react-native';

import { type NotificationCategory, useGetPushSettingsQuery } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useToggle } from '@/hooks/useToggle';

import { categories, categorySections, listCategories } from '../categories';
import { PermissionNotice } from '../components/PermissionNotice';
import { pushSettingToggle } from '../pushSettingToggle';

export function NotificationSettingsScreen() {
  const { role } = useCurrentUser();
  const query = useGetPushSettingsQuery();

  return (
    <Screen title="Notification settings">
      <QueryView query={query}>
        {({ disabledCategories, isPushAvailable }) => (
          <>
            <PermissionNotice />
            {role === 'driver' && (
              <Notice
                icon="eye-off-outline"
                message="Your lock screen never shows a job or an employer's name."
              />
            )}
            {categorySections.map((section) => (
              <Section key={section} title={section}>
                <Card>
                  <View>
                    {listCategories(section, role).map((category) => (
                      <CategoryRow
                        key={category}
                        category={category}
                        isEnabled={!disabledCategories.includes(category)}
                      />
                    ))}
                  </View>
                </Card>
              </Section>
            ))}
            <AppText variant="secondary" color="textSecondary">
              {!isPushAvailable && 'Your phone notifies you only while Highbeam is open. '}
              Anything you switch off still shows in the app.
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

type CategoryRowProps = { category: NotificationCategory; isEnabled: boolean };

function CategoryRow({ category, isEnabled }: CategoryRowProps) {
  const { isOffline } = useConnectivity();
  const [isOn, invertValue] = useToggle(pushSettingToggle, category, isEnabled);
  const { title, subtitle, icon } = categories[category];

  return (
    <SwitchRow
      title={title}
      subtitle={subtitle}
      icon={icon}
      value={isOn}
      onValueChange={invertValue}
      isDisabled={isOffline}
    />
  );
}
