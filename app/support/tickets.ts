import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';

import { api, type TicketCategory } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';
import type { IconName } from '@/components/Icon';

export const useTicketList = createPagedQuery(api.endpoints.listTickets);

type CategoryText = { label: string; icon: IconName; prompt: string };

export const ticketCategories: Record<TicketCategory, CategoryText> = {
  bug: { label: 'Bug', icon: 'bug-outline', prompt: 'What went wrong, and on which screen?' },
  feedback: { label: 'Feedback', icon: 'lightbulb-outline', prompt: 'What could be better?' },
  account: { label: 'Account', icon: 'account-outline', prompt: 'What do you need help with?' },
};

export const ticketMessages = {
  rate_limited: "You've sent a lot of messages. Try again in an hour.",
  ticket_full: 'This request is full. Go back and start a new one.',
};

/** "Highbeam 1.0.0, Galaxy A15, Android 15", without the parts that the phone does not report. */
export function getDeviceInfo(): string {
  return [['Highbeam', Constants.expoConfig?.version], [modelName], [osName, osVersion]]
    .map((words) => words.filter(Boolean).join(' '))
    .filter(Boolean)
    .join(', ');
}
