import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { blockProfile, unblockProfile, type BlockTarget } from '@/services/moderation-api';
import { requireSignIn } from '@/services/navigation';
import { getReactionKey } from '@/services/reaction-sync';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import { useFeedExclusionStore } from '@/store/feed-exclusion-store';
import { useReactionStore } from '@/store/reaction-store';

export function useBlock() {
  const { t } = useTranslation();
  const blockMutation = useMutation({
    mutationFn: blockProfile,
    onSuccess: (_, { id, name }) => {
      useFeedExclusionStore.setState({ [id]: true });
      // The server has ended the follow.
      useReactionStore.setState({ [getReactionKey({ kind: 'follow', targetId: id })]: false });
      showToast(t('moderation.block.blocked', { name }));
    },
  });
  const unblockMutation = useMutation({
    mutationFn: unblockProfile,
    onSuccess: (_, { id, name }) => {
      useFeedExclusionStore.setState({ [id]: false });
      showToast(t('moderation.block.unblocked', { name }));
    },
  });

  /** Signed out, this opens the sign-in screen instead. */
  function confirmBlock(profile: BlockTarget, onBlocked?: () => void): void {
    requireSignIn(() =>
      requestConfirmation({
        title: t('moderation.block.confirmTitle', { name: profile.name }),
        message: t('moderation.block.confirmMessage'),
        confirmLabel: t('moderation.block.block'),
        onConfirm: () => blockMutation.mutate(profile, { onSuccess: onBlocked }),
      }),
    );
  }

  return { confirmBlock, unblockProfile: unblockMutation.mutate };
}
