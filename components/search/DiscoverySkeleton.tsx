import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SeriesCarousel from '@/components/catalog/SeriesCarousel';
import Card from '@/components/ui/Card';
import Skeleton from '@/components/ui/Skeleton';
import { RADIUS, SCREEN_MARGIN } from '@/constants/theme';

const TAG_COUNT = 4;

export default function DiscoverySkeleton() {
  const { t } = useTranslation();

  return (
    <>
      <Skeleton style={styles.tags}>
        {Array.from({ length: TAG_COUNT }, (_, index) => (
          <Card key={index} style={styles.tag} />
        ))}
      </Skeleton>
      <View style={styles.carousels}>
        <SeriesCarousel title={t('search.lists.trending.title')} seriesList={undefined} />
        <SeriesCarousel title={t('search.lists.new.title')} seriesList={undefined} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  tag: { flex: 1, height: 32, borderRadius: RADIUS.pill },
  carousels: { gap: 8 },
});
