import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EmptyState from '@/components/ui/EmptyState';
import { SCREEN_MARGIN } from '@/constants/theme';
import { usePager } from '@/hooks/feed/use-pager';
import { navigateBack, openEpisode } from '@/services/navigation';
import type { FeedItem } from '@/types/api';
import EpisodePager from './EpisodePager';

interface EpisodePreviewProps {
  episode: FeedItem;
}

/** One episode, for its editors and for moderators. */
export default function EpisodePreview({ episode }: EpisodePreviewProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const pager = usePager(useMemo(() => [episode], [episode]));

  if (!episode.videoUrl) {
    return (
      <EmptyState
        icon="movie-open-cog"
        title={t('feed.preview.noVideoTitle')}
        message={t('feed.preview.noVideoMessage')}
        action={{ label: t('common.states.goBack'), onPress: navigateBack }}
      />
    );
  }
  return (
    <>
      <EpisodePager mode="preview" pager={pager} onOpenEpisode={openEpisode} />
      <View style={{ height: insets.bottom + SCREEN_MARGIN }} />
    </>
  );
}
