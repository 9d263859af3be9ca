import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { LabelIcon, type IconName } from '@/components/Icon';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';

export type Tile = { label: string; icon: IconName; onPress: () => void };

export function TileGrid({ tiles }: { tiles: Tile[] }) {
  const width = useIsLargeText() ? '100%' : '50%';

  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <View key={label} style={[styles.cell, { width }]}>
          <Card label={label} onPress={onPress} style={styles.tile}>
            <LabelIcon name={icon} size={28} color="primary" />
            <AppText weight="semibold" align="center">
              {label}
            </AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
