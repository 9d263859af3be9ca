import { createContext } from 'react';

/** True inside a locked FieldLock. It disables controls, as TalkBack ignores `pointerEvents`. */
export const FieldLockContext = createContext(false);
