import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { ConfirmSheet } from '@/components/ConfirmSheet';

type DiscardGuardProps<Values extends FieldValues> = {
  control: Control<Values, unknown, FieldValues>;
  isSaved: () => boolean;
};

/** Asks before a button, a gesture or Android's back key removes a screen with unsaved changes. */
export function DiscardGuard<Values extends FieldValues>({
  control,
  isSaved,
}: DiscardGuardProps<Values>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSaved() ? navigation.dispatch(action) : setPendingAction(action),
  );

  function discardChanges() {
    setPendingAction(undefined);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isOpen={pendingAction !== undefined}
      title="Discard your changes?"
      message="What you entered here won't be saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
