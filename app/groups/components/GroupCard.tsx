import { useNavigation } from '@react-navigation/native';

import type { GroupSummary } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Tag } from '@/components/Tag';

import { describeGroup } from '../groupText';
import { JoinButton } from './JoinButton';

type GroupCardProps = {
  group: GroupSummary;
  /** Replaces opening the group. */
  onPress?: () => void;
  /** Marks a joined group, in a list that also has others. */
  hasJoinedTag?: boolean;
};

export function GroupCard({ group, onPress, hasJoinedTag = false }: GroupCardProps) {
  const navigation = useNavigation();

  function renderTrailing() {
    if (group.viewerRole === 'owner') return <Tag label="Owner" tone="primary" />;
    if (group.viewerRole) return hasJoinedTag ? <Tag label="Joined" icon="check" /> : undefined;
    return (
      <JoinButton
        key={group.id}
        groupId={group.id}
        groupName={group.name}
        label="Join"
        accessibilityLabel={`Join ${group.name}`}
        variant="outline"
        size="small"
      />
    );
  }

  return (
    <Card>
      <ListRow
        title={group.name}
        subtitle={describeGroup(group)}
        leading={<Avatar id={group.id} name={group.name} shape="square" />}
        trailing={renderTrailing()}
        onPress={onPress ?? (() => navigation.navigate('Group', { groupId: group.id }))}
      />
    </Card>
  );
}
