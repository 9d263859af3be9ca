import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { radii, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Floats over the list, so that its appearance moves nothing. */
export function NewPostsPill({ onPress }: { onPress: () => void }) {
  // With large text, the Go live action reaches the middle of the list's first row.
  const edgeStyle = useIsLargeText() ? styles.bottom : styles.top;

  return (
    <View aria-live="polite" style={[styles.overlay, edgeStyle]}>
      <Button
        label="New posts"
        icon="arrow-up"
        size="small"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        onPress={onPress}
        style={styles.pill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignSelf: 'center' },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.md },
  pill: { borderRadius: radii.full },
});
