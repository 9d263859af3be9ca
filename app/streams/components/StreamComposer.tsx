import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StreamMessage } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { getErrorMessage } from '@/api/problem';
import { AppText } from '@/components/AppText';
import { IconAction } from '@/components/IconAction';
import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE, textStyles } from '@/constants/textStyles';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { formatCount, getGraphemeCount } from '@/utils/text';

import { useChatDraft } from '../hooks/useChatDraft';

const maxGraphemes = textLimits.SendStreamMessageRequest.body.max;

const messagesByCode = { rate_limited: "You're sending too fast. Wait a few seconds." };

type StreamComposerProps = {
  streamId: string;
  messages: StreamMessage[];
  isBanned?: boolean;
  /** IconActions, which give way to Send while there is text. */
  actions: ReactNode;
};

export function StreamComposer({
  streamId,
  messages,
  isBanned = false,
  actions,
}: StreamComposerProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const { isOffline } = useConnectivity();
  const draft = useChatDraft(streamId, messages);

  const excessCount = getGraphemeCount(draft.body) - maxGraphemes;
  const canSend = draft.body !== '' && excessCount <= 0 && !draft.isSending && !isOffline;
  const limitText = excessCount > 0 && `${formatCount(excessCount, 'character')} too long.`;
  const failureText = draft.error ? getErrorMessage(draft.error, messagesByCode) : undefined;
  const errorText = isOffline ? "You're offline" : limitText || failureText;

  function sendMessage() {
    if (canSend) draft.sendDraft();
  }

  if (isBanned) {
    return (
      <View style={styles.row}>
        <AppText
          role="status"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="secondary"
          color="onFill"
          style={styles.notice}
        >
          The host removed you from this chat.
        </AppText>
        {actions}
      </View>
    );
  }

  return (
    <>
      {errorText ? (
        <AppText
          role="alert"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          variant="secondary"
          color="danger"
          style={styles.error}
        >
          {errorText}
        </AppText>
      ) : null}
      <View style={styles.row}>
        <SheetAwareInput
          aria-label="Chat message"
          placeholder="Say something"
          placeholderTextColor={colors.onFill}
          value={draft.text}
          onChangeText={draft.changeText}
          onSubmitEditing={sendMessage}
          submitBehavior="submit"
          returnKeyType="send"
          autoComplete="off"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.input}
        />
        {draft.text === '' ? (
          actions
        ) : (
          <IconAction
            icon="send"
            label="Send"
            variant="primary"
            isDisabled={!canSend}
            onPress={sendMessage}
          />
        )}
      </View>
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    notice: { flex: 1 },
    error: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderRadius: radii.input,
      backgroundColor: colors.dangerSurface,
    },
    input: {
      ...textStyles.body,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      marginRight: spacing.xs,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.full,
      color: colors.onFill,
      backgroundColor: colors.highlight,
    },
  });
