import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/constants/spacing';

const CELL_KEYS = ['first', 'second', 'third', 'fourth'];

export function JoiningCall({ title }: { title: string }) {
  return (
    <Screen title={title} subtitle="Joining…" backIcon="chevron-down">
      <View role="progressbar" aria-label="Joining the call" style={styles.grid}>
        {CELL_KEYS.map((key) => (
          <View key={key} style={styles.cell}>
            <Skeleton height={170} radius={radii.hero} />
          </View>
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.md },
  cell: { width: '50%', padding: spacing.xs },
});
