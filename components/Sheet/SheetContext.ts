import { createContext, useContext } from 'react';

export const SheetContext = createContext(false);

export function useIsInsideSheet(): boolean {
  return useContext(SheetContext);
}
