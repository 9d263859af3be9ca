import type { ChatMessage, MessageHistory } from '@/api/generated';
import { getCalendarDate } from '@/utils/dates';

import type { OutgoingMessage } from './outboxSlice';

/** A longer pause between two messages of one sender starts a new group. */
const groupGapMs = 5 * 60 * 1000;

export type DeliveryStatus = 'sending' | 'sent' | 'seen';

export type TimelineMessage = ChatMessage | OutgoingMessage;

/** Captions are rows of their own, so that a new message changes no existing message's row. */
export type TimelineRow =
  | { key: string; type: 'day'; date: string }
  | { key: string; type: 'message'; message: TimelineMessage; isOwn: boolean }
  | { key: string; type: 'caption'; createdAt: string; isOwn: boolean; status?: DeliveryStatus }
  | { key: string; type: 'failure'; messageId: string; errorCode: string };

export function isStored(message: TimelineMessage): message is ChatMessage {
  return 'sequence' in message;
}

function isSameGroup(message: TimelineMessage, next: TimelineMessage | undefined): boolean {
  if (!next || next.recipientId !== message.recipientId) return false;
  if (!isStored(next) && next.errorCode) return false;
  return (
    isStored(message) === isStored(next) &&
    getCalendarDate(message.createdAt) === getCalendarDate(next.createdAt) &&
    Date.parse(next.createdAt) - Date.parse(message.createdAt) < groupGapMs
  );
}

/** Returns the rows of the chat with `userId`, oldest first. Unsent messages come last. */
export function buildTimeline(
  userId: string,
  history: MessageHistory,
  outbox: readonly OutgoingMessage[],
): TimelineRow[] {
  const storedIds = new Set(history.messages.map(({ id }) => id));
  const unsent = outbox.filter(
    ({ id, recipientId }) => recipientId === userId && !storedIds.has(id),
  );
  const messages = [...history.messages, ...unsent];
  const lastSent = history.messages.findLast(({ recipientId }) => recipientId === userId);

  function getStatus(message: TimelineMessage): DeliveryStatus | undefined {
    if (!isStored(message)) return 'sending';
    if (message !== lastSent) return undefined;
    return message.sequence <= history.peerReadSequence ? 'seen' : 'sent';
  }

  const rows: TimelineRow[] = [];
  let latestDate = '';
  messages.forEach((message, index) => {
    const { id, createdAt } = message;
    const isOwn = message.recipientId === userId;
    const date = getCalendarDate(createdAt);
    // An unsent message can be older than the stored one above it.
    if (date > latestDate) {
      latestDate = date;
      rows.push({ key: date, type: 'day', date });
    }
    rows.push({ key: id, type: 'message', message, isOwn });
    const key = `${id}:caption`;
    if (!isStored(message) && message.errorCode) {
      rows.push({ key, type: 'failure', messageId: id, errorCode: message.errorCode });
    } else if (!isSameGroup(message, messages[index + 1])) {
      rows.push({ key, type: 'caption', createdAt, isOwn, status: getStatus(message) });
    }
  });
  return rows;
}
