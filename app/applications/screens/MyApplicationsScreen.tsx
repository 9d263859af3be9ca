import { api, type OwnApplication } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import { CardStatusRow } from '@/app/jobs/components/CardStatusRow';
import { JobHeading } from '@/app/jobs/components/JobHeading';
import { PayText } from '@/app/jobs/components/PayText';
import { applicationStatusTags } from '@/app/jobs/labels';
import type { ScreenProps } from '@/app/navigation/types';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { formatRelativeTime } from '@/utils/dates';

const useOwnApplicationList = createPagedQuery(api.endpoints.listOwnApplications);

export function MyApplicationsScreen({ navigation }: ScreenProps<'MyApplications'>) {
  const result = useOwnApplicationList({});

  function renderApplication({ id, job, status, updatedAt }: OwnApplication) {
    return (
      <Card onPress={() => navigation.navigate('ApplicationDetail', { applicationId: id })}>
        <JobHeading job={job} />
        <PayText job={job} />
        <CardStatusRow
          tag={applicationStatusTags[status]}
          caption={formatRelativeTime(updatedAt)}
        />
      </Card>
    );
  }

  return (
    <Screen title="My applications" dataLabel="applications" dataUpdatedAt={result.updatedAt}>
      <PagedList
        result={result}
        renderItem={renderApplication}
        keyExtractor={(application) => application.id}
        empty={
          <EmptyState
            icon="send-check-outline"
            title="No applications yet"
            message="Apply to a job, then follow each step here."
            action={{
              label: 'Browse jobs',
              onPress: () => navigation.popTo('Home', { screen: 'Jobs' }),
            }}
          />
        }
      />
    </Screen>
  );
}
