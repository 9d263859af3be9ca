import { useSyncExternalStore } from 'react';
import type { Control, FieldValues } from 'react-hook-form';

/** What `useFormSubmit` shares with the fields of its form, also with those in a sheet's portal. */
class FormLifecycle {
  /** Aborts when the form unmounts, which can be later than a field's unmount. */
  unmountSignal?: AbortSignal;
  private isSaving = false;
  private readonly listeners = new Set<() => void>();

  /** Starts a new `unmountSignal`, and returns the function that aborts it. */
  mount(): () => void {
    const controller = new AbortController();
    this.unmountSignal = controller.signal;
    return () => controller.abort();
  }

  setIsSaving(isSaving: boolean): void {
    this.isSaving = isSaving;
    this.listeners.forEach((listener) => listener());
  }

  getIsSaving = (): boolean => this.isSaving;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

const lifecyclesByControl = new WeakMap<object, FormLifecycle>();

export function getFormLifecycle<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): FormLifecycle {
  const lifecycle = lifecyclesByControl.get(control) ?? new FormLifecycle();
  lifecyclesByControl.set(control, lifecycle);
  return lifecycle;
}

/**
 * Whether the form's `onSubmit` is running. `formState.isSubmitting` also covers validation, during
 * which the first invalid field must stay editable to take the focus.
 */
export function useIsSaving<Values extends FieldValues, Output>(
  control: Control<Values, unknown, Output>,
): boolean {
  const { subscribe, getIsSaving } = getFormLifecycle(control);
  return useSyncExternalStore(subscribe, getIsSaving);
}
