import { useAppDispatch, useAppSelector } from '@/store/hooks';

import { nameConsentChanged, selectNameConsent } from '../nameConsentSlice';

export function useNameConsent(gameId: string) {
  const dispatch = useAppDispatch();
  const isNameShared = useAppSelector((state) => selectNameConsent(state).gameIds.includes(gameId));
  const setIsNameShared = (isShared: boolean) => dispatch(nameConsentChanged({ gameId, isShared }));
  return { isNameShared, setIsNameShared };
}
