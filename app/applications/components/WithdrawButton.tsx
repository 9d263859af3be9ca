import { useState } from 'react';

import { useWithdrawApplicationMutation } from '@/api/generated';
import { Button } from '@/components/Button';
import { RequestSheet } from '@/components/RequestSheet';

const messagesByCode = { application_rejected: 'The employer has already decided.' };

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [withdrawApplication] = useWithdrawApplicationMutation();

  return (
    <>
      <Button
        label="Withdraw application"
        variant="text"
        color="danger"
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      <RequestSheet
        isOpen={isConfirming}
        title="Withdraw your application?"
        message="The employer is told, and you can't apply to this job again."
        confirmLabel="Withdraw"
        sendRequest={() => withdrawApplication({ applicationId })}
        successMessage="Application withdrawn"
        messagesByCode={messagesByCode}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
