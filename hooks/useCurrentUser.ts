import { useState } from 'react';

import type { CurrentUser } from '@/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectUser } from '@/store/sessionSlice';

/** Returns the signed-in user. Only screens behind sign-in may call it. */
export function useCurrentUser(): CurrentUser {
  const sessionUser = useAppSelector(selectUser);
  // A screen can render once more between sign-out and its removal from the stack.
  const [userAtMount] = useState(sessionUser);
  const user = sessionUser ?? userAtMount;
  if (!user) throw new Error('useCurrentUser requires a signed-in user');
  return user;
}
