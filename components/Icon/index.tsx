import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MAX_ICON_FONT_SCALE } from '@/constants/textStyles';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** What a screen reader announces. An icon without a label is decorative. */
  label?: string;
  /** How far the icon grows with the text size. The default, 1, keeps `size` fixed. */
  maxFontScale?: number;
};

export function Icon({ name, size = 24, color = 'text', label, maxFontScale = 1 }: IconProps) {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={maxFontScale > 1}
      maxFontSizeMultiplier={maxFontScale}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
      style={styles.icon}
    />
  );
}

/** An icon beside a label, which grows with it. If the label has a limit, pass it as `maxFontScale`. */
export function LabelIcon({ maxFontScale = MAX_ICON_FONT_SCALE, ...iconProps }: IconProps) {
  return <Icon {...iconProps} maxFontScale={maxFontScale} />;
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
