import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SeriesCarousel from '@/components/catalog/SeriesCarousel';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import RemoteImage from '@/components/ui/RemoteImage';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useRelatedSeries } from '@/hooks/use-catalog-queries';
import { useFollow } from '@/hooks/use-reaction';
import { useTheme } from '@/hooks/use-theme';
import type { SeriesSummary } from '@/types/api';

interface SeriesEndPageProps {
  series: SeriesSummary;
}

export default function SeriesEndPage({ series }: SeriesEndPageProps) {
  const { t } = useTranslation();
  const { background } = useTheme().colors;
  const follow = useFollow('series', series);
  const relatedQuery = useRelatedSeries(series.id);

  return (
    <View style={styles.page}>
      <View style={styles.summary}>
        {series.cover && (
          <RemoteImage image={series.cover} size="full" style={StyleSheet.absoluteFill} />
        )}
        <LinearGradient colors={[`${background}99`, `${background}33`]} style={styles.topShade} />
        <LinearGradient
          colors={[`${background}33`, `${background}D9`, background]}
          locations={[0, 0.4, 1]}
          style={styles.text}
        >
          <AppText variant="secondaryStrong" numberOfLines={1}>
            {series.title}
          </AppText>
          <AppText variant="title" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {t('feed.seriesEnd.title')}
          </AppText>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {t(follow.isActive ? 'feed.seriesEnd.followingMessage' : 'feed.seriesEnd.message')}
          </AppText>
          <Button
            icon={follow.isActive ? 'bell-check' : 'bell-plus-outline'}
            label={t(follow.isActive ? 'common.reactions.following' : 'feed.followSeries')}
            aria-label={t('feed.followSeries')}
            variant={follow.isActive ? 'secondary' : 'primary'}
            isChecked={follow.isActive}
            onPress={follow.toggle}
            style={styles.button}
          />
        </LinearGradient>
      </View>
      <SeriesCarousel
        title={t('feed.seriesEnd.related')}
        seriesList={relatedQuery.isLoading ? undefined : (relatedQuery.data ?? [])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 8, paddingBottom: SCREEN_MARGIN },
  summary: { flex: 1, justifyContent: 'flex-end' },
  topShade: { flex: 1 },
  text: { gap: 2, paddingTop: 72, paddingHorizontal: SCREEN_MARGIN },
  button: { marginTop: 12 },
});
