import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { textLimits } from '@/api/generatedLimits';
import { ImageOriginSheet } from '@/app/media/ImageOriginSheet';
import { useImagePicker } from '@/app/media/useImagePicker';
import { AppText } from '@/components/AppText';
import { IconAction } from '@/components/IconAction';
import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { sizes, spacing } from '@/constants/spacing';
import { textStyles } from '@/constants/textStyles';
import type { LocalImage } from '@/device/imagePicker';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createId } from '@/utils/ids';
import { formatCount, getGraphemeCount, normalizeText } from '@/utils/text';

import { draftChanged, selectDraft } from '../draftSlice';
import { useTypingSignal } from '../hooks/useTyping';
import { maxOutboxSize, messageQueued, selectOutbox } from '../outboxSlice';
import { ImageAttachment } from './ImageAttachment';

const MAX_INPUT_HEIGHT = 132;
const INPUT_PADDING = 11;

export function Composer({ userId }: { userId: string }) {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const { isOffline } = useConnectivity();
  const draft = useAppSelector((state) => selectDraft(state, userId));
  const [text, setText] = useState(draft?.text ?? '');
  const image = draft?.image;
  const isOutboxFull = useAppSelector((state) => selectOutbox(state).length >= maxOutboxSize);
  const picker = useImagePicker(setImage);
  const signalTyping = useTypingSignal(userId);
  const { fontScale } = useWindowDimensions();
  const emptyInputHeight = textStyles.body.lineHeight * fontScale + 2 * INPUT_PADDING;
  const body = normalizeText(text);

  function getRefusal(): string | undefined {
    const excessCount = getGraphemeCount(text) - textLimits.SendMessageRequest.body.max;
    if (excessCount > 0) return `Too long by ${formatCount(excessCount, 'character')}`;
    if (isOffline) return "You're offline";
    return isOutboxFull ? 'Retry or delete your unsent messages first' : undefined;
  }
  const refusal = getRefusal();

  function changeText(nextText: string) {
    setText(nextText);
    dispatch(draftChanged({ userId, text: nextText }));
    if (nextText.trim()) signalTyping();
  }

  function setImage(nextImage: LocalImage | undefined) {
    dispatch(draftChanged({ userId, image: nextImage }));
  }

  function queueMessage() {
    const createdAt = new Date().toISOString();
    dispatch(messageQueued({ id: createId(), recipientId: userId, body, image, createdAt }));
    changeText('');
    setImage(undefined);
  }

  return (
    <>
      {image && <ImageAttachment image={image} onRemove={() => setImage(undefined)} />}
      {refusal ? (
        <AppText role="alert" variant="caption" weight="medium" color="warning" align="center">
          {refusal}
        </AppText>
      ) : null}
      <View style={styles.row}>
        <IconAction
          icon="image-outline"
          label="Add a photo"
          color="primary"
          onPress={picker.openSheet}
          style={styles.attach}
        />
        <SheetAwareInput
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={changeText}
          style={[styles.input, text === '' && { height: emptyInputHeight }]}
        />
        <IconAction
          icon="send"
          label="Send"
          variant="primary"
          isDisabled={Boolean(refusal) || (!body && !image)}
          onPress={queueMessage}
        />
      </View>
      <ImageOriginSheet title="Add a photo" picker={picker} />
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    attach: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
    input: {
      ...textStyles.body,
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: MAX_INPUT_HEIGHT,
      paddingHorizontal: spacing.card,
      paddingTop: INPUT_PADDING,
      paddingBottom: INPUT_PADDING,
      borderRadius: sizes.touchTarget / 2,
      outlineStyle: 'solid',
      outlineWidth: 0,
      color: colors.text,
      backgroundColor: colors.surfaceMuted,
    },
  });
