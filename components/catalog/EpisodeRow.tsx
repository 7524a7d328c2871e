import { differenceInDays } from 'date-fns/differenceInDays';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Badge from '@/components/ui/Badge';
import Icon from '@/components/ui/Icon';
import ListRow from '@/components/ui/ListRow';
import { useLike } from '@/hooks/use-reaction';
import { formatShortEpisodeTitle } from '@/services/episode-title';
import { formatTimecode } from '@/services/format';
import type { Episode } from '@/types/api';
import EpisodeThumbnail from './EpisodeThumbnail';

const NEW_EPISODE_AGE_DAYS = 7;

interface EpisodeRowProps {
  episode: Episode;
  isPlaying?: boolean;
  onPress: () => void;
}

function isNewEpisode({ publishedAt, progress }: Episode): boolean {
  return (
    !progress &&
    publishedAt !== null &&
    differenceInDays(Date.now(), publishedAt) < NEW_EPISODE_AGE_DAYS
  );
}

/** An episode in the list of its series. */
export default function EpisodeRow({ episode, isPlaying = false, onPress }: EpisodeRowProps) {
  const { t } = useTranslation();
  const { count } = useLike('episode', episode);
  const statistics = `${formatTimecode(episode.durationSec ?? 0)} · ${t('common.likeCount', { count })}`;

  function renderStatus() {
    if (isPlaying) return <Icon name="poll" size={20} color="accentText" />;
    if (isNewEpisode(episode)) return <Badge label={t('common.episodeRow.new')} />;
    if (!episode.progress?.isCompleted) return null;
    return (
      <View role="img" aria-label={t('common.episodeRow.watched')}>
        <Icon name="check-circle" size={20} color="textSecondary" />
      </View>
    );
  }

  return (
    <ListRow
      leading={<EpisodeThumbnail episode={episode} />}
      title={formatShortEpisodeTitle(episode)}
      titleColor={isPlaying ? 'accentText' : 'textPrimary'}
      description={isPlaying ? t('common.episodeRow.nowPlaying') : statistics}
      accessory={renderStatus()}
      onPress={onPress}
    />
  );
}
