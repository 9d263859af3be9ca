import { api, type JobSummary } from '@/api/generated';
import { createToggle } from '@/store/createToggle';

import { useJobList, useSavedJobList } from './jobLists';

export const savedJobToggle = createToggle({
  name: 'pendingSavedJobs',
  sendRequest({ id: jobId, isOn }, dispatch) {
    const endpoint = isOn ? api.endpoints.saveJob : api.endpoints.unsaveJob;
    return dispatch(endpoint.initiate({ jobId }, { track: false })).unwrap();
  },
  updateCache({ id: jobId, isOn }, dispatch) {
    const isMatch = (job: JobSummary) => job.id === jobId;
    const update = (job: JobSummary) => void (job.isSaved = isOn);
    dispatch(useJobList.patchItem(isMatch, update));
    dispatch(useSavedJobList.patchItem(isMatch, update));
    dispatch(api.util.updateQueryData('getJob', { jobId }, update));
  },
});
