import { StyleSheet, View } from 'react-native';
import PagedList, { type PagedListProps } from '@/components/ui/PagedList';
import Skeleton from '@/components/ui/Skeleton';
import type { SeriesSummary } from '@/types/api';
import SeriesCard from './SeriesCard';
import SeriesCardPlaceholder from './SeriesCardPlaceholder';

const GRID_GAP = 12;

type SeriesGridProps = Omit<PagedListProps<SeriesSummary>, 'renderItem'>;

export default function SeriesGrid(listProps: SeriesGridProps) {
  const placeholderRow = (
    <View style={styles.row}>
      <SeriesCardPlaceholder style={styles.card} />
      <SeriesCardPlaceholder style={styles.card} />
    </View>
  );

  return (
    <PagedList
      numColumns={2}
      gap={GRID_GAP}
      renderItem={(series) => <SeriesCard series={series} />}
      skeleton={
        <Skeleton style={styles.rows}>
          {placeholderRow}
          {placeholderRow}
        </Skeleton>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  rows: { gap: GRID_GAP },
  row: { flexDirection: 'row', gap: GRID_GAP },
  card: { flex: 1 },
});
