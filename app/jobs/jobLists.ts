import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import type { RootState } from '@/store/types';

export const useJobList = createPagedQuery(api.endpoints.listJobs);
export const useSavedJobList = createPagedQuery(api.endpoints.listSavedJobs);
export const useOwnJobList = createPagedQuery(api.endpoints.listOwnJobs);

/** Returns the summary of the job `jobId` from a cached list, which is also available offline. */
export function selectCachedJob(state: RootState, jobId: string) {
  const isMatch = (job: { id: string }) => job.id === jobId;
  return useJobList.selectItem(state, isMatch) ?? useSavedJobList.selectItem(state, isMatch);
}
