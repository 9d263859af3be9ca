import { useJoinGroupMutation } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { Button, type ButtonProps } from '@/components/Button';
import { isolateName } from '@/utils/names';
import { notifyError, notifySuccess } from '@/utils/toast';

import { groupMessagesByCode } from '../groupText';

type JoinButtonProps = Pick<ButtonProps, 'label' | 'variant' | 'size' | 'accessibilityLabel'> & {
  groupId: string;
  groupName: string;
};

export function JoinButton({ groupId, groupName, ...buttonProps }: JoinButtonProps) {
  const [joinGroup, { isLoading }] = useJoinGroupMutation();

  async function join() {
    const { error } = await joinGroup({ groupId });
    if (error) notifyError(getErrorMessage(error, groupMessagesByCode));
    else notifySuccess(`You joined ${isolateName(groupName)}`);
  }

  return <Button {...buttonProps} isLoading={isLoading} requiresConnection onPress={join} />;
}
