import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconAction } from '@/components/IconAction';
import { RemoteImage } from '@/components/RemoteImage';
import { radii, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import type { LocalImage } from '@/device/imagePicker';

type ImageAttachmentProps = { image: LocalImage; onRemove: () => void };

/** The photo that the next message will carry. */
export function ImageAttachment({ image, onRemove }: ImageAttachmentProps) {
  return (
    <View style={styles.row}>
      <RemoteImage url={image.uri} style={styles.thumbnail} />
      <AppText weight="semibold" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.label}>
        Photo ready to send
      </AppText>
      <IconAction icon="close" label="Remove photo" onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  thumbnail: { width: 56, height: 56, borderRadius: radii.input },
});
