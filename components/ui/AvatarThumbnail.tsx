import { StyleSheet, View } from 'react-native';
import type { ProfileSummary } from '@/types/api';
import Avatar from './Avatar';
import { THUMBNAIL_SIZE } from './Thumbnail';

interface AvatarThumbnailProps {
  profile: ProfileSummary;
}

/** An avatar in the space of a Thumbnail, which aligns the text of a list that has both. */
export default function AvatarThumbnail({ profile }: AvatarThumbnailProps) {
  return (
    <View style={styles.frame}>
      <Avatar profile={profile} size={60} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
