import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useNewsList = createPagedQuery(api.endpoints.listNewsPosts);
