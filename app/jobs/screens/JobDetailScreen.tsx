import { useEffect } from 'react';

import { useGetJobQuery, useRecordJobViewMutation } from '@/api/generated';
import { ApplyBar } from '@/app/jobs/components/ApplyBar';
import { JobHeaderActions } from '@/app/jobs/components/JobHeaderActions';
import { JobNotice } from '@/app/jobs/components/JobNotice';
import { JobOverview } from '@/app/jobs/components/JobOverview';
import { JobRequirements } from '@/app/jobs/components/JobRequirements';
import { selectCachedJob } from '@/app/jobs/jobLists';
import type { ScreenProps } from '@/app/navigation/types';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { getAccessibleData, QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Skeleton } from '@/components/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useAppSelector } from '@/store/hooks';

export function JobDetailScreen({ navigation, route }: ScreenProps<'JobDetail'>) {
  const { jobId } = route.params;
  const isDriver = useCurrentUser().role === 'driver';
  const query = useGetJobQuery({ jobId });
  const cachedSummary = useAppSelector((state) => selectCachedJob(state, jobId));
  const [recordJobView] = useRecordJobViewMutation();

  const detail = getAccessibleData(query);
  // The list's summary shows at once, and stays if the detail cannot load.
  const summaryQuery = { ...query, currentData: detail ?? cachedSummary };
  const job = getAccessibleData(summaryQuery);
  const shouldRecordView = isDriver && detail !== undefined;

  useEffect(() => {
    if (shouldRecordView) void recordJobView({ jobId });
  }, [jobId, recordJobView, shouldRecordView]);

  function renderFooter() {
    if (job && isDriver) return <ApplyBar key={jobId} job={job} />;
    if (!detail?.isOwn) return undefined;
    return <Button label="Edit job" onPress={() => navigation.navigate('JobEditor', { jobId })} />;
  }

  function renderDescription() {
    if (detail) return <AppText selectable>{detail.description}</AppText>;
    if (query.isFetching) return <Skeleton height={88} />;
    return <AppText color="textSecondary">The description loads when you are connected.</AppText>;
  }

  return (
    <Screen
      title="Job"
      actions={detail && <JobHeaderActions job={detail} />}
      footer={renderFooter()}
      dataLabel="this job"
      dataUpdatedAt={query.fulfilledTimeStamp}
    >
      <QueryView query={summaryQuery} notFound={{ title: "This job isn't available" }}>
        {(shownJob) => (
          <>
            {detail && <JobNotice job={detail} />}
            <JobOverview job={shownJob} pageOpenJobCount={detail?.pageOpenJobCount} />
            <JobRequirements job={shownJob} detail={detail} />
            <Section title="About the job">{renderDescription()}</Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
