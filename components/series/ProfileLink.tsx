import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Touchable from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { openProfile } from '@/services/navigation';
import type { ProfileSummary } from '@/types/api';

interface ProfileLinkProps {
  profile: ProfileSummary;
}

export default function ProfileLink({ profile }: ProfileLinkProps) {
  return (
    <Touchable role="link" onPress={() => openProfile(profile)} style={styles.link}>
      <Avatar profile={profile} size={28} />
      <AppText variant="secondaryStrong" numberOfLines={1} style={styles.name}>
        {profile.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
  },
  name: { flexShrink: 1 },
});
