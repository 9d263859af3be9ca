import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useCreateStreamMutation, type HostedStream } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldLock } from '@/components/FieldLock';
import { DiscardGuard } from '@/components/FormScreen/DiscardGuard';
import { IconAction } from '@/components/IconAction';
import { Notice } from '@/components/Notice';
import { ParkedSheet } from '@/components/ParkedSheet';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SubmitButton } from '@/components/SubmitButton';
import { TextField } from '@/components/TextField';
import { spacing } from '@/constants/spacing';
import type { CameraFacing } from '@/device/CameraPreview';
import { useDevice } from '@/device/DeviceContext';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsOnScreen } from '@/hooks/useIsOnScreen';
import { createTextSchema } from '@/utils/validation';

import { audienceLabels } from '../streamText';
import { VideoLayout } from './VideoLayout';

const titleLimit = textLimits.CreateStreamRequest.title;
const audiences = ['drivers', 'public'] as const;
const audienceOptions = audiences.map((value) => ({ value, label: audienceLabels[value] }));

const audienceHints = {
  drivers: "Any driver on Highbeam can watch. Employers can't.",
  public: 'Anyone with the link can watch, including employers.',
};

const schema = z.object({
  title: createTextSchema(titleLimit, 'Give your stream a title.'),
  audience: z.enum(audiences),
});

const messagesByCode = {
  stream_capacity: 'Too many drivers are live right now. Try again in a few minutes.',
  streaming_unavailable: "Live streaming isn't switched on for this Highbeam server.",
};

type StreamSetupProps = {
  facing: CameraFacing;
  onFlip: () => void;
  onCreate: (hosted: HostedStream) => void;
};

/** The camera preview, with the title and the audience of a new stream. */
export function StreamSetup({ facing, onFlip, onCreate }: StreamSetupProps) {
  const navigation = useNavigation();
  const { CameraPreview } = useDevice();
  const isOnScreen = useIsOnScreen();
  const [createStream] = useCreateStreamMutation();
  const [isParkedSheetOpen, setIsParkedSheetOpen] = useState(false);
  const [failedFacing, setFailedFacing] = useState<CameraFacing>();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '', audience: 'drivers' as const },
  });
  const { field: audience } = useController({ control: form.control, name: 'audience' });
  const submission = useFormSubmit(form, {
    onSubmit: (values) => createStream({ createStreamRequest: values }).unwrap(),
    onSuccess: onCreate,
    messagesByCode,
  });

  const askIfParked = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsParkedSheetOpen(true);
  });

  return (
    <VideoLayout
      video={
        isOnScreen && <CameraPreview facing={facing} onError={() => setFailedFacing(facing)} />
      }
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="header" color="onFill" style={styles.title}>
            Go live
          </AppText>
          <IconAction icon="camera-flip-outline" label="Flip camera" onPress={onFlip} />
          <IconAction icon="close" label="Close" onPress={() => navigation.goBack()} />
        </View>
      }
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        <FieldLock isLocked={submission.isSubmitting}>
          <Card style={styles.fields}>
            {failedFacing === facing && (
              <Notice
                tone="warning"
                message="We couldn't start this camera. Close any other app that uses it."
              />
            )}
            <TextField
              control={form.control}
              name="title"
              label="Title"
              placeholder="M62 at dawn"
              maxGraphemes={titleLimit.max}
              autoComplete="off"
              returnKeyType="done"
            />
            <SegmentedControl
              options={audienceOptions}
              value={audience.value}
              onChange={audience.onChange}
            />
            <AppText variant="secondary" color="onFill">
              {audienceHints[audience.value]}
            </AppText>
          </Card>
        </FieldLock>
      </ScrollView>
      <SubmitButton
        label="Go live"
        icon="video-wireless-outline"
        submission={{ ...submission, submit: () => void askIfParked() }}
      />
      <ParkedSheet
        isOpen={isParkedSheetOpen}
        activity="go live"
        onConfirm={submission.submit}
        onClose={() => setIsParkedSheetOpen(false)}
      />
      <DiscardGuard control={form.control} submission={submission} />
    </VideoLayout>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  fields: { gap: spacing.md },
});
