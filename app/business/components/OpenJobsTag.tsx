import { Tag } from '@/components/Tag';
import { formatCount } from '@/utils/text';

export function OpenJobsTag({ jobCount }: { jobCount: number }) {
  return <Tag tone="primary" icon="briefcase-outline" label={formatCount(jobCount, 'open job')} />;
}
