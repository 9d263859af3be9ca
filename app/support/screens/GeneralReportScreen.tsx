import { ReportForm } from '@/app/support/components/ReportForm';

export function GeneralReportScreen() {
  return <ReportForm />;
}
