import type { ChatMessage, MessageHistory } from '@/api/generated';

/** Returns both histories as one, in sequence order. An unchanged message keeps its identity. */
export function mergeHistory(current: MessageHistory, incoming: MessageHistory): MessageHistory {
  const messagesBySequence = new Map(current.messages.map((item) => [item.sequence, item]));
  for (const message of incoming.messages) {
    const known = messagesBySequence.get(message.sequence);
    // Only a removal changes a stored message.
    if (known?.body !== message.body || known.image?.url !== message.image?.url) {
      messagesBySequence.set(message.sequence, message);
    }
  }
  return {
    messages: [...messagesBySequence.values()].sort((a, b) => a.sequence - b.sequence),
    peerReadSequence: Math.max(current.peerReadSequence, incoming.peerReadSequence),
  };
}

/** Returns the last sequence number before the first gap, or 0 without messages. */
export function findContiguousEnd(messages: readonly ChatMessage[]): number {
  const lastContiguous = messages.find(
    ({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1,
  );
  return lastContiguous?.sequence ?? 0;
}

export function hasSequenceGap(messages: readonly ChatMessage[]): boolean {
  return findContiguousEnd(messages) !== (messages.at(-1)?.sequence ?? 0);
}
