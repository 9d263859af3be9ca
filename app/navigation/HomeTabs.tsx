import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';

import { createTabIcon, TabBar } from '@/components/TabBar';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { isRoleAllowed } from './access';
import { useRouteTable } from './routeTable';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

type BadgeUpdaterProps = {
  navigation: BottomTabBarProps['descriptors'][string]['navigation'];
  useBadgeCount: () => number | undefined;
};

/** Runs a tab's badge hook outside its screen, which mounts only on the first visit. */
function BadgeUpdater({ navigation, useBadgeCount }: BadgeUpdaterProps) {
  const badgeCount = useBadgeCount();
  useEffect(() => navigation.setOptions({ tabBarBadge: badgeCount }), [badgeCount, navigation]);
  return null;
}

function TabBarWithBadges(props: BottomTabBarProps) {
  const { tabs } = useRouteTable();
  return (
    <>
      {Object.values(props.descriptors).map(({ route, navigation }) => {
        const useBadgeCount = tabs.find(({ name }) => name === route.name)?.useBadgeCount;
        return (
          useBadgeCount && (
            <BadgeUpdater key={route.key} navigation={navigation} useBadgeCount={useBadgeCount} />
          )
        );
      })}
      <TabBar {...props} />
    </>
  );
}

export function HomeTabs() {
  const { role } = useCurrentUser();
  const tabs = useRouteTable().tabs.filter((tab) => isRoleAllowed(tab, role));

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBarWithBadges {...props} />}
    >
      {tabs.map(({ name, component, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title, tabBarIcon: createTabIcon(icon) }}
        />
      ))}
    </Tabs.Navigator>
  );
}
