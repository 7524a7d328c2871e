import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import SectionHeader from '@/components/ui/SectionHeader';
import Skeleton from '@/components/ui/Skeleton';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { SeriesSummary } from '@/types/api';
import SeriesCard from './SeriesCard';
import SeriesCardPlaceholder from './SeriesCardPlaceholder';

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
    <View>
      <SectionHeader
        title={title}
        action={onSeeAll && { label: t('common.actions.seeAll'), onPress: onSeeAll }}
        style={styles.margins}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.margins, styles.cards]}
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
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  cards: { flexDirection: 'row', gap: 12 },
  card: { width: 148 },
});
