import { StyleSheet, View } from 'react-native';
import Card from '@/components/ui/Card';
import Skeleton from '@/components/ui/Skeleton';
import { THUMBNAIL_SIZE } from '@/components/ui/Thumbnail';
import { CONTROL_HEIGHT, SCREEN_MARGIN } from '@/constants/theme';
import { COVER_HEIGHT, COVER_OVERLAP } from './SeriesCover';

export default function SeriesSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.cover} />
      <View style={styles.details}>
        <Card style={styles.title} />
        <Card style={styles.owner} />
        <Card style={styles.statistics} />
        <Card style={styles.actions} />
        <Card style={styles.row} />
        <Card style={styles.row} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  cover: { height: COVER_HEIGHT - COVER_OVERLAP, borderRadius: 0 },
  details: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  title: { width: '60%', height: 26 },
  owner: { width: '40%', height: 20 },
  statistics: { height: 36 },
  actions: { height: CONTROL_HEIGHT },
  row: { height: THUMBNAIL_SIZE },
});
