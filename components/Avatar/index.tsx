import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RemoteImage } from '@/components/RemoteImage';

import { getAvatarColor, getInitials } from './initials';

type AvatarProps = {
  /** Selects the colour behind the initials. */
  id: string;
  name: string;
  imageUrl?: string | null;
  size?: number;
  /** A person is a circle; a business or group is a square. */
  shape?: 'circle' | 'square';
};

/** A photo or initials. Screen readers skip it, because the name is shown beside it. */
export function Avatar({ id, name, imageUrl, size = 44, shape = 'circle' }: AvatarProps) {
  const frame = { width: size, height: size, borderRadius: size / (shape === 'circle' ? 2 : 4) };
  const fontSize = Math.round(size * 0.36);

  const initials = (
    <View style={[styles.initials, frame, { backgroundColor: getAvatarColor(id) }]}>
      <AppText
        weight="bold"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );

  return (
    <View aria-hidden style={frame}>
      {imageUrl ? <RemoteImage url={imageUrl} fallback={initials} style={frame} /> : initials}
    </View>
  );
}

const styles = StyleSheet.create({
  initials: { alignItems: 'center', justifyContent: 'center' },
});
