import { useTranslation } from 'react-i18next';
import BottomSheet from '@/components/ui/BottomSheet';
import Chip from '@/components/ui/Chip';
import { useFollow } from '@/hooks/use-reaction';
import { useSheetCallback } from '@/hooks/use-sheet-callback';
import { formatDuration } from '@/services/format';
import type { FeedItem } from '@/types/api';
import EpisodeSheetList from './EpisodeSheetList';

const HEIGHT_RATIO = 0.67;

interface EpisodeSheetProps {
  item: FeedItem;
  isOpen: boolean;
  onClose: () => void;
  onOpenEpisode: (episodeId: string) => void;
}

export default function EpisodeSheet({ item, isOpen, onClose, onOpenEpisode }: EpisodeSheetProps) {
  const { t } = useTranslation();
  const { series } = item;
  const follow = useFollow('series', series);
  const { closeSheet, handleHidden } = useSheetCallback(onClose);

  function selectEpisode(episodeId: string) {
    if (episodeId === item.id) onClose();
    else closeSheet(() => onOpenEpisode(episodeId));
  }

  return (
    <BottomSheet
      title={series.title}
      description={`${t('common.episodeCount', { count: series.episodeCount })} · ${formatDuration(series.totalDurationSec)}`}
      headerAction={
        <Chip
          icon={follow.isActive ? 'bell-check' : 'bell-plus-outline'}
          label={t(follow.isActive ? 'common.reactions.following' : 'feed.followSeries')}
          aria-label={t('feed.followSeries')}
          fill="surfaceRaised"
          isChecked={follow.isActive}
          onPress={follow.toggle}
        />
      }
      heightRatio={HEIGHT_RATIO}
      isOpen={isOpen}
      onClose={onClose}
      onHidden={handleHidden}
    >
      <EpisodeSheetList currentEpisode={item} onSelectEpisode={selectEpisode} />
    </BottomSheet>
  );
}
