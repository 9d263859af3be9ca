import { api } from '@/api/generated';
import { createPagedQuery } from '@/api/pagedQuery';

export const useLiveStreamList = createPagedQuery(api.endpoints.listLiveStreams);
