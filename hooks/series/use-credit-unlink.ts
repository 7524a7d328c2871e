import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/hooks/use-current-user';
import { unlinkCredits } from '@/services/profile-series-api';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import type { Series } from '@/types/api';

export function useCreditUnlink({ id, title, credits }: Series) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const mutation = useMutation({
    mutationFn: () => unlinkCredits(id),
    onSuccess: () => showToast(t('series.unlink.success')),
  });

  return {
    isCredited: user !== null && credits.some(({ creator }) => creator?.id === user.id),
    confirmUnlink: () =>
      requestConfirmation({
        title: t('series.unlink.title'),
        message: t('series.unlink.message', { title }),
        confirmLabel: t('series.unlink.confirm'),
        onConfirm: mutation.mutate,
      }),
  };
}
