import type { JobSummary } from '@/api/generated';
import { useToggleSavedJob } from '@/app/jobs/hooks/useToggleSavedJob';
import { IconAction } from '@/components/IconAction';
import { sizes } from '@/constants/spacing';

type SaveJobButtonProps = { job: JobSummary; isOutlined?: boolean };

export function SaveJobButton({ job, isOutlined = false }: SaveJobButtonProps) {
  const toggleSavedJob = useToggleSavedJob();

  return (
    <IconAction
      icon={job.isSaved ? 'bookmark' : 'bookmark-outline'}
      label={job.isSaved ? `Unsave ${job.title}` : `Save ${job.title}`}
      color={job.isSaved || isOutlined ? 'primary' : 'textSecondary'}
      {...(isOutlined && { variant: 'outline', size: sizes.button })}
      onPress={() => void toggleSavedJob(job)}
    />
  );
}
