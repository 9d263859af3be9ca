import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { textLimits } from '@/api/generatedLimits';
import { ImageOriginSheet } from '@/app/media/ImageOriginSheet';
import { useImagePicker } from '@/app/media/useImagePicker';
import { AppText } from '@/components/AppText';
import { ComposerInput } from '@/components/ComposerInput';
import { IconAction } from '@/components/IconAction';
import { spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import type { LocalImage } from '@/device/imagePicker';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { createId } from '@/utils/ids';
import { formatCount, getGraphemeCount, normalizeText } from '@/utils/text';

import { draftChanged, selectDraft } from '../draftSlice';
import { useTypingSignal } from '../hooks/useTyping';
import { maxOutboxSize, messageQueued, selectOutbox } from '../outboxSlice';
import { ImageAttachment } from './ImageAttachment';

export function Composer({ userId }: { userId: string }) {
  const dispatch = useAppDispatch();
  const { isOffline } = useConnectivity();
  const draft = useAppSelector((state) => selectDraft(state, userId));
  const [text, setText] = useState(draft?.text ?? '');
  const image = draft?.image;
  const isOutboxFull = useAppSelector((state) => selectOutbox(state).length >= maxOutboxSize);
  const picker = useImagePicker(setImage);
  const signalTyping = useTypingSignal(userId);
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
        <AppText
          role="alert"
          variant="caption"
          weight="medium"
          color="warning"
          align="center"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        >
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
        <ComposerInput label="Message" value={text} onChangeText={changeText} />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  attach: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});
