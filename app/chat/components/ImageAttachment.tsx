import { StyleSheet } from 'react-native';

import { IconAction } from '@/components/IconAction';
import { ListRow } from '@/components/ListRow';
import { RemoteImage } from '@/components/RemoteImage';
import { radii } from '@/constants/spacing';
import type { LocalImage } from '@/device/imagePicker';

type ImageAttachmentProps = { image: LocalImage; onRemove: () => void };

/** The photo that the next message will carry. */
export function ImageAttachment({ image, onRemove }: ImageAttachmentProps) {
  return (
    <ListRow
      title="Photo ready to send"
      leading={<RemoteImage url={image.uri} style={styles.thumbnail} />}
      trailing={<IconAction icon="close" label="Remove photo" onPress={onRemove} />}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 56, borderRadius: radii.input },
});
