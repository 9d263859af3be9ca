import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useCreateApplicationMutation, type JobSummary } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { useNotificationPrompt } from '@/app/notifications/hooks/useNotificationPrompt';
import { Button } from '@/components/Button';
import { DiscardGuard } from '@/components/FormScreen/DiscardGuard';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/spacing';
import { MAX_PINNED_FONT_SCALE } from '@/constants/textStyles';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIds } from '@/hooks/useRequestIds';
import { isolateName } from '@/utils/names';
import { createOptionalTextSchema } from '@/utils/validation';

import { SaveJobButton } from './SaveJobButton';

const noteLimit = textLimits.CreateApplicationRequest.note;
const schema = z.object({ note: createOptionalTextSchema(noteLimit) });

const messagesByCode = {
  already_applied: 'Already applied',
  job_closed: 'This job has just closed.',
};

/** The driver's footer on a job, with the Apply sheet. The note stays when the sheet closes. */
export function ApplyBar({ job }: { job: JobSummary }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { addRequestId } = useRequestIds();
  const [createApplication, { isSuccess }] = useCreateApplicationMutation();
  const promptForNotifications = useNotificationPrompt();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });

  const submission = useFormSubmit(form, {
    onSubmit: ({ note }) =>
      createApplication({
        jobId: job.id,
        createApplicationRequest: addRequestId({ note }),
      }).unwrap(),
    onSuccess: () => {
      setIsSheetOpen(false);
      promptForNotifications();
    },
    successMessage: 'Application sent',
    messagesByCode,
  });

  const blockedLabel = getBlockedLabel(job, isSuccess);

  return (
    <View style={styles.bar}>
      <SaveJobButton job={job} isOutlined />
      <View style={styles.apply}>
        <Button
          label={blockedLabel ?? 'Apply with my profile'}
          isDisabled={blockedLabel !== undefined}
          requiresConnection={blockedLabel === undefined}
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <Sheet
        isOpen={isSheetOpen}
        title={`Apply to ${isolateName(job.business.name)}`}
        message="They get your profile and a connection request, so they can message you. Your licence number stays private."
        onClose={() => setIsSheetOpen(false)}
      >
        <TextField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="When can you start? What should they know?"
          multiline
          maxGraphemes={noteLimit.max}
        />
        <SubmitButton label="Send application" submission={submission} />
      </Sheet>
      <DiscardGuard control={form.control} submission={submission} />
    </View>
  );
}

function getBlockedLabel({ status, applicationStatus }: JobSummary, hasJustApplied: boolean) {
  if (status !== 'open') return 'Closed';
  return applicationStatus || hasJustApplied ? 'Already applied' : undefined;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  apply: { flex: 1 },
});
