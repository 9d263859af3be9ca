import type { JobSummary } from '@/api/generated';
import { JobHeading } from '@/app/jobs/components/JobHeading';
import { PayText } from '@/app/jobs/components/PayText';
import { jobStatusTags } from '@/app/jobs/labels';
import { getLicenceTag } from '@/app/jobs/requirementText';
import { Card } from '@/components/Card';
import { Tag, TagGroup } from '@/components/Tag';

type SharedJobCardProps = { job: JobSummary; onPress?: () => void };

/** The compact form of a job card, which fits inside a post. */
export function SharedJobCard({ job, onPress }: SharedJobCardProps) {
  const tag =
    job.status === 'open' ? job.match && getLicenceTag(job.match) : jobStatusTags[job.status];

  return (
    <Card variant="muted" onPress={onPress}>
      <JobHeading job={job} />
      <PayText job={job} />
      {tag && (
        <TagGroup>
          <Tag {...tag} />
        </TagGroup>
      )}
    </Card>
  );
}
