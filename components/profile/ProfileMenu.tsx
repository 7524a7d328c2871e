import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet from '@/components/ui/ActionSheet';
import IconButton from '@/components/ui/IconButton';
import { useBlock } from '@/hooks/moderation/use-block';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Production, Profile } from '@/types/api';

interface ProfileMenuProps {
  profile: Profile | Production;
}

/** The header's button: Edit for a production's owner, and a menu with Block for a visitor. */
export default function ProfileMenu({ profile }: ProfileMenuProps) {
  const { t } = useTranslation();
  const userId = useCurrentUser()?.id;
  const { confirmBlock } = useBlock();
  const [isOpen, setIsOpen] = useState(false);

  if ('members' in profile && profile.ownerId === userId) {
    return (
      <IconButton
        icon="pencil-outline"
        label={t('profile.edit')}
        onPress={() => router.push(`/studio/productions/${profile.id}/edit`)}
      />
    );
  }
  if (profile.id === userId || profile.isBlocked) return null;

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={profile.name}
        actions={[
          {
            title: t('moderation.block.blockNamed', { name: profile.name }),
            icon: 'account-cancel-outline',
            isDestructive: true,
            onPress: () => confirmBlock(profile),
          },
        ]}
      />
    </>
  );
}
