import { StyleSheet, View, type ViewProps } from 'react-native';
import Card from '@/components/ui/Card';
import { CAPTION_HEIGHT, COVER_ASPECT_RATIO } from './SeriesCard';

/** The shape of a SeriesCard, for use in a Skeleton. */
export default function SeriesCardPlaceholder({ style }: Pick<ViewProps, 'style'>) {
  return (
    <Card style={style}>
      <View style={styles.cover} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: COVER_ASPECT_RATIO, marginBottom: CAPTION_HEIGHT },
});
