import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useBusinessList = createPagedQuery(api.endpoints.listBusinessPages);
