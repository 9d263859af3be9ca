import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { JobStatus } from '@/api/generated';
import { OwnJobCard } from '@/app/jobs/components/OwnJobCard';
import { useOwnJobList } from '@/app/jobs/jobLists';
import { AccountButton } from '@/app/navigation/AccountButton';
import { NotificationBell } from '@/app/notifications/components/NotificationBell';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createOptions } from '@/constants/labels';

type StatusFilter = JobStatus | 'all';

const filterOptions = createOptions<StatusFilter>({
  all: 'All',
  open: 'Open',
  draft: 'Drafts',
  closed: 'Closed',
});

const emptyTitles: Record<StatusFilter, string> = {
  all: 'No jobs yet',
  open: 'No open jobs',
  draft: 'No drafts',
  closed: 'No closed jobs',
};

export function MyJobsScreen() {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const result = useOwnJobList(filter === 'all' ? {} : { status: filter });

  return (
    <Screen
      title="My Jobs"
      leading={<AccountButton />}
      actions={<NotificationBell />}
      footer={
        <Button
          label="Post a job"
          icon="plus"
          requiresConnection
          onPress={() => navigation.navigate('JobEditor')}
        />
      }
      dataLabel="jobs"
      dataUpdatedAt={result.updatedAt}
    >
      <PagedList
        result={result}
        renderItem={(job) => <OwnJobCard job={job} />}
        keyExtractor={(job) => job.id}
        header={<SegmentedControl options={filterOptions} value={filter} onChange={setFilter} />}
        empty={
          <EmptyState
            icon="briefcase-plus-outline"
            title={emptyTitles[filter]}
            message="Post a job, and drivers with a matching alert hear about it straight away."
          />
        }
      />
    </Screen>
  );
}
