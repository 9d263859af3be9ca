import { useNavigation } from '@react-navigation/native';

import type { JobDetail } from '@/api/generated';
import { applicationStatusTags } from '@/app/jobs/labels';
import { Notice } from '@/components/Notice';
import { isolateName } from '@/utils/names';

/** Where the viewer stands with a job: applied, invited, or still drafting it. */
export function JobNotice({ job }: { job: JobDetail }) {
  const navigation = useNavigation();
  const { applicationId, applicationStatus } = job;

  if (applicationId && applicationStatus) {
    return (
      <Notice
        tone="info"
        icon="send-check-outline"
        title="Your application:"
        message={applicationStatusTags[applicationStatus].label}
        action={{
          label: 'View',
          onPress: () => navigation.navigate('ApplicationDetail', { applicationId }),
        }}
      />
    );
  }
  if (job.status === 'draft') {
    return <Notice tone="warning" message="Drivers can't see this draft until you publish it." />;
  }
  if (job.isInvited && job.status === 'open') {
    return (
      <Notice
        tone="info"
        icon="email-outline"
        message={`${isolateName(job.business.name)} invited you to apply.`}
      />
    );
  }
  return null;
}
