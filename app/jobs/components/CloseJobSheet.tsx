import { useState } from 'react';

import { useCloseJobMutation, type OwnJob } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { countUndecided, describeRejection } from '@/app/jobs/ownJobText';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { notifySuccess } from '@/utils/toast';

type CloseJobSheetProps = { job: OwnJob; onClose: () => void };

/** Closes a job. Telling the undecided applicants is preselected once every opening is filled. */
export function CloseJobSheet({ job, onClose }: CloseJobSheetProps) {
  const [closeJob, { isLoading, error }] = useCloseJobMutation();
  const [shouldRejectRest, setShouldRejectRest] = useState(
    job.applicationCounts.hired >= job.openingCount,
  );

  async function confirmClosing() {
    const result = await closeJob({ jobId: job.id, closeJobRequest: { shouldRejectRest } });
    if (result.error) return;
    notifySuccess('Job closed');
    onClose();
  }

  return (
    <Sheet
      isOpen
      title="Close this job?"
      message="Drivers can no longer find it or apply. You can reopen it later."
      onClose={onClose}
    >
      {countUndecided(job) > 0 && (
        <SwitchRow
          title="Tell the rest"
          subtitle={describeRejection(job)}
          value={shouldRejectRest}
          onValueChange={setShouldRejectRest}
        />
      )}
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      <Button
        label="Close job"
        variant="danger"
        isLoading={isLoading}
        requiresConnection
        onPress={() => void confirmClosing()}
      />
      <Button label="Cancel" variant="text" color="textSecondary" onPress={onClose} />
    </Sheet>
  );
}
