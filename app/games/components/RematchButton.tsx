import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useCreateRematchMutation, type MatchDetail } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { Button } from '@/components/Button';
import { ParkedSheet } from '@/components/ParkedSheet';
import { notifyError } from '@/utils/toast';

export function RematchButton({ match }: { match: MatchDetail }) {
  const navigation = useNavigation();
  const [createRematch, { isLoading }] = useCreateRematchMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openRematch() {
    const { data, error } = await createRematch({ matchId: match.id });
    if (!data) return notifyError(getErrorMessage(error));
    // A late `replace` would remove the screen that the user has opened since.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('Match', { ...data, isParked: true }));
    }
  }

  return (
    <>
      <Button
        label={match.rematchId ? 'Join the rematch' : 'Rematch'}
        icon="replay"
        requiresConnection
        isLoading={isLoading}
        onPress={() => setIsSheetOpen(true)}
      />
      <ParkedSheet
        isOpen={isSheetOpen}
        activity="play"
        onClose={() => setIsSheetOpen(false)}
        onConfirm={openRematch}
      />
    </>
  );
}
