import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FormIntro } from '@/components/FormIntro';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { spacing } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';

import { DataExportRow } from '../components/DataExportRow';
import { RowGroup } from '../components/RowGroup';
import { useDeleteAccount } from '../hooks/useDeleteAccount';

const retainedMessagesText =
  'People you wrote to keep your messages, shown as from "Deleted user".';

const consequencesByRole = {
  driver: {
    removed:
      'We remove your profile, licence details, hire-me cards, applications, posts and images. Your groups pass to another member.',
    retained: retainedMessagesText,
  },
  employer: {
    removed: 'We remove your business pages, news, shortlist and images. Your jobs close.',
    retained: `${retainedMessagesText} Your closed jobs stay on record under your business name, hidden from the app.`,
  },
};

export function DeleteAccountScreen() {
  const { role } = useCurrentUser();
  const { removed, retained } = consequencesByRole[role === 'driver' ? 'driver' : 'employer'];
  const [isConfirming, setIsConfirming] = useState(false);
  const { deleteAccount, isLoading, errorMessage } = useDeleteAccount();

  return (
    <Screen
      title="Delete account"
      isScrollable
      footer={
        <Button
          label="Delete my account"
          variant="danger"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <FormIntro
        title="This can't be undone"
        message="Here's what happens when you delete your account."
      />
      <Card style={styles.consequences}>
        <ListRow
          icon="eye-off-outline"
          title="Straight away"
          subtitle="Your account is hidden and signed out on every device."
        />
        <ListRow icon="trash-can-outline" title="Within 30 days" subtitle={removed} />
        <ListRow icon="message-outline" title="What stays" subtitle={retained} />
      </Card>
      <RowGroup title="Before you go">
        <DataExportRow />
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message="You lose your account and everything in it. We can't bring it back."
        confirmLabel="Yes, delete it"
        cancelLabel="Keep my account"
        isDestructive
        requiresConnection
        isLoading={isLoading}
        errorMessage={errorMessage}
        onConfirm={deleteAccount}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: spacing.lg },
});
