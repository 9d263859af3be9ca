import { useState } from 'react';

import { useGetOwnJobQuery, type ApplicationStatus, type OwnJob } from '@/api/generated';
import { useApplicantList } from '@/app/applications/applicantList';
import { ApplicantCard } from '@/app/applications/components/ApplicantCard';
import { HiringSummary } from '@/app/applications/components/HiringSummary';
import { getApplicantStatusLabel } from '@/app/applications/labels';
import { OwnJobMenu } from '@/app/jobs/components/OwnJobMenu';
import { countApplications } from '@/app/jobs/ownJobText';
import type { ScreenProps } from '@/app/navigation/types';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';

const statuses = ['submitted', 'viewed', 'shortlisted', 'hired', 'rejected', 'withdrawn'] as const;

export function ApplicantsScreen({ navigation, route }: ScreenProps<'Applicants'>) {
  const { jobId } = route.params;
  const [status, setStatus] = useState<ApplicationStatus>();
  const jobQuery = useGetOwnJobQuery({ jobId });
  const result = useApplicantList({ jobId, status });

  function refreshAll() {
    void jobQuery.refetch();
    result.refresh();
  }

  const empty = status ? (
    <EmptyState
      icon="account-search-outline"
      title="Nobody has this status"
      action={{ label: 'Show everyone', onPress: () => setStatus(undefined) }}
    />
  ) : (
    <EmptyState
      icon="account-clock-outline"
      title="No applicants yet"
      message="Share the job, or invite drivers who are looking for work."
      action={{
        label: 'Find drivers',
        onPress: () => navigation.popTo('Home', { screen: 'Drivers' }),
      }}
    />
  );

  return (
    <Screen
      title="Applicants"
      actions={jobQuery.currentData && <OwnJobMenu job={jobQuery.currentData} />}
      dataLabel="applicants"
      dataUpdatedAt={result.updatedAt}
    >
      <QueryView
        query={jobQuery}
        isScrollable={false}
        notFound={{ title: "This job isn't available" }}
      >
        {(job) => (
          <PagedList
            result={{ ...result, refresh: refreshAll }}
            renderItem={(applicant) => (
              <ApplicantCard applicant={applicant} vehicleType={job.vehicleType} />
            )}
            keyExtractor={(applicant) => applicant.id}
            header={
              <>
                <HiringSummary job={job} />
                <StatusFilter job={job} value={status} onChange={setStatus} />
              </>
            }
            empty={empty}
          />
        )}
      </QueryView>
    </Screen>
  );
}

type StatusFilterProps = {
  job: OwnJob;
  value: ApplicationStatus | undefined;
  onChange: (status: ApplicationStatus | undefined) => void;
};

function StatusFilter({ job, value, onChange }: StatusFilterProps) {
  const totalCount = countApplications(job);
  if (totalCount === 0) return null;

  return (
    <ChipBar>
      <Chip
        role="radio"
        label={`All ${totalCount}`}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {statuses
        .filter((status) => status === value || job.applicationCounts[status] > 0)
        .map((status) => (
          <Chip
            key={status}
            role="radio"
            label={`${getApplicantStatusLabel(status)} ${job.applicationCounts[status]}`}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        ))}
    </ChipBar>
  );
}
