import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** What a screen reader announces. An icon without a label is decorative. */
  label?: string;
  /** Scales the icon with the text size. Inside a text, it also sets the line height on Android. */
  isInline?: boolean;
};

export function Icon({ name, size = 24, color = 'text', label, isInline = false }: IconProps) {
  const { colors } = useTheme();

  return (
    <MaterialCommunityIcons
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={isInline}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
