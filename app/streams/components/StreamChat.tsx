import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { StreamDetail, StreamMessage, UserSummary } from '@/api/generated';
import { getErrorMessage } from '@/api/problem';
import { useRealtime } from '@/api/realtime';
import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { sizes } from '@/constants/spacing';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { getFirstName, isolateName } from '@/utils/names';
import { notifyError, notifySuccess } from '@/utils/toast';

import { StreamChatRow } from './StreamChatRow';

const VISIBLE_ROW_COUNT = 4.5;

type StreamChatProps = { stream: StreamDetail; messages: StreamMessage[] };

/** The latest messages. Pressing one offers Report and, to the host, Remove from chat. */
export function StreamChat({ stream, messages }: StreamChatProps) {
  const navigation = useNavigation();
  const { sendRequest } = useRealtime();
  const { id: userId } = useCurrentUser();
  const [selectedUser, setSelectedUser] = useState<UserSummary>();
  const [userToBan, setUserToBan] = useState<UserSummary>();

  function listActions(user: UserSummary): SheetAction[] {
    const report: SheetAction = {
      label: 'Report',
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: user.id }),
    };
    const ban: SheetAction = {
      label: 'Remove from chat',
      icon: 'comment-remove-outline',
      isDestructive: true,
      onPress: () => setUserToBan(user),
    };
    return stream.host.id === userId ? [report, ban] : [report];
  }

  function banUser(user: UserSummary) {
    setUserToBan(undefined);
    sendRequest('stream:ban', { streamId: stream.id, userId: user.id }).then(
      () =>
        notifySuccess(`${isolateName(getFirstName(user.displayName))} was removed from the chat`),
      (error: unknown) => notifyError(getErrorMessage(error)),
    );
  }

  return (
    <>
      <FlatList
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        showsVerticalScrollIndicator={false}
        style={styles.list}
        renderItem={({ item }) => (
          <StreamChatRow
            message={item}
            isFromHost={item.author.id === stream.host.id}
            onSelectAuthor={setSelectedUser}
          />
        )}
      />
      <ActionSheet
        isOpen={selectedUser !== undefined}
        title={selectedUser?.displayName}
        actions={selectedUser ? listActions(selectedUser) : []}
        onClose={() => setSelectedUser(undefined)}
      />
      <ConfirmSheet
        isOpen={userToBan !== undefined}
        title="Remove from chat?"
        message={`${isolateName(userToBan?.displayName ?? 'They')} can keep watching, but their messages are deleted and they can't write in this stream again.`}
        confirmLabel="Remove"
        isDestructive
        requiresConnection
        onConfirm={() => userToBan && banUser(userToBan)}
        onClose={() => setUserToBan(undefined)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, maxHeight: sizes.touchTarget * VISIBLE_ROW_COUNT },
});
