import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '@/components/ui/Card';
import PullToRefresh from '@/components/ui/PullToRefresh';
import QueryContent from '@/components/ui/QueryContent';
import ScrollContent from '@/components/ui/ScrollContent';
import Section from '@/components/ui/Section';
import Skeleton from '@/components/ui/Skeleton';
import StatisticsRow from '@/components/ui/StatisticsRow';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useWatchTime } from '@/hooks/library/use-watch-time';
import { formatCount, formatDuration } from '@/services/format';
import type { WatchTime } from '@/types/api';
import LibraryEmptyState from './LibraryEmptyState';
import WeekChart from './WeekChart';

export default function WatchTimeReport() {
  const { t } = useTranslation();
  const query = useWatchTime();
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.chartPlaceholder} />
      <Card style={styles.totalsPlaceholder} />
    </Skeleton>
  );

  function renderReport(watchTime: WatchTime) {
    const { totalSec, completedEpisodeCount } = watchTime;
    if (totalSec === 0) return <LibraryEmptyState subject="watchTime" />;

    return (
      <ScrollContent refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        <WeekChart watchTime={watchTime} />
        <Section title={t('library.watchTime.allTime')}>
          <Card style={styles.totals}>
            <StatisticsRow
              statistics={[
                { label: t('library.watchTime.watched'), value: formatDuration(totalSec) },
                {
                  label: t('library.watchTime.finished'),
                  value: formatCount(completedEpisodeCount),
                },
              ]}
            />
          </Card>
        </Section>
      </ScrollContent>
    );
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {renderReport}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  totals: { padding: 16 },
  skeleton: { gap: 56, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  chartPlaceholder: { height: 320 },
  totalsPlaceholder: { height: 74 },
});
