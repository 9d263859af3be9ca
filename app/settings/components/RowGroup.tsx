import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { spacing } from '@/constants/spacing';

/** A titled card of rows. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card>
        <View style={styles.rows}>{children}</View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
});
