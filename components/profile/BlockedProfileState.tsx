import { useTranslation } from 'react-i18next';
import EmptyState from '@/components/ui/EmptyState';
import { useBlock } from '@/hooks/moderation/use-block';
import type { Profile } from '@/types/api';

interface BlockedProfileStateProps {
  profile: Profile;
}

export default function BlockedProfileState({ profile }: BlockedProfileStateProps) {
  const { t } = useTranslation();
  const { unblockProfile } = useBlock();

  return (
    <EmptyState
      icon="account-cancel"
      iconColor="textSecondary"
      title={t('profile.blockedTitle', { name: profile.name })}
      message={t('profile.blockedMessage')}
      action={{ label: t('moderation.block.unblock'), onPress: () => unblockProfile(profile) }}
    />
  );
}
