import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Tag, type TagProps } from '@/components/Tag';
import { spacing } from '@/constants/spacing';

type CardStatusRowProps = { tag: TagProps | undefined; caption: string | undefined };

/** The last row of a card: a status at the start and a time or count at the end. */
export function CardStatusRow({ tag, caption }: CardStatusRowProps) {
  return (
    <View style={styles.row}>
      {tag && <Tag {...tag} />}
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  caption: { marginLeft: 'auto' },
});
