import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '@/components/ui/Avatar';
import ListRow, { type ListRowProps } from '@/components/ui/ListRow';
import { useFollow } from '@/hooks/use-reaction';
import { openProfile } from '@/services/navigation';
import type { ProfileSummary } from '@/types/api';

export const PROFILE_ROW_HEIGHT = 72;

interface ProfileRowProps extends Partial<ListRowProps> {
  profile: ProfileSummary;
}

/** A creator or production. By default it shows the follower count and opens the profile. */
export default function ProfileRow({ profile, ...rowProps }: ProfileRowProps) {
  const { t } = useTranslation();
  const { count } = useFollow(profile.type, profile);

  return (
    <ListRow
      leading={
        <View style={styles.avatar}>
          <Avatar profile={profile} size={48} />
        </View>
      }
      title={profile.name}
      description={`${t(`common.profileTypes.${profile.type}`)} · ${t('common.followerCount', { count })}`}
      onPress={() => openProfile(profile)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  avatar: { minHeight: PROFILE_ROW_HEIGHT, justifyContent: 'center', paddingLeft: 12 },
});
