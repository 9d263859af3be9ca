import { useState } from 'react';

import { createId } from '@/utils/ids';

/**
 * Supplies the ids of a create. A retry of the same body keeps its id, so it is stored once. Another
 * body gets a new id, because the server keeps only one body for each id.
 */
export function useRequestIds() {
  const [idsByBody] = useState(() => new Map<string, string>());

  function addRequestId<Body extends object>(body: Body): Body & { id: string } {
    const key = JSON.stringify(body);
    const id = idsByBody.get(key) ?? createId();
    idsByBody.set(key, id);
    return { ...body, id };
  }

  /** Call it after a success if the form stays open, so that the same body can be sent again. */
  function clearRequestIds() {
    idsByBody.clear();
  }

  return { addRequestId, clearRequestIds };
}
