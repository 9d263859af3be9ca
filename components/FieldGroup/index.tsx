import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { spacing } from '@/constants/spacing';

type FieldGroupProps = { label: string; children: ReactNode };

/** A label above controls that have no box of their own, or above several fields. */
export function FieldGroup({ label, children }: FieldGroupProps) {
  return (
    <View>
      <AppText variant="secondary" weight="semibold" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: spacing.sm },
});
