import { useState } from 'react';

/** The options of a query whose result goes to `useFreshResult`. */
export const freshQueryOptions = { refetchOnMountOrArgChange: true };

/**
 * Returns `result` without the copy that was cached at mount. An editor saves every field, so one
 * that starts from a stale copy reverts the changes that were saved since.
 */
export function useFreshResult<
  Result extends { currentData?: unknown; fulfilledTimeStamp?: number },
>(result: Result): Result {
  const [cachedTimestamp] = useState(result.fulfilledTimeStamp);
  const isFresh = result.fulfilledTimeStamp !== cachedTimestamp;
  return isFresh ? result : { ...result, currentData: undefined };
}
