import { useNavigation } from '@react-navigation/native';

import type { BusinessPageDetail } from '@/api/generated';
import { JobCard } from '@/app/jobs/components/JobCard';
import { useJobList } from '@/app/jobs/jobLists';
import { AppText } from '@/components/AppText';
import type { ButtonAction } from '@/components/Button';
import { SkeletonGroup } from '@/components/CardSkeleton';
import { LoadFailure } from '@/components/LoadFailure';
import { Section } from '@/components/Section';

const PREVIEW_JOB_COUNT = 3;

/** The newest open jobs of a page, with a link to the rest. */
export function OpenJobsSection({ page, isOwn }: { page: BusinessPageDetail; isOwn: boolean }) {
  const navigation = useNavigation();
  const { id: pageId, name, openJobCount } = page;
  const jobs = useJobList({ pageId });

  function getAction(): ButtonAction | undefined {
    if (openJobCount > PREVIEW_JOB_COUNT) {
      return {
        label: `See all ${openJobCount}`,
        onPress: () => navigation.navigate('BusinessJobs', { pageId, name }),
      };
    }
    if (!isOwn) return undefined;
    return {
      label: 'Post a job',
      icon: 'plus',
      onPress: () => navigation.navigate('JobEditor', { pageId }),
    };
  }

  function renderJobs() {
    if (jobs.items.length > 0) {
      return jobs.items
        .slice(0, PREVIEW_JOB_COUNT)
        .map((job) => <JobCard key={job.id} job={job} />);
    }
    if (jobs.firstPage || openJobCount === 0) {
      return <AppText color="textSecondary">No open jobs right now.</AppText>;
    }
    if (jobs.error) return <LoadFailure error={jobs.error} onRetry={jobs.refresh} />;
    return <SkeletonGroup />;
  }

  return (
    <Section title="Open jobs" action={getAction()}>
      {renderJobs()}
    </Section>
  );
}
