import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import MembershipButton from '@/components/productions/MembershipButton';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Badge from '@/components/ui/Badge';
import Card from '@/components/ui/Card';
import SectionHeader from '@/components/ui/SectionHeader';
import StatisticsRow from '@/components/ui/StatisticsRow';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useFollow, useLike } from '@/hooks/use-reaction';
import { formatCount } from '@/services/format';
import type { Production, Profile } from '@/types/api';
import MemberAvatars from './MemberAvatars';
import ProfileActions from './ProfileActions';

export const PROFILE_AVATAR_SIZE = 92;

interface ProfileOverviewProps {
  profile: Profile | Production;
}

/** Everything above the series grid. */
export default function ProfileOverview({ profile }: ProfileOverviewProps) {
  const { t } = useTranslation();
  const like = useLike(profile.type, profile);
  const follow = useFollow(profile.type, profile);
  const statistics = [
    { label: t('profile.likes'), value: formatCount(like.count) },
    { label: t('profile.followers'), value: formatCount(follow.count) },
    { label: t('profile.series'), value: formatCount(profile.seriesCount) },
  ];

  return (
    <View style={styles.sections}>
      <View style={[styles.margins, styles.summary]}>
        <View style={styles.identity}>
          <Avatar profile={profile} size={PROFILE_AVATAR_SIZE} />
          <AppText variant="title" role="heading" align="center" style={styles.text}>
            {profile.name}
          </AppText>
          <Badge label={t(`common.profileTypes.${profile.type}`)} />
          {profile.bio !== '' && (
            <AppText variant="secondary" color="textSecondary" align="center" style={styles.text}>
              {profile.bio}
            </AppText>
          )}
        </View>
        <Card style={styles.statistics}>
          <StatisticsRow statistics={statistics} />
        </Card>
        <ProfileActions profile={profile} />
        {'members' in profile && <MembershipButton production={profile} />}
      </View>
      {'members' in profile && <MemberAvatars members={profile.members} />}
      <SectionHeader title={t('profile.series')} style={styles.margins} />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 8 },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  summary: { gap: 12 },
  identity: { alignItems: 'center', gap: 8 },
  text: { alignSelf: 'stretch' },
  statistics: { padding: 10 },
});
