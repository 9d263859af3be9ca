import { useState } from 'react';

import { useGetHiddenBusinessesQuery } from '@/api/generated';

/**
 * The hidden businesses for a form, without the cached copy. A save replaces the whole list, so a
 * stale one would show the card to a business that was hidden since.
 */
export function useFreshHiddenBusinesses() {
  const query = useGetHiddenBusinessesQuery(undefined, { refetchOnMountOrArgChange: true });
  const [cachedTimestamp] = useState(query.fulfilledTimeStamp);
  const isFresh = query.fulfilledTimeStamp !== cachedTimestamp;

  return { ...query, currentData: isFresh ? query.currentData : undefined };
}
