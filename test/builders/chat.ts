import type { ChatMessage, Contact, ConversationSummary, UserSummary } from '@/api/generated';

import { buildDriver } from './user';

const viewer = buildDriver();

export const peer: UserSummary = {
  id: '01900000-0000-7000-8000-0000000000c1',
  role: 'driver',
  displayName: 'Tomasz Kowal',
  isVerified: true,
};

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    user: peer,
    state: 'connected',
    description: 'Tramper',
    city: viewer.city,
    ...overrides,
  };
}

/** Returns a message from `peer` to the default driver. */
export function buildMessage(sequence: number, overrides: Partial<ChatMessage> = {}): ChatMessage {
  return {
    id: `message-${sequence}`,
    sequence,
    senderId: peer.id,
    recipientId: viewer.id,
    body: `Message ${sequence}`,
    createdAt: '2026-03-02T12:00:00Z',
    ...overrides,
  };
}

export function buildOwnMessage(sequence: number, overrides: Partial<ChatMessage> = {}) {
  return buildMessage(sequence, { senderId: viewer.id, recipientId: peer.id, ...overrides });
}

export function buildConversation(
  overrides: Partial<ConversationSummary> = {},
): ConversationSummary {
  return {
    peer,
    preview: 'M62 is shut',
    lastMessageAt: '2026-03-02T12:00:00Z',
    unreadCount: 0,
    ...overrides,
  };
}
