import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** The themed `refreshControl` of a scroll view. Android passes the content in as `children`. */
export function PullToRefresh(props: RefreshControlProps) {
  const { colors } = useTheme();

  return (
    <RefreshControl
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      {...props}
    />
  );
}
