import { useTranslation } from 'react-i18next';
import Chip from '@/components/ui/Chip';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFollow } from '@/hooks/use-reaction';
import type { ProfileSummary } from '@/types/api';

interface FollowChipProps {
  profile: ProfileSummary;
}

export default function FollowChip({ profile }: FollowChipProps) {
  const { t } = useTranslation();
  const { isActive, toggle } = useFollow(profile.type, profile);
  if (useCurrentUser()?.id === profile.id) return null;

  return (
    <Chip
      label={t(isActive ? 'common.reactions.following' : 'common.reactions.follow')}
      aria-label={t('common.reactions.followNamed', { name: profile.name })}
      fill={isActive ? 'surfaceRaised' : 'accent'}
      isChecked={isActive}
      onPress={toggle}
    />
  );
}
