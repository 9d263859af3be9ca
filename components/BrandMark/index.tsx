import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { brandMark } from '@/constants/brandMark';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type BrandMarkProps = {
  size?: number;
  /** Shows "Highbeam" after the mark. */
  hasName?: boolean;
  /** Uses the colours for a dark illustration or gradient, in either theme. */
  isOnDark?: boolean;
};

export function BrandMark({ size = 28, hasName = false, isOnDark = false }: BrandMarkProps) {
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label="Highbeam" style={styles.row}>
      <Svg width={size} height={size} viewBox={brandMark.viewBox}>
        <Path
          d={brandMark.path}
          fill="none"
          stroke={isOnDark ? colors.brandAccent : colors.primary}
          strokeWidth={brandMark.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      {hasName && (
        <AppText
          variant="sheetTitle"
          weight="semibold"
          allowFontScaling={false}
          color={isOnDark ? 'onFill' : 'text'}
        >
          Highbeam
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
