import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { radii, spacing } from '@/constants/spacing';

/** Floats over the top of the list, so that its appearance moves nothing. */
export function NewPostsPill({ onPress }: { onPress: () => void }) {
  return (
    <View aria-live="polite" style={styles.overlay}>
      <Button
        label="New posts"
        icon="arrow-up"
        size="small"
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
