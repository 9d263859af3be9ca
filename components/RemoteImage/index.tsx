import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import type { ThemeColors } from '@/constants/colors';
import { useImageSource } from '@/hooks/useImageSource';
import { useThemedStyles } from '@/hooks/useThemedStyles';

type RemoteImageProps = Pick<ImageProps, 'contentFit' | 'cachePolicy'> & {
  /** A server-relative or absolute URL. */
  url: string;
  /** What a screen reader announces. An image without a label is decorative. */
  label?: string;
  /** Shown when the image fails to load. */
  fallback?: ReactNode;
  /** Sets the size and corner radius. */
  style?: StyleProp<ViewStyle>;
};

export function RemoteImage({
  url,
  label = '',
  fallback = <Icon name="image-off-outline" color="textSecondary" label="Image unavailable" />,
  style,
  ...imageProps
}: RemoteImageProps) {
  const styles = useThemedStyles(createStyles);
  const source = useImageSource(url);
  // Holds the URL rather than a flag, because a recycled list item receives another URL.
  const [failedUrl, setFailedUrl] = useState<string>();

  return (
    <View style={[styles.frame, style]}>
      {failedUrl === url ? (
        fallback
      ) : (
        <Image
          {...imageProps}
          source={source}
          recyclingKey={url}
          accessible={label !== ''}
          accessibilityLabel={label}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      backgroundColor: colors.surfaceMuted,
    },
  });
