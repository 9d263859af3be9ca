import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import type { CurrentUser, JobSummary } from '@/api/generated';
import { homeTimeLabels, jobStatusTags } from '@/app/jobs/labels';
import { getLicenceTag } from '@/app/jobs/requirementText';
import { Card } from '@/components/Card';
import { Tag, TagGroup, type TagProps } from '@/components/Tag';
import { jobTypeLabels, vehicleTypeIcons, vehicleTypeLabels } from '@/constants/labels';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { formatRelativeTime } from '@/utils/dates';
import { formatDistance } from '@/utils/distance';

import { CardStatusRow } from './CardStatusRow';
import { JobHeading } from './JobHeading';
import { PayText } from './PayText';
import { SaveJobButton } from './SaveJobButton';

// Beyond this, the region or country says more than the distance does.
const MAX_SHOWN_DISTANCE_KM = 500;

/** A job in any list. It opens the job, and a driver can save it. */
export const JobCard = memo(function JobCard({ job }: { job: JobSummary }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isDriver = user.role === 'driver';

  return (
    <Card
      onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      cornerAction={isDriver && <SaveJobButton job={job} />}
    >
      <JobHeading job={job} location={formatLocation(job, user)} hasCornerAction={isDriver} />
      <PayText job={job} />
      <TagGroup>
        <Tag label={jobTypeLabels[job.jobType]} />
        <Tag label={vehicleTypeLabels[job.vehicleType]} icon={vehicleTypeIcons[job.vehicleType]} />
        {job.homeTime && <Tag label={`Home ${homeTimeLabels[job.homeTime].toLowerCase()}`} />}
      </TagGroup>
      <CardStatusRow
        tag={getStatusTag(job)}
        caption={job.publishedAt && formatRelativeTime(job.publishedAt)}
      />
    </Card>
  );
});

function formatLocation({ city, distanceKm }: JobSummary, { country }: CurrentUser): string {
  if (distanceKm && distanceKm <= MAX_SHOWN_DISTANCE_KM) {
    return `${city.name}, ${formatDistance(distanceKm, country)}`;
  }
  return city.country === country ? city.name : `${city.name}, ${city.country}`;
}

function getStatusTag({ status, applicationStatus, match }: JobSummary): TagProps | undefined {
  if (status !== 'open') return jobStatusTags[status];
  if (applicationStatus) return { label: 'You applied', tone: 'info', icon: 'send-check-outline' };
  return match && getLicenceTag(match);
}
