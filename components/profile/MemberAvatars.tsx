import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import HorizontalRow from '@/components/ui/HorizontalRow';
import Touchable from '@/components/ui/Touchable';
import { openProfile } from '@/services/navigation';
import type { ProfileSummary } from '@/types/api';

interface MemberAvatarsProps {
  members: ProfileSummary[];
}

export default function MemberAvatars({ members }: MemberAvatarsProps) {
  const { t } = useTranslation();

  return (
    <HorizontalRow title={t('profile.members')}>
      {members.map((member) => (
        <Touchable
          key={member.id}
          role="link"
          onPress={() => openProfile(member)}
          style={styles.member}
        >
          <Avatar profile={member} size={56} />
          <AppText variant="captionStrong" align="center" numberOfLines={2}>
            {member.name}
          </AppText>
        </Touchable>
      ))}
    </HorizontalRow>
  );
}

const styles = StyleSheet.create({
  member: { width: 80, alignItems: 'center', gap: 6 },
});
