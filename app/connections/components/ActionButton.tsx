import { Button, type ButtonProps } from '@/components/Button';

import { type ConnectionAction, useConnectionAction } from '../hooks/useConnectionAction';

type ActionButtonProps = Omit<ButtonProps, 'onPress'> & {
  action: ConnectionAction;
  userId: string;
};

/** A button that runs a connection write without confirmation. */
export function ActionButton({ action, userId, ...buttonProps }: ActionButtonProps) {
  const { runAction, isLoading } = useConnectionAction(action, userId);
  return (
    <Button requiresConnection {...buttonProps} isLoading={isLoading} onPress={() => runAction()} />
  );
}
