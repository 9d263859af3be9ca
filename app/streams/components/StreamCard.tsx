import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { StreamSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { RemoteImage } from '@/components/RemoteImage';
import { RoadScene } from '@/components/RoadScene';
import { Tag } from '@/components/Tag';
import { radii, spacing } from '@/constants/spacing';
import { getFirstName } from '@/utils/names';

type StreamCardProps = { stream: StreamSummary; style?: StyleProp<ViewStyle> };

export function StreamCard({ stream, style }: StreamCardProps) {
  const navigation = useNavigation();
  const { title, host, viewerCount, thumbnailUrl } = stream;
  const placeholder = <RoadScene sky="dawn" />;

  return (
    <PressableArea
      aria-label={`Watch ${title}, by ${host.displayName}, ${viewerCount} watching`}
      onPress={() => navigation.navigate('StreamViewer', { streamId: stream.id })}
      style={style}
    >
      <View style={styles.picture}>
        {thumbnailUrl ? (
          <RemoteImage
            url={thumbnailUrl}
            cachePolicy="memory"
            fallback={placeholder}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          placeholder
        )}
        <Tag label="LIVE" tone="live" />
      </View>
      <AppText variant="secondary" weight="semibold" numberOfLines={1}>
        {title}
      </AppText>
      <View style={styles.details}>
        <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
          {getFirstName(host.displayName)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          · {viewerCount} watching
        </AppText>
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  picture: {
    alignItems: 'flex-start',
    aspectRatio: 160 / 104,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  details: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
});
