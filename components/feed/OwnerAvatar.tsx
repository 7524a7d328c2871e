import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar, { getAvatarRadius } from '@/components/ui/Avatar';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/use-current-user';
import { useFollow } from '@/hooks/use-reaction';
import { useTheme } from '@/hooks/use-theme';
import { openProfile } from '@/services/navigation';
import type { ProfileSummary } from '@/types/api';

const AVATAR_SIZE = 46;
const BORDER_WIDTH = 2;
const BADGE_SIZE = 22;
/** How far the follow button's touch target reaches into the avatar. */
const BADGE_OVERLAP = 16;

interface OwnerAvatarProps {
  owner: ProfileSummary;
}

/** The avatar opens the profile, and the badge on its edge follows the owner. */
export default function OwnerAvatar({ owner }: OwnerAvatarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isActive, toggle } = useFollow(owner.type, owner);
  const isOwnProfile = useCurrentUser()?.id === owner.id;
  const borderStyle = {
    borderWidth: BORDER_WIDTH,
    borderColor: colors.textPrimary,
    borderRadius: getAvatarRadius(owner.type, AVATAR_SIZE) + BORDER_WIDTH,
  };

  return (
    <View style={styles.container}>
      <Touchable
        role="link"
        aria-label={t('feed.openProfile', { name: owner.name })}
        onPress={() => openProfile(owner)}
        style={styles.avatarTarget}
      >
        <View style={borderStyle}>
          <Avatar profile={owner} size={AVATAR_SIZE} />
        </View>
      </Touchable>
      {!isOwnProfile && (
        <Touchable
          aria-label={t('common.reactions.followNamed', { name: owner.name })}
          isChecked={isActive}
          onPress={toggle}
          style={styles.badgeTarget}
        >
          <View
            style={[styles.badge, { backgroundColor: isActive ? colors.onAccent : colors.accent }]}
          >
            <Icon
              name={isActive ? 'check-bold' : 'plus'}
              size={16}
              color={isActive ? 'accent' : 'onAccent'}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingBottom: 8 },
  avatarTarget: { paddingTop: BADGE_OVERLAP, borderRadius: RADIUS.card },
  badgeTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    marginVertical: -BADGE_OVERLAP,
    paddingTop: BADGE_OVERLAP - BADGE_SIZE / 2,
    borderRadius: RADIUS.pill,
  },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
