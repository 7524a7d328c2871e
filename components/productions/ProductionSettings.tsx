import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CommandRow from '@/components/ui/CommandRow';
import MenuRow from '@/components/ui/MenuRow';
import Section from '@/components/ui/Section';
import { useMembershipChange } from '@/hooks/productions/use-membership-change';
import { deleteProduction } from '@/services/production-api';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import type { Production } from '@/types/api';

interface ProductionSettingsProps {
  production: Production;
  userId: string;
}

function returnToProductionList() {
  router.dismissTo('/studio/productions');
}

export default function ProductionSettings({ production, userId }: ProductionSettingsProps) {
  const { t } = useTranslation();
  const membershipChange = useMembershipChange(production.id);
  const deletion = useMutation({
    mutationFn: deleteProduction,
    onSuccess: () => showToast(t('productions.results.delete')),
  });
  const isOwner = production.ownerId === userId;
  // seriesCount omits drafts, for which the server refuses the deletion with the same explanation.
  const hasSeries = production.seriesCount > 0;

  function confirmAction(action: 'leave' | 'delete') {
    const options = { onSuccess: returnToProductionList };
    requestConfirmation({
      title: t(`productions.confirm.${action}.title`, { name: production.name }),
      message: t(`productions.confirm.${action}.message`),
      confirmLabel: t(`productions.confirm.${action}.label`),
      onConfirm: () =>
        action === 'leave'
          ? membershipChange.mutate({ action, creatorId: userId }, options)
          : deletion.mutate(production.id, options),
    });
  }

  return (
    <Section title={t('productions.manager.settings')}>
      {isOwner && (
        <MenuRow
          icon="pencil-outline"
          title={t('productions.edit')}
          description={t('productions.manager.editDescription')}
          onPress={() => router.push(`/studio/productions/${production.id}/edit`)}
        />
      )}
      <CommandRow
        icon="logout"
        title={t('productions.actions.leave')}
        disabledReason={isOwner ? t('productions.manager.leaveAsOwner') : undefined}
        isDestructive
        isBusy={membershipChange.isPending}
        onPress={() => confirmAction('leave')}
      />
      {isOwner && (
        <CommandRow
          icon="trash-can-outline"
          title={t('productions.actions.delete')}
          disabledReason={hasSeries ? t('productions.manager.deleteWithSeries') : undefined}
          isDestructive
          isBusy={deletion.isPending}
          onPress={() => confirmAction('delete')}
        />
      )}
    </Section>
  );
}
