import { useState } from 'react';

import type { StreamMessage } from '@/api/generated';
import { useRealtime } from '@/api/realtime';
import { createId } from '@/utils/ids';
import { normalizeText } from '@/utils/text';

type Draft = { id: string; text: string };
type Attempt = Draft & { status: 'sending' | 'acked' | 'failed'; error?: unknown };

/** The composer's text. Sent text is removed on its ack, or when `messages` contains its id. */
export function useChatDraft(streamId: string, messages: StreamMessage[]) {
  const { sendRequest } = useRealtime();
  // A retry of the same text keeps its id, so that it cannot appear twice.
  const [draft, setDraft] = useState<Draft>(() => ({ id: createId(), text: '' }));
  const [attempt, setAttempt] = useState<Attempt>();
  const body = normalizeText(draft.text);

  if (attempt && (attempt.status === 'acked' || messages.some(({ id }) => id === attempt.id))) {
    // Whatever was typed after the sent text stays.
    const sentLength = draft.text.startsWith(attempt.text) ? attempt.text.length : 0;
    setDraft({ id: createId(), text: draft.text.slice(sentLength) });
    setAttempt(undefined);
  }

  function changeText(text: string) {
    setDraft({ id: createId(), text });
    if (attempt?.status === 'failed') setAttempt(undefined);
  }

  function settleAttempt(status: Attempt['status'], error?: unknown) {
    setAttempt((current) => (current?.id === draft.id ? { ...current, status, error } : current));
  }

  function sendDraft() {
    setAttempt({ ...draft, status: 'sending' });
    sendRequest('stream:chat', { id: draft.id, streamId, body }).then(
      () => settleAttempt('acked'),
      (error: unknown) => settleAttempt('failed', error),
    );
  }

  const isSending = attempt?.status === 'sending';
  return { text: draft.text, body, isSending, error: attempt?.error, changeText, sendDraft };
}
