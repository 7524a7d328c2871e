import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import Skeleton from '@/components/ui/Skeleton';
import { CONTROL_HEIGHT, SCREEN_MARGIN } from '@/constants/theme';

export default function EditorSkeleton() {
  return (
    <Skeleton style={styles.content}>
      <Card style={styles.video} />
      <Card style={styles.field} />
      <Card style={styles.field} />
      <Card style={styles.rows} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    gap: 42,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    overflow: 'hidden',
  },
  video: { height: 216 },
  field: { height: CONTROL_HEIGHT },
  rows: { height: 140 },
});
