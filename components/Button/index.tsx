import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { LabelIcon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ColorName, ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const labelColors = {
  primary: 'onFill',
  outline: 'primary',
  text: 'primary',
  danger: 'onFill',
} as const satisfies Record<string, ColorName>;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  /** `small` is for rows, cards and headers. */
  size?: 'regular' | 'small';
  icon?: IconName;
  /** Overrides the label colour, for example `danger` on a text button. */
  color?: ColorName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while offline. A regular button also shows "You're offline". */
  requiresConnection?: boolean;
  /** Replaces `label` for screen readers, for example "Join Night Shift". */
  accessibilityLabel?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

/** What a component needs to render a Button on its caller's behalf. */
export type ButtonAction = Pick<
  ButtonProps,
  'label' | 'onPress' | 'icon' | 'isLoading' | 'requiresConnection'
>;

export function Button({ requiresConnection, ...props }: ButtonProps) {
  return requiresConnection ? <ConnectionAwareButton {...props} /> : <BaseButton {...props} />;
}

/** Separate from BaseButton so that other buttons render without the store. */
function ConnectionAwareButton(props: ButtonProps) {
  const { isOffline } = useConnectivity();

  return (
    <BaseButton
      {...props}
      isDisabled={props.isDisabled || isOffline}
      hint={isOffline ? "You're offline" : undefined}
    />
  );
}

function BaseButton({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  color = labelColors[variant],
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  hint,
  maxFontSizeMultiplier,
  style,
}: ButtonProps & { hint?: string }) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isText = variant === 'text';
  const isWrapping = useIsLargeText() && !isText;
  const labelColor = isDisabled ? 'textSecondary' : color;

  return (
    <PressableArea
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      accessibilityHint={hint}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isDisabled && (isText ? styles.disabledText : styles.disabled),
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && <GradientFill />}
      <View
        style={[styles.content, isWrapping && styles.wrappingContent, isLoading && styles.hidden]}
      >
        {icon && (
          <LabelIcon
            name={icon}
            size={isText ? 18 : 20}
            color={labelColor}
            maxFontScale={maxFontSizeMultiplier}
          />
        )}
        <AppText
          variant={isText && size === 'small' ? 'secondary' : 'body'}
          weight="semibold"
          color={labelColor}
          align="center"
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {hint && size === 'regular' && (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {hint}
        </AppText>
      )}
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[labelColor]} style={StyleSheet.absoluteFill} />
      )}
    </PressableArea>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.button,
      overflow: 'hidden',
    },
    regular: { minHeight: sizes.button },
    small: { minHeight: sizes.touchTarget },
    primary: { backgroundColor: colors.primaryFill },
    outline: { borderWidth: 1, borderColor: colors.primary },
    text: { paddingHorizontal: 0 },
    danger: { backgroundColor: colors.dangerFill },
    disabled: { borderColor: colors.border, backgroundColor: colors.border },
    disabledText: { opacity: 0.6 },
    content: { flexDirection: 'row', alignItems: 'center', columnGap: 6, maxWidth: '100%' },
    // The icon moves above a label that needs the whole width.
    wrappingContent: { flexWrap: 'wrap', justifyContent: 'center' },
    label: { flexShrink: 1 },
    hidden: { opacity: 0 },
  });
