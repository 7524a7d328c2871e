import { useCurrentUser } from '@/hooks/use-current-user';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { refreshCurrentUser } from '@/services/auth-api';

/** Updates the stored user, whose name and roles can change on another device or by an operator. */
export function useCurrentUserRefresh() {
  const userId = useCurrentUser()?.id;
  return useScreenQuery({
    queryKey: ['current-user', userId],
    queryFn: refreshCurrentUser,
    enabled: userId !== undefined,
  });
}
