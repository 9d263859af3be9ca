import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useFeedList = createPagedQuery(api.endpoints.listFeed);
