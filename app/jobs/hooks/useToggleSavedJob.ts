import { api, useSaveJobMutation, useUnsaveJobMutation, type JobSummary } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useJobList, useSavedJobList } from '@/app/jobs/jobLists';
import { useAppDispatch } from '@/store/hooks';
import { notifyError } from '@/utils/toast';

/** Returns a function that saves or unsaves a job in every cached copy, and rolls back on failure. */
export function useToggleSavedJob() {
  const dispatch = useAppDispatch();
  const [saveJob] = useSaveJobMutation();
  const [unsaveJob] = useUnsaveJobMutation();

  return async function toggleSavedJob({ id: jobId, isSaved }: JobSummary) {
    const isMatch = (job: JobSummary) => job.id === jobId;
    const update = (job: JobSummary) => void (job.isSaved = !isSaved);
    const patches = [
      dispatch(useJobList.patchItem(isMatch, update)),
      dispatch(useSavedJobList.patchItem(isMatch, update)),
      dispatch(api.util.updateQueryData('getJob', { jobId }, update)),
    ];
    const { error } = await (isSaved ? unsaveJob : saveJob)({ jobId });
    if (error) {
      patches.forEach((patch) => patch.undo());
      notifyError(getErrorMessage(error));
    }
  };
}
