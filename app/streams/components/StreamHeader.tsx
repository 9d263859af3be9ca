import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { StreamDetail, StreamState } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Tag } from '@/components/Tag';
import { spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';

import { audienceLabels } from '../streamText';

type StreamHeaderProps = { stream: StreamDetail; state: StreamState; action: ReactNode };

const textProps = { color: 'onFill', maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE } as const;

/** Below this width at the default text size, the tags would leave the title no room. */
const MIN_SINGLE_ROW_WIDTH = 360;

export function StreamHeader({ stream, state, action }: StreamHeaderProps) {
  const { host } = stream;
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH;

  const tags = state.status === 'live' && (
    <View
      accessible
      role="img"
      aria-label={`Live, ${state.viewerCount} watching`}
      style={styles.tags}
    >
      <Tag label="LIVE" tone="live" />
      <Tag label={String(state.viewerCount)} tone="onMedia" icon="eye-outline" />
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Avatar id={host.id} name={host.displayName} imageUrl={host.photoUrl} size={40} />
        <View style={styles.text}>
          <AppText {...textProps} role="heading" weight="semibold" numberOfLines={1}>
            {stream.title}
          </AppText>
          <View style={styles.details}>
            <AppText {...textProps} variant="caption" numberOfLines={1} style={styles.name}>
              {host.displayName}
            </AppText>
            <AppText {...textProps} variant="caption" style={styles.audience}>
              · {audienceLabels[stream.audience]}
            </AppText>
          </View>
        </View>
        <View style={styles.end}>
          {isSingleRow && tags}
          {action}
        </View>
      </View>
      {!isSingleRow && tags}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  details: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  audience: { flexShrink: 0 },
  end: { flexDirection: 'row', alignItems: 'center' },
  tags: { flexDirection: 'row', gap: spacing.xs },
});
