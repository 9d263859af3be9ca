import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { spacing } from '@/constants/spacing';

export type Tile = { label: string; icon: IconName; onPress: () => void };

export function TileGrid({ tiles }: { tiles: Tile[] }) {
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, icon, onPress }) => (
        <View key={label} style={styles.cell}>
          <Card label={label} onPress={onPress} style={styles.tile}>
            <Icon name={icon} size={28} color="primary" />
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
  cell: { width: '50%', padding: spacing.md / 2 },
  tile: {
    flexGrow: 1,
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
