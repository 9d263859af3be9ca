import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { appendUnreadCount, CountBadge } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const ICON_SIZE = 24;

/** Returns the `tabBarIcon` option of a tab. */
export function createTabIcon(name: IconName) {
  return function TabIcon({ focused }: { focused: boolean }) {
    return <Icon name={name} size={ICON_SIZE} color={focused ? 'primary' : 'textSecondary'} />;
  };
}

/** Reads each tab's `title`, `tabBarIcon` and numeric `tabBarBadge` options. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options ?? {};
        const label = options.title ?? route.name;
        const badgeCount = Number(options.tabBarBadge ?? 0);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (isSelected || event.defaultPrevented) return;
          void selectionAsync();
          navigation.navigate(route.name, route.params);
        }

        return (
          <PressableArea
            key={route.key}
            role="tab"
            aria-label={appendUnreadCount(label, badgeCount)}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <View>
              {options.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
              <CountBadge count={badgeCount} style={styles.badge} />
            </View>
            <AppText variant="tabLabel" color={color} numberOfLines={1} allowFontScaling={false}>
              {label}
            </AppText>
          </PressableArea>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingTop: 6,
      paddingHorizontal: spacing.xs,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.background,
    },
    // A tab's width follows its label, so that six labels fit in 320 px without truncation.
    tab: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minWidth: '15%',
      height: 54,
      paddingHorizontal: 3,
      borderRadius: radii.tab,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
    badge: { position: 'absolute', top: -5, left: 15 },
  });
