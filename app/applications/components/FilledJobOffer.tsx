import { useState } from 'react';

import { useCloseJobMutation, type OwnJob } from '@/api/generated';
import { CloseJobSheet } from '@/app/jobs/components/CloseJobSheet';
import { countUndecided, describeRejection } from '@/app/jobs/ownJobText';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RequestSheet } from '@/components/RequestSheet';

/** Once every opening is filled, offers to close the job and to reject the undecided applicants. */
export function FilledJobOffer({ job }: { job: OwnJob }) {
  const label = getOfferLabel(job);
  // The key closes the sheet when a refetch changes the status, which selects another sheet.
  return label ? <OfferCard key={job.status} job={job} label={label} /> : null;
}

function OfferCard({ job, label }: { job: OwnJob; label: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const OfferSheet = job.status === 'open' ? CloseJobSheet : RejectRestSheet;

  return (
    <>
      <Card variant="tinted">
        <AppText weight="semibold">Every opening is filled</AppText>
        <Button
          label={label}
          size="small"
          requiresConnection
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {isSheetOpen && <OfferSheet job={job} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function getOfferLabel(job: OwnJob): string | undefined {
  if (job.applicationCounts.hired < job.openingCount) return undefined;
  const hasUndecided = countUndecided(job) > 0;
  if (job.status === 'open') return hasUndecided ? 'Close and tell the rest' : 'Close this job';
  return hasUndecided ? 'Tell the rest' : undefined;
}

/** For a job that closed before it was filled. */
function RejectRestSheet({ job, onClose }: { job: OwnJob; onClose: () => void }) {
  const [closeJob] = useCloseJobMutation();

  return (
    <RequestSheet
      isOpen
      title="Tell the rest?"
      message={describeRejection(job)}
      confirmLabel="Tell them"
      sendRequest={() => closeJob({ jobId: job.id, closeJobRequest: { shouldRejectRest: true } })}
      successMessage="Applicants told"
      onClose={onClose}
    />
  );
}
