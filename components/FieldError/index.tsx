import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { LabelIcon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { useLineHeight } from '@/hooks/useLineHeight';

type FieldErrorProps = {
  message: string | undefined;
  /** Shows while there is no `message`. */
  hint?: string;
};

/** The line under a field. */
export function FieldError({ message, hint }: FieldErrorProps) {
  const lineHeight = useLineHeight('secondary');

  if (!message) {
    return hint ? (
      <AppText variant="caption" color="textSecondary" style={styles.line}>
        {hint}
      </AppText>
    ) : null;
  }

  return (
    <View accessible role="alert" aria-live="polite" style={[styles.line, styles.row]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <LabelIcon name="alert-circle-outline" size={18} color="danger" />
      </View>
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
});
