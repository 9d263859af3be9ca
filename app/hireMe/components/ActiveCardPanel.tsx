import { useState } from 'react';

import { useWithdrawHireMeCardMutation, type OwnHireMeCard } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { notifySuccess } from '@/utils/toast';

import { HireMeBanner } from './HireMeBanner';
import { RenewButton } from './RenewButton';

/** The driver's active card, with Renew and Withdraw. */
export function ActiveCardPanel({ card }: { card: OwnHireMeCard }) {
  const [isWithdrawOpen, setIsWithdrawOpen] = useState(false);
  const [withdrawCard, withdrawal] = useWithdrawHireMeCardMutation();

  async function confirmWithdrawal() {
    if ((await withdrawCard({ cardId: card.id })).error) return;
    setIsWithdrawOpen(false);
    notifySuccess('Card withdrawn');
  }

  return (
    <>
      <HireMeBanner card={card} />
      <ButtonRow>
        <RenewButton cardId={card.id} />
        <Button
          label="Withdraw"
          icon="eye-off-outline"
          variant="outline"
          size="small"
          requiresConnection
          onPress={() => setIsWithdrawOpen(true)}
        />
      </ButtonRow>
      <ConfirmSheet
        isOpen={isWithdrawOpen}
        title="Withdraw your card?"
        message="Employers will stop seeing it straight away. You can post a new one at any time."
        confirmLabel="Withdraw card"
        isDestructive
        requiresConnection
        isLoading={withdrawal.isLoading}
        errorMessage={withdrawal.error && getErrorMessage(withdrawal.error)}
        onConfirm={confirmWithdrawal}
        onClose={() => setIsWithdrawOpen(false)}
      />
    </>
  );
}
