import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useConversationList = createPagedQuery(api.endpoints.listConversations);
