import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';

import {
  getErrorMessage,
  getFieldErrors,
  isCancellation,
  isOutcomeUnknown,
  isProblem,
} from '@/api/problem';
import { useDevice } from '@/device/DeviceContext';
import { getFormLifecycle, useIsSaving } from '@/hooks/formLifecycle';
import { notifySuccess } from '@/utils/toast';

const genericMessagesByFieldCode: Partial<Record<string, string>> = {
  required: 'Fill this in.',
  too_short: 'This is too short.',
  too_long: 'This is too long.',
};

export type FormSubmitOptions<Values extends FieldValues, Output, Result> = {
  /** Sends the validated values. A rejection shows on the form, and the input stays. */
  onSubmit: (values: Output) => Promise<Result>;
  /**
   * Runs after the save, unless the user has left the form meanwhile. If another screen covers
   * the form, it runs when the user returns. Leaving the screen from here does not ask about
   * discarding changes.
   */
  onSuccess?: (result: Result, values: Output) => void;
  successMessage?: string;
  /** The user's words for the server's error codes and field error codes. */
  messagesByCode?: Partial<Record<string, string>>;
  /**
   * The form field for a request field that has another name (`cityId: 'city'`), or for an error
   * code that concerns one field (`name_taken: 'name'`).
   */
  fieldNames?: Partial<Record<string, FieldPath<Values>>>;
};

export type FormSubmission = {
  /** Validates and saves. It does nothing while a save is running. */
  submit: () => void;
  isSubmitting: boolean;
  /** Whether the server may have stored a save that failed, as after a timeout. */
  isUnconfirmed: boolean;
  /** Why the last save failed, unless that shows under the fields. */
  failure?: { message: string; isRetryable: boolean };
  /** Whether the form's current values are the ones that were last saved. */
  isSaved: () => boolean;
};

/** Whether the server refused the request itself, so that sending it again changes nothing. */
function isRefusal(error: unknown): boolean {
  const status = isProblem(error) ? error.status : undefined;
  return status !== undefined && status < 500 && status !== 429;
}

/**
 * Connects `form` to a request, during which its fields are read-only. Pass the result to
 * FormScreen or SubmitButton.
 */
export function useFormSubmit<Values extends FieldValues, Output, Result>(
  form: UseFormReturn<Values, unknown, Output>,
  options: FormSubmitOptions<Values, Output, Result>,
): FormSubmission {
  const { onSubmit, onSuccess, successMessage, messagesByCode = {}, fieldNames = {} } = options;
  const { crashReports } = useDevice();
  const navigation = useNavigation();
  const lifecycle = getFormLifecycle(form.control);
  const isSubmitting = useIsSaving(form.control);
  const [refusedFieldName, setRefusedFieldName] = useState<FieldPath<Values>>();
  const [failure, setFailure] = useState<FormSubmission['failure']>();
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  // Refs, because a second tap and a navigation can both happen before the next render.
  const isRunningRef = useRef(false);
  const isSavedRef = useRef(false);

  useEffect(() => lifecycle.mount(), [lifecycle]);

  // A read-only input cannot take the focus, and the native view is editable only a frame later.
  useEffect(() => {
    if (isSubmitting || refusedFieldName === undefined) return undefined;
    const frameId = requestAnimationFrame(() => form.setFocus(refusedFieldName));
    return () => cancelAnimationFrame(frameId);
  }, [form, isSubmitting, refusedFieldName]);

  useEffect(() => {
    const callback = () => {
      isSavedRef.current = false;
    };
    return form.subscribe({ formState: { values: true }, callback });
  }, [form]);

  /** Returns false if the form has no field for `key`. */
  function setFieldError(key: string, code: string): boolean {
    const requestField = key.replace(/\[\d+\]$/, '');
    const name = fieldNames[requestField] ?? (requestField as FieldPath<Values>);
    if (get(form.getValues(), name) === undefined) return false;

    const message = messagesByCode[code] ?? genericMessagesByFieldCode[code] ?? 'Check this entry.';
    form.setError(name, { type: code, message });
    setRefusedFieldName((firstName) => firstName ?? name);
    return true;
  }

  function showError(error: unknown) {
    if (isCancellation(error)) return;
    if (isOutcomeUnknown(error)) setIsUnconfirmed(true);
    if (isProblem(error)) {
      const fieldErrors = getFieldErrors(error);
      const entries = fieldErrors.length > 0 ? fieldErrors : [{ ...error, field: error.code }];
      if (entries.map(({ field, code }) => setFieldError(field, code)).every(Boolean)) return;
    } else {
      crashReports.captureError(error);
    }
    setFailure({
      message: getErrorMessage(error, messagesByCode),
      isRetryable: !isRefusal(error),
    });
  }

  function runWhenFocused(callback: () => void) {
    if (navigation.isFocused()) return callback();
    const removeListener = navigation.addListener('focus', () => {
      removeListener();
      callback();
    });
  }

  async function saveValues(values: Output) {
    lifecycle.setIsSaving(true);
    const result = await onSubmit(values);
    isSavedRef.current = true;
    setIsUnconfirmed(false);
    if (successMessage) notifySuccess(successMessage);
    // A late `goBack` or `replace` would remove the screen that the user has opened since.
    runWhenFocused(() => {
      if (!lifecycle.unmountSignal?.aborted) onSuccess?.(result, values);
    });
  }

  async function submit() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setFailure(undefined);
    setRefusedFieldName(undefined);
    await form.handleSubmit(saveValues)().catch(showError);
    isRunningRef.current = false;
    lifecycle.setIsSaving(false);
  }

  return {
    submit: () => void submit(),
    isSubmitting,
    isUnconfirmed,
    failure,
    isSaved: () => isSavedRef.current,
  };
}
