import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import type { FormSubmission } from '@/hooks/useFormSubmit';

const unsavedTexts = {
  title: 'Discard your changes?',
  message: "What you entered here won't be saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

// The server may already have received the request.
const savingTexts = {
  title: 'Leave while this is sending?',
  message: 'What you entered may still be saved. Check before you send it again.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep waiting',
};

const unconfirmedTexts = {
  ...savingTexts,
  title: 'Leave without trying again?',
  cancelLabel: 'Keep editing',
};

function getTexts({ isSubmitting, isUnconfirmed }: FormSubmission) {
  if (isSubmitting) return savingTexts;
  return isUnconfirmed ? unconfirmedTexts : unsavedTexts;
}

type DiscardGuardProps<Values extends FieldValues> = {
  control: Control<Values, unknown, FieldValues>;
  submission: FormSubmission;
};

/** Asks before a button, a gesture or Android's back key removes a screen with unsaved changes. */
export function DiscardGuard<Values extends FieldValues>({
  control,
  submission,
}: DiscardGuardProps<Values>) {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control });
  const { isSaved } = submission;
  const [pendingAction, setPendingAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSaved() ? navigation.dispatch(action) : setPendingAction(action),
  );

  // A save that ends while the sheet is open leaves nothing to discard.
  if (pendingAction && (!isDirty || isSaved())) setPendingAction(undefined);

  function discardChanges() {
    setPendingAction(undefined);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <ConfirmSheet
      isOpen={pendingAction !== undefined}
      {...getTexts(submission)}
      isDestructive
      onConfirm={discardChanges}
      onClose={() => setPendingAction(undefined)}
    />
  );
}
