import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useThemedStyles } from '@/hooks/useThemedStyles';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Switches between two to four views of one screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();

  return (
    <View role="tablist" style={[styles.track, isLargeText && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, isLargeText ? styles.labelWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="secondary"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    track: { flexDirection: 'row', borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
    wrappingTrack: { flexWrap: 'wrap' },
    target: { minHeight: sizes.touchTarget, padding: TRACK_PADDING },
    equalWidth: { flex: 1 },
    labelWidth: { flexGrow: 1, maxWidth: '100%' },
    segment: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.xs,
      borderRadius: radii.card - TRACK_PADDING,
      borderWidth: 1,
      borderColor: colors.transparent,
    },
    selected: { borderColor: colors.border, backgroundColor: colors.background },
  });
