import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { spacing } from '@/constants/spacing';

type FieldErrorProps = {
  message: string | undefined;
  /** Shows while there is no `message`. */
  hint?: string;
};

/** The line under a field. */
export function FieldError({ message, hint }: FieldErrorProps) {
  if (!message) {
    return hint ? (
      <AppText variant="caption" color="textSecondary" style={styles.line}>
        {hint}
      </AppText>
    ) : null;
  }

  return (
    <View accessible role="alert" aria-live="polite" style={[styles.line, styles.row]}>
      <Icon name="alert-circle-outline" size={18} color="danger" />
      <AppText variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
});
