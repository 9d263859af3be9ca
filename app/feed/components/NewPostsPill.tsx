import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { radii, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';

/** Floats over the top of the list, so that its appearance moves nothing. */
export function NewPostsPill({ onPress }: { onPress: () => void }) {
  return (
    <View aria-live="polite" style={styles.overlay}>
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
  overlay: { position: 'absolute', top: spacing.sm, alignSelf: 'center' },
  pill: { borderRadius: radii.full },
});
