import { useMutation } from '@tanstack/react-query';
import { useNativeModules } from '@/hooks/use-native-modules';
import { usePagedQuery } from '@/hooks/use-paged-query';
import { listNotifications, markNotificationsRead } from '@/services/notification-api';
import { showErrorToast } from '@/services/toast';
import type { Notification } from '@/types/api';

export function useNotifications() {
  const { openDeepLink } = useNativeModules();
  const query = usePagedQuery({ queryKey: ['notifications'], fetchPage: listNotifications });
  const readMutation = useMutation({ mutationFn: markNotificationsRead });

  function openNotification({ id, kind, refId, read }: Notification): void {
    if (!read) readMutation.mutate([id]);
    openDeepLink(kind === 'invite' ? `/productions/${refId}` : `/episodes/${refId}`).catch(
      showErrorToast,
    );
  }

  return { query, openNotification, markAllRead: () => readMutation.mutate(undefined) };
}
