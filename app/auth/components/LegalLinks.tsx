import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { spacing } from '@/constants/spacing';
import { useOpenWebPage } from '@/hooks/useOpenWebPage';

export function LegalLinks({ align }: { align: 'flex-start' | 'center' }) {
  const openWebPage = useOpenWebPage();

  return (
    <View style={[styles.row, { justifyContent: align }]}>
      <Button variant="text" size="small" label="Terms" onPress={() => openWebPage('/terms')} />
      <Button
        variant="text"
        size="small"
        label="Privacy policy"
        onPress={() => openWebPage('/privacy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
