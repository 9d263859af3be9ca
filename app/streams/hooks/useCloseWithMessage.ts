import { useState } from 'react';

import { useRouteRemoval } from '@/hooks/useRouteRemoval';

/** `closeWithMessage` removes the screen's route after a render with `isClosing`. */
export function useCloseWithMessage() {
  const [message, setMessage] = useState<string>();
  const isClosing = message !== undefined;
  useRouteRemoval(isClosing, message);

  return { isClosing, closeWithMessage: setMessage };
}
