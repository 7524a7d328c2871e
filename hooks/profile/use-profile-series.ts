import { usePagedQuery } from '@/hooks/use-paged-query';
import { listCreditedSeries, listOwnedSeries } from '@/services/profile-series-api';
import type { ProfileType } from '@/types/api';

export function useOwnedSeries(type: ProfileType, id: string) {
  return usePagedQuery({
    queryKey: [type, id, 'series'],
    fetchPage: (cursor) => listOwnedSeries({ type, id }, cursor),
  });
}

export function useCreditedSeries(creatorId: string) {
  return usePagedQuery({
    queryKey: ['creator', creatorId, 'credited-series'],
    fetchPage: (cursor) => listCreditedSeries(creatorId, cursor),
  });
}
