import { useState } from 'react';
import { useStore } from 'react-redux';

import type { CurrentUser } from '@/api/generated';
import { draftCleared, selectDraft } from '@/app/onboarding/draftSlice';
import { userUpdated } from '@/store/sessionSlice';

/** Returns the draft as it was when the screen opened, and the function that ends onboarding. */
export function useOnboardingSession() {
  const store = useStore<object>();
  // Not a selector: the draft changes on every keystroke, and the screen must not re-render then.
  const [initialDraft] = useState(() => selectDraft(store.getState()));

  function finishOnboarding(user: CurrentUser) {
    store.dispatch(userUpdated(user));
    store.dispatch(draftCleared());
  }

  return { initialDraft, finishOnboarding };
}
