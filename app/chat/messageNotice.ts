import { api, type ChatMessage, type UserSummary } from '@/api/generated';
import { selectUser } from '@/store/sessionSlice';
import type { AppThunk } from '@/store/types';

import { selectIsChatVisible } from './focusedChatSlice';

/** A notice can reach the lock screen, where an employer's name would reveal a job search. */
function buildNoticeText(message: ChatMessage, sender: UserSummary | undefined) {
  if (sender?.role !== 'driver') return { title: 'Highbeam', body: 'You have a new message.' };
  return { title: sender.displayName, body: message.body || 'Sent a photo' };
}

/** Announces a received message whose chat is not visible. The server pushes only without a socket. */
export function showMessageNotice(message: ChatMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState, { notifications, crashReports }) => {
    const userId = message.senderId;
    if (selectIsChatVisible(getState(), userId)) return;
    const [settings, contact] = await Promise.all([
      dispatch(api.endpoints.getPushSettings.initiate(undefined, { subscribe: false })),
      dispatch(api.endpoints.getContact.initiate({ userId }, { subscribe: false })),
    ]);
    const isSignedIn = selectUser(getState())?.id === message.recipientId;
    if (!isSignedIn || settings.data?.disabledCategories.includes('message')) return;
    await notifications
      .showNotice({
        ...buildNoticeText(message, contact.data?.user),
        id: message.id,
        linkPath: `/chat/${userId}`,
        channelId: 'messages',
      })
      .catch(crashReports.captureError);
  };
}
