import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HorizontalRow from '@/components/ui/HorizontalRow';
import Skeleton from '@/components/ui/Skeleton';
import type { SeriesSummary } from '@/types/api';
import SeriesCard from './SeriesCard';
import SeriesCardPlaceholder from './SeriesCardPlaceholder';

const CARD_GAP = 12;

interface SeriesCarouselProps {
  title: string;
  /** Undefined shows a skeleton, and an empty list shows nothing. */
  seriesList: SeriesSummary[] | undefined;
  onSeeAll?: () => void;
}

/** Spans the whole screen width, and sets its own margins. */
export default function SeriesCarousel({ title, seriesList, onSeeAll }: SeriesCarouselProps) {
  const { t } = useTranslation();
  if (seriesList?.length === 0) return null;

  return (
    <HorizontalRow
      title={title}
      action={onSeeAll && { label: t('common.actions.seeAll'), onPress: onSeeAll }}
      gap={CARD_GAP}
    >
      {seriesList?.map((series) => (
        <View key={series.id} style={styles.card}>
          <SeriesCard series={series} />
        </View>
      ))}
      {!seriesList && (
        <Skeleton style={styles.cards}>
          <SeriesCardPlaceholder style={styles.card} />
          <SeriesCardPlaceholder style={styles.card} />
          <SeriesCardPlaceholder style={styles.card} />
        </Skeleton>
      )}
    </HorizontalRow>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: CARD_GAP },
  card: { width: 148 },
});
