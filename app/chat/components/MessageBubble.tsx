import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableArea } from '@/components/PressableArea';
import { RemoteImage } from '@/components/RemoteImage';
import type { ThemeColors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { isStored, type TimelineMessage } from '../timeline';
import { MessageText } from './MessageText';

const IMAGE_WIDTH = 220;
const MIN_ASPECT_RATIO = 0.7;
const MAX_ASPECT_RATIO = 2.5;

const accessibilityActions = [{ name: 'longpress', label: 'Message options' }];

type MessageBubbleProps = {
  message: TimelineMessage;
  isOwn: boolean;
  onOpenMenu: (message: TimelineMessage) => void;
  onOpenImage: (url: string) => void;
};

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps) {
  const { message, isOwn, onOpenMenu, onOpenImage } = props;
  const styles = useThemedStyles(createStyles);
  const { body, image } = message;
  const imageUrl = isStored(message) ? message.image?.url : message.image?.uri;
  const thumbnailUrl = isStored(message) ? message.image?.thumbnailUrl : undefined;
  const bubbleStyle = [styles.bubble, isOwn ? styles.own : styles.received];
  const openMenu = () => onOpenMenu(message);
  const menuProps = {
    onLongPress: openMenu,
    accessibilityActions,
    onAccessibilityAction: openMenu,
  };

  if (!body && !image) {
    return (
      <View style={[bubbleStyle, styles.text, styles.removed]}>
        <AppText variant="secondary" color="textSecondary">
          This message was removed
        </AppText>
      </View>
    );
  }

  return (
    <>
      {image && imageUrl ? (
        <PressableArea
          {...menuProps}
          aria-label={isOwn ? 'Photo you sent' : 'Photo you received'}
          onPress={() => onOpenImage(imageUrl)}
          style={bubbleStyle}
        >
          <RemoteImage
            url={thumbnailUrl ?? imageUrl}
            style={{
              width: IMAGE_WIDTH,
              aspectRatio: clampAspectRatio(image.width / image.height),
            }}
          />
        </PressableArea>
      ) : null}
      {body ? (
        <PressableArea
          {...menuProps}
          role="article"
          aria-label={isOwn ? `You: ${body}` : body}
          style={[bubbleStyle, styles.text]}
        >
          <MessageText body={body} isOwn={isOwn} onLongPress={openMenu} />
        </PressableArea>
      ) : null}
    </>
  );
});

function clampAspectRatio(aspectRatio: number): number {
  return Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bubble: { maxWidth: '80%', marginTop: 6, borderRadius: 16, overflow: 'hidden' },
    own: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: spacing.xs,
      backgroundColor: colors.primaryFill,
    },
    received: {
      alignSelf: 'flex-start',
      borderBottomLeftRadius: spacing.xs,
      backgroundColor: colors.surfaceMuted,
    },
    text: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    removed: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.transparent },
  });
