import { useCurrentUser } from '@/hooks/use-current-user';
import { useScreenQuery } from '@/hooks/use-screen-query';
import { countUnreadNotifications } from '@/services/notification-api';

const POLL_INTERVAL_MS = 60_000;

/** 0 when signed out. Refetched on screen focus, on app foreground and every POLL_INTERVAL_MS. */
export function useUnreadCount(): number {
  const isSignedIn = useCurrentUser() !== null;
  const { data } = useScreenQuery({
    queryKey: ['notifications', 'unread-count'],
    queryFn: countUnreadNotifications,
    refetchInterval: POLL_INTERVAL_MS,
    enabled: isSignedIn,
  });
  return isSignedIn && data ? data.count : 0;
}
