import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button, type ButtonAction } from '@/components/Button';
import { spacing } from '@/constants/spacing';

type SectionProps = { title: string; action?: ButtonAction; children?: ReactNode };

/** A heading, with an optional text action, over its content. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action && <Button variant="text" size="small" {...action} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  // The margins offset the title's padding, which makes room for the action's touch target.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    marginTop: -7,
    marginBottom: -11,
  },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: 11 },
});
