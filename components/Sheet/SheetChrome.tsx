import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Pressable, StyleSheet, View } from 'react-native';

import { lightColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';

// These replace the library's defaults, which screen readers announce as unnamed sliders.

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

export function SheetBackdrop({
  onPress,
  style,
  ...backdropProps
}: BottomSheetBackdropProps & { onPress: () => void }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

// Both colours suit either theme.
const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: lightColors.inputBorder,
  },
  backdrop: { backgroundColor: lightColors.scrim },
});
