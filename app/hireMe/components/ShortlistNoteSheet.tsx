import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useUpdateShortlistNoteMutation, type ShortlistedDriver } from '@/api/generated';
import { textLimits } from '@/api/generatedLimits';
import { useShortlist } from '@/app/hireMe/hooks/pagedLists';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SubmitButton } from '@/components/SubmitButton';
import { TextField } from '@/components/TextField';
import { useFormSubmit } from '@/hooks/useFormSubmit';
import { useAppDispatch } from '@/store/hooks';
import { isolateName } from '@/utils/names';
import { createTextSchema } from '@/utils/validation';

const noteLimit = textLimits.ShortlistNoteRequest.note;
const noteSchema = z.object({ note: createTextSchema(noteLimit) });

type ShortlistNoteSheetProps = { entry: ShortlistedDriver; onClose: () => void };

/** Edits the employer's private note. Mount it to open it. */
export function ShortlistNoteSheet({ entry: { driver, note }, onClose }: ShortlistNoteSheetProps) {
  const dispatch = useAppDispatch();
  const [updateNote, { isSuccess }] = useUpdateShortlistNoteMutation();
  const [isDiscardOffered, setIsDiscardOffered] = useState(false);
  const form = useForm({ resolver: zodResolver(noteSchema), defaultValues: { note } });
  const { isDirty } = form.formState;

  const submission = useFormSubmit(form, {
    onSubmit: async (shortlistNoteRequest) => {
      await updateNote({ driverId: driver.id, shortlistNoteRequest }).unwrap();
      // If the refetch fails, the next edit would start from the old note and overwrite this one.
      dispatch(
        useShortlist.patchItem(
          (item) => item.driver.id === driver.id,
          (item) => void (item.note = shortlistNoteRequest.note),
        ),
      );
    },
    onSuccess: onClose,
    successMessage: 'Note saved',
  });

  const mayBeSaved = submission.isSubmitting || submission.isUnconfirmed;

  return (
    <Sheet
      // The sheet stays above a screen that opens during the save, which delays `onSuccess`.
      isOpen={!isSuccess}
      title={`Note on ${isolateName(driver.displayName)}`}
      message="Only you can see it."
      canSwipeToClose={!isDirty}
      onClose={isDirty ? () => setIsDiscardOffered(true) : onClose}
    >
      <TextField
        control={form.control}
        name="note"
        label="Note"
        maxGraphemes={noteLimit.max}
        autoComplete="off"
        multiline
      />
      <SubmitButton label="Save note" submission={submission} />
      {isDiscardOffered && (
        <Button
          label={mayBeSaved ? 'Close (it may still be saved)' : 'Discard changes'}
          variant="text"
          color="danger"
          onPress={onClose}
        />
      )}
    </Sheet>
  );
}
