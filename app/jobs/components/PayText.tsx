import type { JobSummary } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { payPeriodSuffixes } from '@/constants/labels';
import { formatPayRange } from '@/utils/money';

const NO_BREAK_SPACE = '\u00a0';

type PayTextProps = { job: JobSummary; variant?: 'header' | 'sheetTitle' };

export function PayText({ job, variant = 'header' }: PayTextProps) {
  const amount = formatPayRange(job);
  if (!amount) return <AppText color="textSecondary">Pay not stated</AppText>;

  return (
    <AppText variant={variant} weight="bold">
      {amount}{' '}
      <AppText variant="secondary" color="textSecondary">
        {payPeriodSuffixes[job.payPeriod].replace(' ', NO_BREAK_SPACE)}
      </AppText>
    </AppText>
  );
}
