import { useNavigation } from '@react-navigation/native';

import { useRemoveGroupMemberMutation, type GroupDetail, type GroupMember } from '@/api/generated';
import { ContactButton } from '@/app/connections/components/ContactButton';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { isolateName } from '@/utils/names';

import { OptionsMenu } from './OptionsMenu';

type MemberCardProps = { group: GroupDetail; member: GroupMember };

export function MemberCard({ group, member }: MemberCardProps) {
  const navigation = useNavigation();
  const [removeMember] = useRemoveGroupMemberMutation();
  const { id: userId, displayName, photoUrl, isVerified } = member.user;
  const isSelf = useCurrentUser().id === userId;
  const details = [isSelf && 'You', member.role === 'owner' && 'Owner', member.description];

  const contactButton = <ContactButton contact={member} size="small" variant="outline" />;
  const removalMenu = group.viewerRole === 'owner' && !isSelf && (
    <OptionsMenu
      label={`Options for ${displayName}`}
      actions={[]}
      removal={{
        icon: 'account-remove-outline',
        title: `Remove ${isolateName(displayName)}?`,
        message: "They can't post here or rejoin for 30 days. Their posts stay in the group.",
        confirmLabel: 'Remove from group',
        successMessage: `${isolateName(displayName)} was removed`,
        sendRequest: () => removeMember({ groupId: group.id, userId }),
      }}
    />
  );

  // Two controls leave no room for the name on a narrow phone, so the second gets its own row.
  return (
    <Card key={userId}>
      <ListRow
        title={displayName}
        subtitle={details.filter(Boolean).join(' · ')}
        isVerified={isVerified}
        leading={<Avatar id={userId} name={displayName} imageUrl={photoUrl} />}
        trailing={removalMenu || contactButton}
        onPress={() => navigation.navigate('DriverProfile', { userId })}
      />
      {removalMenu && contactButton}
    </Card>
  );
}
