import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StreamEndReason, StreamState } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StatStrip } from '@/components/StatStrip';

import { formatStreamDuration } from '../streamText';

const textsByEndReason: Record<StreamEndReason, EmptyStateProps> = {
  host: {
    icon: 'check-circle-outline',
    title: 'Your stream has ended',
    message: 'Your camera and microphone are off.',
  },
  interrupted: {
    icon: 'video-off-outline',
    tone: 'warning',
    title: 'Your stream was cut off',
    message:
      'A stream ends when its picture stops reaching us, after four hours, or when you go live on another phone.',
  },
  moderator: {
    icon: 'shield-alert-outline',
    tone: 'danger',
    title: 'A moderator ended your stream',
    message: 'If you think this was a mistake, write to Support from the More tab.',
  },
};

export function StreamSummary({ title, state }: { title: string; state: StreamState }) {
  const navigation = useNavigation();
  const [mountTime] = useState(Date.now);

  return (
    <Screen
      title={title}
      backIcon="close"
      isScrollable
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <View style={styles.content}>
        <View>
          <EmptyState {...textsByEndReason[state.endReason ?? 'host']} />
        </View>
        <StatStrip
          stats={[
            { label: 'On air', value: formatStreamDuration(state, mountTime) },
            { label: 'Peak viewers', value: state.peakViewerCount },
            { label: 'Messages', value: state.messageCount },
          ]}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
