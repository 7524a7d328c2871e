import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Skeleton from '@/components/ui/Skeleton';
import { RADIUS, SCREEN_MARGIN } from '@/constants/theme';

const RAIL_BUTTON_COUNT = 6;

export default function FeedPageSkeleton() {
  return (
    <Skeleton style={styles.page}>
      <View style={styles.caption}>
        <Card style={styles.owner} />
        <Card style={styles.title} />
        <Card style={styles.episode} />
        <Card style={styles.chips} />
      </View>
      <View style={styles.rail}>
        {Array.from({ length: RAIL_BUTTON_COUNT }, (_, index) => (
          <Card key={index} style={styles.railButton} />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', padding: SCREEN_MARGIN },
  caption: { flex: 1, gap: 8 },
  owner: { width: 96, height: 14 },
  title: { width: 168, height: 22 },
  episode: { width: 208, height: 14 },
  chips: { width: 196, height: 32, marginTop: 4, borderRadius: RADIUS.pill },
  rail: { gap: 22 },
  railButton: { width: 40, height: 40, borderRadius: RADIUS.pill },
});
