import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { useColumnCount } from './useColumnCount';

const TRACK_PADDING = 3;

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Switches between two to four views of one screen. With large text, it becomes an even grid. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useThemedStyles(createStyles);
  const columnCount = useColumnCount(options.map(({ label }) => label));
  const isGrid = columnCount < options.length;

  return (
    <View role="tablist" style={[styles.track, isGrid && styles.wrappingTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, { width: `${100 / columnCount}%` }]}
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
