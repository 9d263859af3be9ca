import type { ChatMessage } from '@/api/generated';
import { getErrorCode } from '@/api/problem';
import type { Realtime } from '@/api/realtime';
import { uploadImage } from '@/api/uploadImage';
import type { AppThunk } from '@/store/types';

import { insertMessage } from './historyApi';
import {
  imageUploaded,
  messageDequeued,
  type OutgoingMessage,
  selectOutbox,
  sendFailed,
} from './outboxSlice';

/** Moves a stored message into the chat with `userId`, and out of the outbox if it was there. */
export function receiveMessage(userId: string, message: ChatMessage): AppThunk {
  return (dispatch) => {
    dispatch(insertMessage(userId, message));
    dispatch(messageDequeued(message.id));
  };
}

function resolveImageId(message: OutgoingMessage): AppThunk<Promise<string | undefined>> {
  return async (dispatch) => {
    if (!message.image || message.imageId) return message.imageId;
    const media = await dispatch(uploadImage({ image: message.image, purpose: 'message' }));
    dispatch(imageUploaded({ id: message.id, imageId: media.id }));
    return media.id;
  };
}

/** Makes one attempt to send an outbox message. Its id makes a repeat safe. */
export function sendOutgoingMessage(id: string, realtime: Realtime): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const message = selectOutbox(getState()).find((queued) => queued.id === id);
    if (!message) return;
    const { recipientId, body } = message;
    try {
      const imageId = await dispatch(resolveImageId(message));
      const stored = await realtime.sendRequest('message:send', { id, recipientId, body, imageId });
      dispatch(receiveMessage(recipientId, stored));
    } catch (error) {
      dispatch(sendFailed({ id, errorCode: getErrorCode(error) ?? 'internal' }));
    }
  };
}
