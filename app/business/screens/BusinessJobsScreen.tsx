import { JobCard } from '@/app/jobs/components/JobCard';
import { useJobList } from '@/app/jobs/jobLists';
import type { ScreenProps } from '@/app/navigation/types';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';

export function BusinessJobsScreen({ route, navigation }: ScreenProps<'BusinessJobs'>) {
  const { pageId, name } = route.params;
  const result = useJobList({ pageId });

  return (
    <Screen title="Open jobs" subtitle={name} dataUpdatedAt={result.updatedAt} dataLabel="jobs">
      <PagedList
        result={result}
        renderItem={(job) => <JobCard job={job} />}
        keyExtractor={({ id }) => id}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title="No open jobs right now"
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
