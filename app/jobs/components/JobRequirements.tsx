import type { JobDetail, JobSummary } from '@/api/generated';
import { formatRequiredExperience } from '@/app/jobs/requirementText';
import { formatClass } from '@/app/licence/qualificationText';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Section } from '@/components/Section';
import { Tag, TagGroup } from '@/components/Tag';

import { RequirementList } from './RequirementList';

/** A driver sees "How you fit". An employer sees the requirements alone. */
export function JobRequirements({ job, detail }: { job: JobSummary; detail?: JobDetail }) {
  if (job.match) {
    if (job.match.items.length === 0) return null;
    return (
      <Card>
        <AppText role="heading" variant="heading">
          How you fit
        </AppText>
        <RequirementList match={job.match} vehicleType={job.vehicleType} subject="viewer" />
        {job.match.metCount < job.match.items.length && job.status === 'open' && (
          <AppText variant="caption" color="textSecondary">
            This is a guide from your profile. It never stops you from applying.
          </AppText>
        )}
      </Card>
    );
  }

  const labels = detail ? listRequirementLabels(detail) : [];
  if (labels.length === 0) return null;
  return (
    <Section title="Requirements">
      <TagGroup>
        {labels.map((label) => (
          <Tag key={label} label={label} tone="primary" />
        ))}
      </TagGroup>
    </Section>
  );
}

function listRequirementLabels({ requiredClass, requiredCredentials, requiredYears }: JobDetail) {
  return [
    ...(requiredClass ? [formatClass(requiredClass.label)] : []),
    ...requiredCredentials.map(({ label }) => label),
    ...(requiredYears > 0 ? [formatRequiredExperience(requiredYears)] : []),
  ];
}
