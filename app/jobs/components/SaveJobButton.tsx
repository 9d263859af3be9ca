import type { JobSummary } from '@/api/generated';
import { savedJobToggle } from '@/app/jobs/savedJobToggle';
import { IconAction } from '@/components/IconAction';
import { sizes } from '@/constants/spacing';
import { useToggle } from '@/hooks/useToggle';

type SaveJobButtonProps = { job: JobSummary; isOutlined?: boolean };

export function SaveJobButton({ job, isOutlined = false }: SaveJobButtonProps) {
  const [isSaved, toggleSaved] = useToggle(savedJobToggle, job.id, job.isSaved);

  return (
    <IconAction
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={isSaved ? `Unsave ${job.title}` : `Save ${job.title}`}
      color={isSaved || isOutlined ? 'primary' : 'textSecondary'}
      {...(isOutlined && { variant: 'outline', size: sizes.button })}
      onPress={toggleSaved}
    />
  );
}
