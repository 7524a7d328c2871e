import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ReactionButton from '@/components/reactions/ReactionButton';
import Button from '@/components/ui/Button';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFavorite, useFollow, useLike } from '@/hooks/use-reaction';
import type { Profile } from '@/types/api';

interface ProfileActionsProps {
  profile: Profile;
}

export default function ProfileActions({ profile }: ProfileActionsProps) {
  const { t } = useTranslation();
  const isOwnProfile = useCurrentUser()?.id === profile.id;
  const like = useLike(profile.type, profile);
  const favorite = useFavorite(profile.type, profile);
  const follow = useFollow(profile.type, profile);

  if (isOwnProfile) {
    return (
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('profile.edit')}
        onPress={() => router.push('/studio/profile')}
      />
    );
  }

  return (
    <View style={styles.row}>
      <ReactionButton kind="like" label={t('common.reactions.like')} control={like} />
      <ReactionButton kind="favorite" label={t('common.reactions.favorite')} control={favorite} />
      <Button
        variant={follow.isActive ? 'secondary' : 'primary'}
        icon={follow.isActive ? 'check' : undefined}
        label={t(follow.isActive ? 'common.reactions.following' : 'common.reactions.follow')}
        aria-label={t('common.reactions.followNamed', { name: profile.name })}
        isChecked={follow.isActive}
        onPress={follow.toggle}
        style={styles.followButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  followButton: { flex: 1 },
});
