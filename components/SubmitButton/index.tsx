import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { spacing } from '@/constants/spacing';
import { useConnectivity } from '@/hooks/useConnectivity';
import type { FormSubmission } from '@/hooks/useFormSubmit';

type SubmitButtonProps = Omit<ButtonProps, 'onPress' | 'isLoading'> & {
  submission: FormSubmission;
};

/** A form's main button, under the reason why the last attempt failed. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  const { isOffline } = useConnectivity();
  const { submit, isSubmitting, failure } = submission;
  const canRetry = failure?.isRetryable && !isOffline;

  return (
    <View style={styles.container}>
      {failure && (
        <Notice
          tone="danger"
          isPinned
          message={failure.message}
          action={canRetry ? { label: 'Retry', onPress: submit } : undefined}
        />
      )}
      <Button requiresConnection {...buttonProps} isLoading={isSubmitting} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
});
