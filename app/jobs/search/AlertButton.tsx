import {
  useCreateJobAlertMutation,
  useDeleteJobAlertMutation,
  useListJobAlertsQuery,
} from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useNotificationPrompt } from '@/app/notifications/hooks/useNotificationPrompt';
import { Button } from '@/components/Button';
import { notifyError, notifySuccess } from '@/utils/toast';

import { areCriteriaEqual, createJobFilter, getAlertCriteria, type JobCriteria } from './criteria';

const messagesByCode = {
  alert_limit: 'You have as many alerts as you can. Delete one under Saved jobs first.',
};

/** Turns the alert for exactly `criteria` on or off. */
export function AlertButton({ criteria }: { criteria: JobCriteria }) {
  const { data: alerts } = useListJobAlertsQuery();
  const [createJobAlert, creation] = useCreateJobAlertMutation();
  const [deleteJobAlert, deletion] = useDeleteJobAlertMutation();
  const promptForNotifications = useNotificationPrompt();
  const alert = alerts?.items.find((item) => areCriteriaEqual(getAlertCriteria(item), criteria));

  async function toggleAlert() {
    const { error } = await (alert
      ? deleteJobAlert({ alertId: alert.id })
      : createJobAlert({ jobFilter: createJobFilter(criteria) }));
    if (error) return notifyError(getErrorMessage(error, messagesByCode));

    notifySuccess(alert ? 'Alert turned off' : "We'll tell you about new jobs like these");
    if (!alert) promptForNotifications();
  }

  return (
    <Button
      variant="text"
      size="small"
      label={alert ? 'Alert on' : 'Alert me'}
      icon={alert ? 'bell-check' : 'bell-plus-outline'}
      isLoading={creation.isLoading || deletion.isLoading}
      requiresConnection
      onPress={() => void toggleAlert()}
    />
  );
}
