import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { GroupDetail } from '@/api/generated';
import { formatCity } from '@/app/city/formatCity';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { spacing } from '@/constants/spacing';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { formatCount } from '@/utils/text';

const roleLabels = { owner: "You're the owner", member: "You're a member" };

export function GroupOverview({ group }: { group: GroupDetail }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={isLargeText ? styles.column : styles.row}>
        <Avatar id={group.id} name={group.name} shape="square" size={56} />
        <View style={!isLargeText && styles.text}>
          <AppText role="heading" variant="sheetTitle">
            {group.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {group.city ? `Local group · ${formatCity(group.city)}` : 'Global group'}
          </AppText>
        </View>
      </View>
      {group.description !== '' && <AppText selectable>{group.description}</AppText>}
      <Card variant="muted" style={styles.members}>
        <ListRow
          icon="account-multiple-outline"
          title={formatCount(group.memberCount, 'member')}
          subtitle={group.viewerRole && roleLabels[group.viewerRole]}
          onPress={() => navigation.navigate('GroupMembers', { groupId: group.id })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { gap: spacing.sm },
  text: { flex: 1 },
  members: { paddingVertical: 0 },
});
