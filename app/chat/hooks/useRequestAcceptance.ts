import { useEffect, useRef } from 'react';

import type { Contact } from '@/api/generated';
import { useConnectionAction } from '@/app/connections/hooks/useConnectionAction';

/** Accepts the request of `userId` once, if `isEnabled` and `contact` shows a pending one. */
export function useRequestAcceptance(
  userId: string,
  contact: Contact | undefined,
  isEnabled: boolean,
): void {
  const { runAction } = useConnectionAction('acceptConnection', userId);
  const hasRun = useRef(false);
  const shouldRun = isEnabled && contact?.state === 'incoming';

  useEffect(() => {
    if (!shouldRun || hasRun.current) return;
    hasRun.current = true;
    void runAction();
  }, [runAction, shouldRun]);
}
