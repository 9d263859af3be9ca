import { useState } from 'react';

import { useWithdrawApplicationMutation } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { notifySuccess } from '@/utils/toast';

const messagesByCode = { application_rejected: 'The employer has already decided.' };

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawApplication, { isLoading, error }] = useWithdrawApplicationMutation();

  async function confirmWithdrawal() {
    const result = await withdrawApplication({ applicationId });
    if (result.error) return;
    notifySuccess('Application withdrawn');
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label="Withdraw application"
        variant="text"
        color="danger"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Withdraw your application?"
        message="The employer is told, and you can't apply to this job again."
        confirmLabel="Withdraw"
        isDestructive
        requiresConnection
        isLoading={isLoading}
        errorMessage={error && getErrorMessage(error, messagesByCode)}
        onConfirm={() => void confirmWithdrawal()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
