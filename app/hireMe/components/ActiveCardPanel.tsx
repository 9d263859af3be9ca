import { useState } from 'react';

import { useWithdrawHireMeCardMutation, type OwnHireMeCard } from '@/api/generated';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { RequestSheet } from '@/components/RequestSheet';

import { HireMeBanner } from './HireMeBanner';
import { RenewButton } from './RenewButton';

/** The driver's active card, with Renew and Withdraw. */
export function ActiveCardPanel({ card }: { card: OwnHireMeCard }) {
  const [isWithdrawOpen, setIsWithdrawOpen] = useState(false);
  const [withdrawCard] = useWithdrawHireMeCardMutation();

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
      <RequestSheet
        isOpen={isWithdrawOpen}
        title="Withdraw your card?"
        message="Employers will stop seeing it straight away. You can post a new one at any time."
        confirmLabel="Withdraw card"
        sendRequest={() => withdrawCard({ cardId: card.id })}
        successMessage="Card withdrawn"
        onClose={() => setIsWithdrawOpen(false)}
      />
    </>
  );
}
