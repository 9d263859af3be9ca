import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/ConfirmSheet';

/** Asks before the back button, a gesture or a link ends the call. */
export function LeaveGuard() {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => setPendingAction(data.action));

  return (
    <ConfirmSheet
      isOpen={pendingAction !== undefined}
      title="Leave the call?"
      message="To keep listening, stay here and lock your phone or switch to your sat nav."
      confirmLabel="Leave call"
      cancelLabel="Stay"
      isDestructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
