import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalImage } from '@/device/imagePicker';
import { injectSlice } from '@/store/rootReducer';

/** With the length limit of a message, this keeps the stored slice well under 1 MB. */
export const maxOutboxSize = 50;

/** A message that the server has not acknowledged. */
export interface OutgoingMessage {
  id: string;
  recipientId: string;
  body: string;
  image?: LocalImage;
  /** Set once `image` is uploaded, so that a retry does not upload it again. */
  imageId?: string;
  createdAt: string;
  /** Why the last attempt failed. A message without it is queued or being sent. */
  errorCode?: string;
}

const transientErrorCodes = ['offline', 'network_error', 'timeout', 'unavailable', 'rate_limited'];

function isTransient(errorCode: string | undefined): boolean {
  return errorCode !== undefined && transientErrorCodes.includes(errorCode);
}

function clearTransientErrors(messages: OutgoingMessage[]): void {
  for (const message of messages) {
    if (isTransient(message.errorCode)) delete message.errorCode;
  }
}

/** Queues the stopped messages of one chat again, so that no later message is sent before them. */
function resumeChat(messages: OutgoingMessage[], recipientId: string): void {
  clearTransientErrors(messages.filter((message) => message.recipientId === recipientId));
}

const outboxSlice = createSlice({
  name: 'chatOutbox',
  initialState: { messages: [] as OutgoingMessage[] },
  reducers: {
    messageQueued(state, { payload }: PayloadAction<OutgoingMessage>) {
      resumeChat(state.messages, payload.recipientId);
      state.messages.push(payload);
    },
    imageUploaded(state, { payload }: PayloadAction<{ id: string; imageId: string }>) {
      const message = state.messages.find(({ id }) => id === payload.id);
      if (message) message.imageId = payload.imageId;
    },
    /** A transient failure also stops the chat's later messages, so that they keep their order. */
    sendFailed(state, { payload }: PayloadAction<{ id: string; errorCode: string }>) {
      const failed = state.messages.find(({ id }) => id === payload.id);
      if (!failed) return;
      failed.errorCode = payload.errorCode;
      if (!isTransient(payload.errorCode)) return;
      for (const message of state.messages) {
        if (message.recipientId === failed.recipientId) message.errorCode ??= payload.errorCode;
      }
    },
    sendRetried(state, { payload: messageId }: PayloadAction<string>) {
      const message = state.messages.find(({ id }) => id === messageId);
      if (!message) return;
      // The server deletes an unused upload after a day.
      if (message.errorCode === 'validation_failed') delete message.imageId;
      delete message.errorCode;
      resumeChat(state.messages, message.recipientId);
    },
    socketConnected(state) {
      clearTransientErrors(state.messages);
    },
    messageDequeued(state, { payload: messageId }: PayloadAction<string>) {
      const index = state.messages.findIndex(({ id }) => id === messageId);
      if (index >= 0) state.messages.splice(index, 1);
    },
    recipientMessagesDiscarded(state, { payload: userId }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ recipientId }) => recipientId !== userId);
    },
  },
});

export const {
  messageQueued,
  imageUploaded,
  sendFailed,
  sendRetried,
  socketConnected,
  messageDequeued,
  recipientMessagesDiscarded,
} = outboxSlice.actions;

const selectOutboxState = injectSlice(outboxSlice, { isPersisted: true });

export const selectOutbox = (rootState: object) => selectOutboxState(rootState).messages;
