import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import EpisodeThumbnail from '@/components/catalog/EpisodeThumbnail';
import ProfileRow from '@/components/catalog/ProfileRow';
import AvatarThumbnail from '@/components/ui/AvatarThumbnail';
import ListRow from '@/components/ui/ListRow';
import Thumbnail from '@/components/ui/Thumbnail';
import { formatEpisodeTitle } from '@/services/episode-title';
import { formatRelativeTime } from '@/services/format';
import { openEpisode, openSeries } from '@/services/navigation';
import type { LibraryItem } from '@/types/api';

interface LibraryRowProps {
  item: LibraryItem;
  action: ReactNode;
}

export default function LibraryRow({ item, action }: LibraryRowProps) {
  const { t } = useTranslation();

  switch (item.type) {
    case 'profile':
      return (
        <ProfileRow
          profile={item.profile}
          leading={<AvatarThumbnail profile={item.profile} />}
          action={action}
        />
      );
    case 'series': {
      const { cover, title, episodeCount, owner } = item.series;
      return (
        <ListRow
          leading={<Thumbnail image={cover} />}
          title={title}
          description={`${t('common.episodeCount', { count: episodeCount })} · ${owner.name}`}
          action={action}
          onPress={() => openSeries(item.id)}
        />
      );
    }
    case 'episode':
      return (
        <ListRow
          leading={<EpisodeThumbnail episode={item.episode} />}
          title={item.episode.series.title}
          description={formatEpisodeTitle(item.episode)}
          footnote={formatRelativeTime(item.at)}
          action={action}
          onPress={() => openEpisode(item.id)}
        />
      );
  }
}
