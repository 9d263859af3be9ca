import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Section } from '@/components/Section';

/** A titled card of rows, without the card's gap between them. */
export function RowGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card>
        <View>{children}</View>
      </Card>
    </Section>
  );
}
