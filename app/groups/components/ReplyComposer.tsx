import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useCreateGroupReplyMutation } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { FieldError } from '@/components/FieldError';
import { DiscardGuard } from '@/components/FormScreen/DiscardGuard';
import { IconAction } from '@/components/IconAction';
import { SheetAwareInput } from '@/components/SheetAwareInput';
import type { ThemeColors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { textStyles } from '@/constants/textStyles';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { createId } from '@/utils/ids';
import { createTextSchema } from '@/utils/validation';

import { groupMessagesByCode } from '../groupText';

const replySchema = z.object({
  body: createTextSchema(textLimits.CreateGroupReplyRequest.body, 'Write a reply first.'),
});

export function ReplyComposer({ postId }: { postId: string }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const { isOffline } = useConnectivity();
  const [createReply] = useCreateGroupReplyMutation();
  const [replyId, setReplyId] = useState(createId);
  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { body: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const submission = useFormSubmit(form, {
    onSubmit: ({ body }) =>
      createReply({ postId, createGroupReplyRequest: { id: replyId, body } }).unwrap(),
    onSuccess() {
      form.reset();
      setReplyId(createId());
    },
    successMessage: 'Reply posted',
    messagesByCode: groupMessagesByCode,
  });

  return (
    <View>
      <View style={styles.row}>
        <SheetAwareInput
          aria-label="Write a reply"
          placeholder="Write a reply"
          multiline
          value={field.value}
          // Text typed during the request would be lost when the field is cleared.
          onChangeText={submission.isSubmitting ? undefined : field.onChange}
          style={styles.input}
        />
        {submission.isSubmitting ? (
          <ActivityIndicator aria-label="Sending" color={colors.primary} style={styles.progress} />
        ) : (
          <IconAction
            icon="send"
            label="Send reply"
            variant="primary"
            isDisabled={isOffline || field.value.trim() === ''}
            onPress={submission.submit}
          />
        )}
      </View>
      <FieldError
        message={fieldState.error?.message ?? submission.failure?.message}
        hint={isOffline ? "You're offline" : undefined}
      />
      <DiscardGuard control={form.control} isSaved={submission.isSaved} />
    </View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
    input: {
      ...textStyles.body,
      flex: 1,
      minHeight: sizes.touchTarget,
      maxHeight: 132,
      paddingHorizontal: spacing.lg,
      paddingVertical: 11,
      borderRadius: radii.sheet,
      color: colors.text,
      backgroundColor: colors.surfaceMuted,
    },
    progress: { width: sizes.touchTarget, height: sizes.touchTarget },
  });
