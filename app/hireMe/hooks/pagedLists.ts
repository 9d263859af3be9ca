import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useCardList = createPagedQuery(api.endpoints.listHireMeCards);
export const useOwnCardList = createPagedQuery(api.endpoints.listOwnHireMeCards);
export const useShortlist = createPagedQuery(api.endpoints.listShortlist);
