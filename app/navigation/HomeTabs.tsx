import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, useEffect } from 'react';

import { createTabIcon, TabBar } from '@/components/TabBar';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { isRoleAllowed } from './access';
import { useRouteTable } from './routeTable';
import { TabPrefetcher } from './TabPrefetcher';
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

function HomeTabBar(props: BottomTabBarProps) {
  const { tabs } = useRouteTable();
  return (
    <>
      {Object.values(props.descriptors).map(({ route, navigation }) => {
        const { useBadgeCount, prefetchList } = tabs.find(({ name }) => name === route.name) ?? {};
        return (
          <Fragment key={route.key}>
            {useBadgeCount && (
              <BadgeUpdater navigation={navigation} useBadgeCount={useBadgeCount} />
            )}
            {prefetchList && <TabPrefetcher navigation={navigation} prefetchList={prefetchList} />}
          </Fragment>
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
      tabBar={(props) => <HomeTabBar {...props} />}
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
