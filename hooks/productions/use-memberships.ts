import { usePagedQuery } from '@/hooks/use-paged-query';
import { listMemberships } from '@/services/production-api';

/** The current creator's active memberships, then their invites and join requests. */
export function useMemberships() {
  return usePagedQuery({ queryKey: ['memberships'], fetchPage: listMemberships });
}
