import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StreamDetail, StreamState } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Tag } from '@/components/Tag';
import { spacing } from '@/constants/spacing';

import { audienceLabels } from '../streamText';

type StreamHeaderProps = { stream: StreamDetail; state: StreamState; action: ReactNode };

export function StreamHeader({ stream, state, action }: StreamHeaderProps) {
  const { host } = stream;

  return (
    <View style={styles.row}>
      <Avatar id={host.id} name={host.displayName} imageUrl={host.photoUrl} size={40} />
      <View style={styles.text}>
        <AppText role="heading" color="onFill" weight="semibold" numberOfLines={1}>
          {stream.title}
        </AppText>
        <AppText variant="caption" color="onFill" numberOfLines={2}>
          {host.displayName} · {audienceLabels[stream.audience]}
        </AppText>
      </View>
      <View style={styles.end}>
        {state.status === 'live' && (
          <View
            accessible
            role="img"
            aria-label={`Live, ${state.viewerCount} watching`}
            style={styles.tags}
          >
            <Tag label="LIVE" tone="live" />
            <Tag label={String(state.viewerCount)} tone="onMedia" icon="eye-outline" />
          </View>
        )}
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  end: { flexDirection: 'row', alignItems: 'center' },
  tags: { flexDirection: 'row', gap: spacing.xs },
});
