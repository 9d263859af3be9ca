import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useCreateReportMutation } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { resolveMediaId } from '@/app/media/formImage';
import { ImageField } from '@/app/media/ImageField';
import { ReasonField } from '@/app/support/components/ReasonField';
import {
  contentNames,
  createReportSchema,
  reportMessages,
  type ContentType,
} from '@/app/support/reportForm';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FormIntro } from '@/components/FormIntro';
import { FormScreen } from '@/components/FormScreen';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useRequestIds } from '@/hooks/useRequestIds';

export type ReportTarget = { targetType: ContentType; targetId: string };

/** Reports `target`. Without one, the user describes the problem and can add a screenshot. */
export function ReportForm({ target }: { target?: ReportTarget }) {
  const navigation = useNavigation();
  const [createReport, { isSuccess }] = useCreateReportMutation();
  const { addRequestId } = useRequestIds();
  const title = target ? 'Report' : 'Report content';

  const form = useForm({
    resolver: zodResolver(createReportSchema(target !== undefined)),
    defaultValues: { reason: null, details: '', screenshot: null },
  });
  const submission = useFormSubmit(form, {
    onSubmit: async ({ reason, details, screenshot }) =>
      createReport({
        createReportRequest: addRequestId({
          targetType: target?.targetType ?? 'other',
          targetId: target?.targetId,
          reason,
          details,
          screenshotId: await resolveMediaId(screenshot),
        }),
      }).unwrap(),
    messagesByCode: reportMessages,
    fieldNames: { screenshotId: 'screenshot' },
  });

  if (isSuccess) {
    return (
      <Screen
        title={title}
        backIcon="close"
        isScrollable
        footer={<Button label="Done" onPress={() => navigation.goBack()} />}
      >
        <EmptyState
          icon="shield-check-outline"
          tone="success"
          title="Thanks for telling us"
          message="Our team will review your report. If anyone is in danger, call the emergency services."
        />
      </Screen>
    );
  }

  return (
    <FormScreen
      title={title}
      control={form.control}
      submission={submission}
      submitLabel="Send report"
    >
      <FormIntro
        title={
          target ? `What's wrong with this ${contentNames[target.targetType]}?` : "What's wrong?"
        }
        message="Only our team sees your report. We don't tell anyone who sent it."
      />
      {!target && (
        <Notice
          icon="flag-outline"
          message="To send us a copy of a profile, post, job or message, open its menu and tap Report."
        />
      )}
      {target?.targetType === 'message' && (
        <Notice message="Our team will see this message and the five before it, but not the rest of your chat." />
      )}
      <ReasonField control={form.control} />
      <TextField
        control={form.control}
        name="details"
        label={target ? 'More details' : 'What happened, and who was involved?'}
        maxGraphemes={textLimits.CreateReportRequest.details.max}
        multiline
      />
      {!target && (
        <ImageField control={form.control} name="screenshot" label="Screenshot" purpose="message" />
      )}
    </FormScreen>
  );
}
