import { useNavigation } from '@react-navigation/native';

import type { OwnJob } from '@/api/generated';
import { jobStatusTags } from '@/app/jobs/labels';
import { countApplications, formatClosingSuffix, formatFilledCount } from '@/app/jobs/ownJobText';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Tag, TagGroup } from '@/components/Tag';
import { formatCount } from '@/utils/text';

import { JobHeading } from './JobHeading';
import { OwnJobMenu } from './OwnJobMenu';
import { PayText } from './PayText';

/** A job in My Jobs. A draft opens its editor, and any other job its applicants. */
export function OwnJobCard({ job }: { job: OwnJob }) {
  const navigation = useNavigation();
  const isDraft = job.status === 'draft';
  const newCount = job.applicationCounts.submitted;

  return (
    <Card
      onPress={() => navigation.navigate(isDraft ? 'JobEditor' : 'Applicants', { jobId: job.id })}
      cornerAction={<OwnJobMenu key={job.id} job={job} />}
    >
      <JobHeading job={job} hasCornerAction />
      <PayText job={job} />
      <TagGroup>
        <Tag {...jobStatusTags[job.status]} />
        {newCount > 0 && <Tag label={`${newCount} new`} tone="info" />}
        {!isDraft && <Tag label={formatFilledCount(job)} />}
      </TagGroup>
      {!isDraft && (
        <AppText variant="secondary" color="textSecondary">
          {formatCount(countApplications(job), 'applicant')} · {formatCount(job.viewCount, 'view')}
          {formatClosingSuffix(job)}
        </AppText>
      )}
    </Card>
  );
}
