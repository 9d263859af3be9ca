import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useCreateGroupReplyMutation } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { ComposerInput } from '@/components/ComposerInput';
import { FieldError } from '@/components/FieldError';
import { DiscardGuard } from '@/components/FormScreen/DiscardGuard';
import { IconAction } from '@/components/IconAction';
import { sizes, spacing } from '@/constants/spacing';
import { useConnectivity } from '@/hooks/useConnectivity';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIds } from '@/hooks/useRequestIds';
import { useTheme } from '@/hooks/useTheme';
import { createTextSchema } from '@/utils/validation';

import { groupMessagesByCode } from '../groupText';

const replySchema = z.object({
  body: createTextSchema(textLimits.CreateGroupReplyRequest.body, 'Write a reply first.'),
});

export function ReplyComposer({ postId }: { postId: string }) {
  const { colors } = useTheme();
  const { isOffline } = useConnectivity();
  const [createReply] = useCreateGroupReplyMutation();
  const { addRequestId, clearRequestIds } = useRequestIds();
  const form = useForm({ resolver: zodResolver(replySchema), defaultValues: { body: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const submission = useFormSubmit(form, {
    onSubmit: ({ body }) =>
      createReply({ postId, createGroupReplyRequest: addRequestId({ body }) }).unwrap(),
    onSuccess() {
      form.reset();
      clearRequestIds();
    },
    successMessage: 'Reply posted',
    messagesByCode: groupMessagesByCode,
  });

  return (
    <View>
      <View style={styles.row}>
        <ComposerInput
          label="Write a reply"
          value={field.value}
          // Text typed during the request would be lost when the field is cleared.
          onChangeText={submission.isSubmitting ? undefined : field.onChange}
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
      <DiscardGuard control={form.control} submission={submission} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  progress: { width: sizes.touchTarget, height: sizes.touchTarget },
});
