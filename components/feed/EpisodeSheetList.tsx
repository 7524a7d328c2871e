import EpisodeRow from '@/components/catalog/EpisodeRow';
import NotFoundState from '@/components/ui/NotFoundState';
import PagedList from '@/components/ui/PagedList';
import { useSeriesEpisodes } from '@/hooks/use-catalog-queries';
import type { Episode } from '@/types/api';

/** The list opens with this many rows above the current episode. */
const LEADING_ROW_COUNT = 3;

interface EpisodeSheetListProps {
  currentEpisode: Episode;
  onSelectEpisode: (episodeId: string) => void;
}

export default function EpisodeSheetList({
  currentEpisode,
  onSelectEpisode,
}: EpisodeSheetListProps) {
  const query = useSeriesEpisodes(currentEpisode.seriesId);
  const currentIndex = query.data?.findIndex(({ id }) => id === currentEpisode.id) ?? 0;

  return (
    <PagedList
      // FlashList reads initialScrollIndex only when it mounts.
      key={query.data ? 'loaded' : 'loading'}
      query={query}
      initialScrollIndex={
        currentIndex > LEADING_ROW_COUNT ? currentIndex - LEADING_ROW_COUNT : undefined
      }
      emptyState={<NotFoundState />}
      renderItem={(episode) => (
        <EpisodeRow
          episode={episode}
          isPlaying={episode.id === currentEpisode.id}
          onPress={() => onSelectEpisode(episode.id)}
        />
      )}
    />
  );
}
