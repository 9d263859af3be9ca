import { View } from 'react-native';

import {
  api,
  type NotificationCategory,
  useGetPushSettingsQuery,
  useUpdatePushSettingMutation,
} from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppDispatch } from '@/store/hooks';
import { notifyError } from '@/utils/toast';

import { categories, categorySections, listCategories } from '../categories';
import { PermissionNotice } from '../components/PermissionNotice';

export function NotificationSettingsScreen() {
  const dispatch = useAppDispatch();
  const { role } = useCurrentUser();
  const { isOffline } = useConnectivity();
  const query = useGetPushSettingsQuery();
  const [updateSetting] = useUpdatePushSettingMutation();

  async function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean) {
    const patch = dispatch(
      api.util.updateQueryData('getPushSettings', undefined, (settings) => {
        const others = settings.disabledCategories.filter((other) => other !== category);
        settings.disabledCategories = isEnabled ? others : [...others, category];
      }),
    );
    const { error } = await updateSetting({ updatePushSettingRequest: { category, isEnabled } });
    if (!error) return;
    patch.undo();
    notifyError(getErrorMessage(error));
  }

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
                      <SwitchRow
                        key={category}
                        title={categories[category].title}
                        subtitle={categories[category].subtitle}
                        icon={categories[category].icon}
                        value={!disabledCategories.includes(category)}
                        onValueChange={(isEnabled) => void setCategoryEnabled(category, isEnabled)}
                        isDisabled={isOffline}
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
