import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import NoSeries from '@/components/catalog/NoSeries';
import SeriesCarousel from '@/components/catalog/SeriesCarousel';
import TagChip from '@/components/catalog/TagChip';
import HorizontalRow from '@/components/ui/HorizontalRow';
import PullToRefresh from '@/components/ui/PullToRefresh';
import QueryContent from '@/components/ui/QueryContent';
import { THUMBNAIL_SIZE } from '@/components/ui/Thumbnail';
import { SCREEN_MARGIN } from '@/constants/theme';
import { useDiscovery } from '@/hooks/search/use-search-queries';
import ContinueWatchingRow from './ContinueWatchingRow';
import DiscoverySkeleton from './DiscoverySkeleton';
import RecentSearches from './RecentSearches';

interface DiscoveryContentProps {
  onSelectRecentSearch: (query: string) => void;
}

/** What the Search tab shows before anything is typed. */
export default function DiscoveryContent({ onSelectRecentSearch }: DiscoveryContentProps) {
  const { t } = useTranslation();
  const query = useDiscovery();

  return (
    <QueryContent query={query} skeleton={<DiscoverySkeleton />}>
      {({ tags, trending, newReleases, continueWatching }) => (
        <>
          <ScrollView
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={styles.content}
          >
            <HorizontalRow>
              {tags.map((tag) => (
                <TagChip key={tag} tag={tag} />
              ))}
            </HorizontalRow>
            <RecentSearches onSelect={onSelectRecentSearch} />
            <View style={styles.carousels}>
              <SeriesCarousel
                title={t('search.lists.trending.title')}
                seriesList={trending}
                onSeeAll={() => router.push('/discover/trending')}
              />
              <SeriesCarousel
                title={t('search.lists.new.title')}
                seriesList={newReleases}
                onSeeAll={() => router.push('/discover/new')}
              />
            </View>
            {newReleases.length === 0 && <NoSeries message={t('search.lists.new.emptyMessage')} />}
            {continueWatching && <View style={styles.floatingRowSpacer} />}
          </ScrollView>
          {continueWatching && <ContinueWatchingRow episode={continueWatching} />}
        </>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: SCREEN_MARGIN },
  carousels: { gap: 8 },
  floatingRowSpacer: { height: THUMBNAIL_SIZE + SCREEN_MARGIN },
});
