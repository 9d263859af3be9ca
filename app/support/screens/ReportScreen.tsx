import type { ScreenProps } from '@/app/navigation/types';
import { ReportForm } from '@/app/support/components/ReportForm';

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  return <ReportForm target={route.params} />;
}
