import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/AppText';
import { Icon, LabelIcon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { maxFontScales } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { isolateName } from '@/utils/names';

type VerifiedNameProps = Pick<AppTextProps, 'variant' | 'weight' | 'color' | 'numberOfLines'> & {
  name: string;
  isVerified?: boolean;
  markSize?: number;
  /** What a screen reader announces for the mark. */
  markLabel?: string;
};

/**
 * A name, with the verified mark if `isVerified`. The mark is beside a name that can be truncated.
 * Without `numberOfLines`, or with large text, the name shows whole and the mark follows its last word.
 */
export function VerifiedName({
  name,
  isVerified,
  markSize = 16,
  markLabel = 'Verified',
  numberOfLines,
  ...textProps
}: VerifiedNameProps) {
  const isMarkInline = useIsLargeText() || !numberOfLines;
  const markProps = { name: 'check-decagram', size: markSize, color: 'primary' } as const;

  if (isVerified && isMarkInline) {
    // A phone's screen reader ignores the label of nested text. On Android, the mark also sets the
    // line height, so it grows exactly as the name does.
    return (
      <AppText {...textProps} aria-label={`${name} ${markLabel}`}>
        {`${isolateName(name)}\u00a0`}
        <Icon {...markProps} maxFontScale={maxFontScales[textProps.variant ?? 'body']} />
      </AppText>
    );
  }
  return (
    <View style={styles.row}>
      <AppText {...textProps} numberOfLines={numberOfLines} style={styles.name}>
        {name}
      </AppText>
      {isVerified && <LabelIcon {...markProps} label={markLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1, minWidth: 0 },
});
