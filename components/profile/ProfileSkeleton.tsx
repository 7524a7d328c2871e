import { StyleSheet, View } from 'react-native';
import SeriesCardPlaceholder from '@/components/catalog/SeriesCardPlaceholder';
import Card from '@/components/ui/Card';
import Skeleton from '@/components/ui/Skeleton';
import { CONTROL_HEIGHT, RADIUS, SCREEN_MARGIN } from '@/constants/theme';
import { PROFILE_AVATAR_SIZE } from './ProfileOverview';

export default function ProfileSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.avatar} />
      <Card style={styles.name} />
      <Card style={styles.bio} />
      <Card style={styles.statistics} />
      <Card style={styles.actions} />
      <View style={styles.grid}>
        <SeriesCardPlaceholder style={styles.card} />
        <SeriesCardPlaceholder style={styles.card} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  avatar: {
    alignSelf: 'center',
    width: PROFILE_AVATAR_SIZE,
    height: PROFILE_AVATAR_SIZE,
    borderRadius: RADIUS.pill,
  },
  name: { alignSelf: 'center', width: '50%', height: 30 },
  bio: { alignSelf: 'center', width: '85%', height: 40, marginTop: 26 },
  statistics: { height: 62 },
  actions: { height: CONTROL_HEIGHT },
  grid: { flexDirection: 'row', gap: 12, marginTop: 40 },
  card: { flex: 1 },
});
