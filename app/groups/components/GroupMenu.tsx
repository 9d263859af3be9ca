import { useNavigation } from '@react-navigation/native';

import { useLeaveGroupMutation, type GroupDetail } from '@/api/generated';
import { isolateName } from '@/utils/names';

import { describeLeaving } from '../groupText';
import { OptionsMenu } from './OptionsMenu';

export function GroupMenu({ group }: { group: GroupDetail }) {
  const navigation = useNavigation();
  const [leaveGroup] = useLeaveGroupMutation();
  const groupId = group.id;

  return (
    <OptionsMenu
      label="Group options"
      color="text"
      actions={[
        group.viewerRole === 'owner'
          ? {
              label: 'Edit group',
              icon: 'pencil-outline',
              onPress: () => navigation.navigate('GroupEditor', { groupId }),
            }
          : {
              label: 'Report group',
              icon: 'flag-outline',
              onPress: () =>
                navigation.navigate('Report', { targetType: 'group', targetId: groupId }),
            },
      ]}
      removal={
        group.viewerRole !== undefined && {
          icon: 'logout',
          title: `Leave ${isolateName(group.name)}?`,
          message: describeLeaving(group),
          confirmLabel: 'Leave group',
          successMessage: `You left ${isolateName(group.name)}`,
          sendRequest: () => leaveGroup({ groupId }),
          onSuccess: () => navigation.goBack(),
        }
      }
    />
  );
}
