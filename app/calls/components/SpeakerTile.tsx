import { StyleSheet, View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Icon, type IconName } from '@/components/Icon';
import { PressableArea } from '@/components/PressableArea';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useDevice } from '@/device/DeviceContext';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { getFirstName } from '@/utils/names';

const AVATAR_SIZE = 64;
const MAX_FONT_SCALE = 1.3;

type SpeakerTileProps = {
  user: Pick<UserSummary, 'id' | 'displayName' | 'photoUrl'>;
  /** Replaces the user's name. */
  label?: string;
  stream: MediaStream | undefined;
  isMirrored?: boolean;
  isMuted: boolean;
  isSpeaking: boolean;
  isPinned?: boolean;
  /** Pins or unpins. Without it the tile is not a control. */
  onPress?: () => void;
};

export function SpeakerTile(props: SpeakerTileProps) {
  const { user, label, stream, isMuted, isSpeaking, isPinned, onPress } = props;
  const { VideoSurface } = useDevice();
  const styles = useThemedStyles(createStyles);
  const description = [
    label ?? user.displayName,
    isSpeaking && 'speaking',
    isMuted && 'muted',
    stream && 'camera on',
    isPinned && 'pinned',
  ]
    .filter(Boolean)
    .join(', ');

  const content = (
    <>
      {stream ? (
        <VideoSurface stream={stream} isMirrored={props.isMirrored} />
      ) : (
        <Avatar id={user.id} name={user.displayName} imageUrl={user.photoUrl} size={AVATAR_SIZE} />
      )}
      {isPinned && (
        <View style={[styles.badge, styles.pin]}>
          <Icon name="pin" size={16} color="onFill" />
        </View>
      )}
      <NameBadge
        icon={isMuted ? 'microphone-off' : 'microphone'}
        text={label ?? getFirstName(user.displayName)}
      />
      {isSpeaking && <View style={styles.speakingBorder} />}
    </>
  );

  return onPress ? (
    <PressableArea
      aria-label={description}
      accessibilityHint={isPinned ? 'Unpins this driver' : 'Pins this driver'}
      onPress={onPress}
      style={styles.tile}
    >
      {content}
    </PressableArea>
  ) : (
    <View accessible role="img" aria-label={description} style={styles.tile}>
      {content}
    </View>
  );
}

/** Stands for the participants who have no tile. */
export function OverflowTile({ count, onPress }: { count: number; onPress: () => void }) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableArea aria-label={`${count} more listening`} onPress={onPress} style={styles.tile}>
      <View style={styles.overflowCircle}>
        <AppText variant="title" allowFontScaling={false}>
          +{count}
        </AppText>
      </View>
      <NameBadge icon="headphones" text="Listening" />
    </PressableArea>
  );
}

function NameBadge({ icon, text }: { icon: IconName; text: string }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.nameRow}>
      <View style={styles.badge}>
        <Icon name={icon} size={14} color="onFill" maxFontScale={MAX_FONT_SCALE} />
        <AppText
          variant="caption"
          weight="semibold"
          color="onFill"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.name}
        >
          {text}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      // Keeps the avatar clear of the name in a short tile.
      paddingBottom: spacing.xxl,
      overflow: 'hidden',
      borderRadius: radii.hero,
      backgroundColor: colors.surface,
    },
    speakingBorder: {
      position: 'absolute',
      inset: 0,
      borderWidth: 2,
      borderColor: colors.primary,
      borderRadius: radii.hero,
    },
    nameRow: {
      position: 'absolute',
      left: spacing.sm,
      right: spacing.sm,
      bottom: spacing.sm,
      flexDirection: 'row',
    },
    badge: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.tag,
      backgroundColor: colors.scrim,
    },
    name: { flexShrink: 1 },
    pin: { position: 'absolute', top: spacing.sm, right: spacing.sm },
    overflowCircle: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.full,
      backgroundColor: colors.border,
    },
  });
