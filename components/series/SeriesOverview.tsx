import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import TagChip from '@/components/catalog/TagChip';
import SeriesStatusBadge from '@/components/studio/SeriesStatusBadge';
import AppText from '@/components/ui/AppText';
import SectionHeader from '@/components/ui/SectionHeader';
import { SCREEN_MARGIN } from '@/constants/theme';
import type { Series } from '@/types/api';
import ProfileLink from './ProfileLink';
import SeriesActions from './SeriesActions';
import SeriesCover from './SeriesCover';
import SeriesCredits from './SeriesCredits';
import SeriesStatistics from './SeriesStatistics';

interface SeriesOverviewProps {
  series: Series;
  /** Shown under the title, because the cover occupies the top of the screen. */
  banner: ReactNode;
}

/** Everything above the episode rows. */
export default function SeriesOverview({ series, banner }: SeriesOverviewProps) {
  const { t } = useTranslation();
  const isPublished = series.status === 'published';

  return (
    <View>
      <SeriesCover image={series.cover} />
      <AppText variant="title" role="heading" style={styles.margins}>
        {series.title}
      </AppText>
      <View style={[styles.margins, styles.byline]}>
        <ProfileLink profile={series.owner} />
        {!isPublished && <SeriesStatusBadge status={series.status} />}
      </View>
      {banner}
      <View style={[styles.margins, styles.details]}>
        {isPublished && <SeriesStatistics series={series} />}
        {isPublished && <SeriesActions series={series} />}
        {series.synopsis !== '' && (
          <AppText variant="secondary" color="textSecondary">
            {series.synopsis}
          </AppText>
        )}
      </View>
      <View style={[styles.margins, styles.tags]}>
        {series.tags.map((tag) => (
          <TagChip key={tag} tag={tag} />
        ))}
      </View>
      {series.credits.length > 0 && <SeriesCredits series={series} />}
      <SectionHeader title={t('series.episodes')} style={[styles.margins, styles.episodesHeader]} />
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  details: { gap: 12, marginTop: 4 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 8 },
  episodesHeader: { marginTop: 8 },
});
