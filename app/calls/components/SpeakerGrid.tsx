import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { UserSummary } from '@/api/generated';
import type { RelayState } from '@/app/relay/RelayConnection';
import { AppText } from '@/components/AppText';
import { IconAction } from '@/components/IconAction';
import { spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import type { CallCamera } from '../hooks/useCallCamera';
import { selectTiles } from '../selectTiles';
import { OverflowTile, SpeakerTile } from './SpeakerTile';

const PINNED_HEIGHT_PERCENT = 72;

function getCellSize(index: number, cellCount: number, isPinned: boolean): ViewStyle {
  if (isPinned) {
    return index === 0
      ? { width: '100%', height: `${PINNED_HEIGHT_PERCENT}%` }
      : { flexGrow: 1, width: '30%', height: `${100 - PINNED_HEIGHT_PERCENT}%` };
  }
  const columnCount = cellCount > 2 ? 2 : 1;
  // A cell that is alone in its row grows to fill it.
  return {
    flexGrow: 1,
    width: `${100 / columnCount}%`,
    height: `${100 / Math.ceil(cellCount / columnCount)}%`,
  };
}

type SpeakerGridProps = {
  others: readonly UserSummary[];
  relay: RelayState;
  camera: CallCamera;
  isMuted: boolean;
  pinnedUserId: string | undefined;
  onTogglePin: (userId: string) => void;
  onShowAll: () => void;
};

export function SpeakerGrid(props: SpeakerGridProps) {
  const { others, relay, camera, pinnedUserId } = props;
  const { layout, streamsById } = relay;
  const user = useCurrentUser();
  const isPinned = pinnedUserId !== undefined;
  const shown = selectTiles(others, layout, pinnedUserId);
  const overflowCount = isPinned ? 0 : others.length - shown.length;
  const cellCount = shown.length + 1 + Math.min(overflowCount, 1);
  const getCellStyle = (index: number) => [styles.cell, getCellSize(index, cellCount, isPinned)];

  function findStream(userId: string) {
    const tile = layout.tiles.find((candidate) => candidate.userId === userId);
    return tile?.hasVideo ? streamsById[tile.streamId] : undefined;
  }

  return (
    <>
      <View style={styles.grid}>
        {shown.map((participant, index) => (
          <View key={participant.id} style={getCellStyle(index)}>
            <SpeakerTile
              user={participant}
              stream={findStream(participant.id)}
              isMuted={!layout.unmutedUserIds.includes(participant.id)}
              isSpeaking={layout.speakingUserIds.includes(participant.id)}
              isPinned={participant.id === pinnedUserId}
              onPress={() => props.onTogglePin(participant.id)}
            />
          </View>
        ))}
        <View style={getCellStyle(shown.length)}>
          <SpeakerTile
            user={user}
            label="You"
            stream={camera.stream}
            isMirrored={camera.isMirrored}
            isMuted={props.isMuted}
            isSpeaking={layout.speakingUserIds.includes(user.id)}
          />
          {camera.isOn && (
            <IconAction
              icon="camera-flip-outline"
              label="Flip camera"
              variant="muted"
              onPress={camera.flip}
              style={styles.flip}
            />
          )}
        </View>
        {overflowCount > 0 && (
          <View style={getCellStyle(cellCount - 1)}>
            <OverflowTile count={overflowCount} onPress={props.onShowAll} />
          </View>
        )}
      </View>
      {others.length === 0 && (
        <AppText
          variant="secondary"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
          {"You're the first here. Drivers nearby can see this call and join you."}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  flip: { position: 'absolute', top: spacing.md, right: spacing.md },
});
