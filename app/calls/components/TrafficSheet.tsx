import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  useDeleteTrafficAlertMutation,
  usePutTrafficAlertMutation,
  type TrafficAlertKind,
} from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { getErrorMessage } from '@/api/problem';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon, LabelIcon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { PressableArea } from '@/components/PressableArea';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import type { ThemeColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { isolateName } from '@/utils/names';
import { notifyError } from '@/utils/toast';
import { createOptionalTextSchema } from '@/utils/validation';

import { alertKinds, formatAlert } from '../alertKinds';
import type { CurrentAlert } from '../hooks/useCurrentAlerts';

/** Keeps the longest label inside half of a 320 px sheet. */
const MAX_KIND_FONT_SCALE = 1.7;

const noteLimit = textLimits.PutTrafficAlertRequest.note;
const kinds = Object.keys(alertKinds) as TrafficAlertKind[];
const schema = z.object({ kind: z.enum(kinds), note: createOptionalTextSchema(noteLimit) });

type TrafficSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  roomId: string;
  alerts: readonly CurrentAlert[];
};

/** One tap on a kind posts the alert. The note outlives the sheet until it is posted. */
export function TrafficSheet({ isOpen, onClose, roomId, alerts }: TrafficSheetProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const [putAlert, { originalArgs }] = usePutTrafficAlertMutation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { note: '' } });
  const submission = useFormSubmit(form, {
    onSubmit: ({ kind, note }) =>
      putAlert({ roomId, kind, putTrafficAlertRequest: { note } }).unwrap(),
    onSuccess() {
      form.reset();
      onClose();
    },
    successMessage: 'Alert sent',
    messagesByCode: { not_in_call: "You're reconnecting to the call. Try again in a moment." },
  });

  function postAlert(kind: TrafficAlertKind) {
    form.setValue('kind', kind);
    submission.submit();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Traffic alerts"
      message="One tap tells the room for 30 minutes."
    >
      {submission.failure && <Notice tone="danger" message={submission.failure.message} />}
      <TextField
        control={form.control}
        name="note"
        label="Where? (optional, only if parked)"
        maxGraphemes={noteLimit.max}
        autoComplete="off"
        returnKeyType="done"
      />
      <View style={styles.kinds}>
        {kinds.map((kind) => (
          <PressableArea
            key={kind}
            aria-label={`Send ${alertKinds[kind].label.toLowerCase()} alert`}
            disabled={submission.isSubmitting}
            onPress={() => postAlert(kind)}
            style={[styles.kind, isLargeText && styles.halfWidth]}
          >
            {submission.isSubmitting && originalArgs?.kind === kind ? (
              <ActivityIndicator color={colors.warning} style={styles.progress} />
            ) : (
              <Icon name={alertKinds[kind].icon} size={32} color="warning" />
            )}
            <AppText weight="semibold" maxFontSizeMultiplier={MAX_KIND_FONT_SCALE}>
              {alertKinds[kind].label}
            </AppText>
          </PressableArea>
        ))}
      </View>
      {alerts.map((alert) => (
        <AlertRow key={`${alert.authorId}-${alert.kind}`} roomId={roomId} alert={alert} />
      ))}
    </Sheet>
  );
}

function AlertRow({ roomId, alert }: { roomId: string; alert: CurrentAlert }) {
  const isOwn = useCurrentUser().id === alert.authorId;
  const [deleteAlert, { isLoading }] = useDeleteTrafficAlertMutation();
  const { label, icon } = alertKinds[alert.kind];

  function clearAlert() {
    deleteAlert({ roomId, kind: alert.kind })
      .unwrap()
      .catch((error: unknown) => notifyError(getErrorMessage(error)));
  }

  return (
    <ListRow
      title={formatAlert(alert)}
      subtitle={`${isOwn ? 'You' : isolateName(alert.authorName)} · ${alert.ageLabel}`}
      leading={<LabelIcon name={icon} color="warning" />}
      trailing={
        isOwn && (
          <Button
            label="Clear"
            accessibilityLabel={`Clear ${label.toLowerCase()} alert`}
            variant="text"
            size="small"
            isLoading={isLoading}
            onPress={clearAlert}
          />
        )
      }
    />
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    kind: {
      flexGrow: 1,
      minWidth: '30%',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: spacing.lg,
      borderRadius: radii.card,
      backgroundColor: colors.surfaceMuted,
    },
    halfWidth: { flexBasis: '45%' },
    progress: { height: 32 },
  });
