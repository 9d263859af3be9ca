import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useApplicantList = createPagedQuery(api.endpoints.listApplicants);
