import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CommandRow from '@/components/ui/CommandRow';
import MenuRow from '@/components/ui/MenuRow';
import Section from '@/components/ui/Section';
import { useRunningUploadCount } from '@/hooks/uploads/use-running-upload-count';
import { deleteAccount } from '@/services/account-api';
import { signOut } from '@/services/auth-api';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import type { User } from '@/types/api';

interface AccountSettingsProps {
  user: User;
}

export default function AccountSettings({ user }: AccountSettingsProps) {
  const { t } = useTranslation();
  const uploadCount = useRunningUploadCount();
  const signOutMutation = useMutation({
    mutationFn: signOut,
    onSuccess: () => showToast(t('account.signOut.done')),
  });
  const deletionMutation = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast(t('account.deletion.done')),
  });

  function confirmSignOut() {
    const message = t('account.signOut.message');
    const uploadWarning = t('account.signOut.uploadWarning', { count: uploadCount });
    requestConfirmation({
      title: t('account.signOut.title'),
      message: uploadCount > 0 ? `${uploadWarning}\n\n${message}` : message,
      confirmLabel: t('account.signOut.label'),
      onConfirm: signOutMutation.mutate,
    });
  }

  function confirmDeletion() {
    requestConfirmation({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.confirm'),
      onConfirm: deletionMutation.mutate,
    });
  }

  return (
    <Section title={t('account.settings.title')}>
      <MenuRow
        icon="card-account-details-outline"
        title={t('account.displayName.title')}
        description={user.displayName ?? t('account.unnamed')}
        onPress={() => router.push('/account/name')}
      />
      <MenuRow
        icon="account-cancel-outline"
        title={t('moderation.blockedList.title')}
        onPress={() => router.push('/account/blocked')}
      />
      <CommandRow
        icon="logout"
        title={t('account.signOut.label')}
        description={user.email}
        isBusy={signOutMutation.isPending}
        onPress={confirmSignOut}
      />
      <CommandRow
        icon="trash-can-outline"
        title={t('account.deletion.label')}
        isDestructive
        isBusy={deletionMutation.isPending}
        onPress={confirmDeletion}
      />
    </Section>
  );
}
