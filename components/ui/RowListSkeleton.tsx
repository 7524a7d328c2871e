import { StyleSheet } from 'react-native';
import Card from './Card';
import Skeleton from './Skeleton';
import { THUMBNAIL_SIZE } from './Thumbnail';

interface RowListSkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

export default function RowListSkeleton({
  rowCount = 6,
  rowHeight = THUMBNAIL_SIZE,
}: RowListSkeletonProps) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ height: rowHeight }} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
});
