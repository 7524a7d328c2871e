import { useTranslation } from 'react-i18next';
import ReactionIcon from '@/components/reactions/ReactionIcon';
import IconButton from '@/components/ui/IconButton';
import { useFavorite, useLike } from '@/hooks/use-reaction';
import { useShare } from '@/hooks/use-share';
import { formatCount } from '@/services/format';
import type { FeedItem } from '@/types/api';
import type { FeedSheetName } from '@/types/feed';
import OwnerAvatar from './OwnerAvatar';
import RailButton, { RAIL_ICON_SIZE } from './RailButton';

interface ActionRailProps {
  item: FeedItem;
  onOpenSheet: (sheetName: FeedSheetName) => void;
}

export default function ActionRail({ item, onOpenSheet }: ActionRailProps) {
  const { t } = useTranslation();
  const { shareEpisode } = useShare();
  const reactions = [
    { kind: 'like', ...useLike('episode', item) },
    { kind: 'favorite', ...useFavorite('series', item.series) },
  ] as const;

  return (
    <>
      <OwnerAvatar owner={item.series.owner} />
      {reactions.map(({ kind, isActive, count, toggle }) => (
        <RailButton
          key={kind}
          icon={
            <ReactionIcon kind={kind} isActive={isActive} size={RAIL_ICON_SIZE} isAlwaysFilled />
          }
          caption={formatCount(count)}
          aria-label={`${t(`common.reactions.${kind}`)}, ${formatCount(count)}`}
          isChecked={isActive}
          onPress={toggle}
        />
      ))}
      <RailButton
        icon="view-grid"
        caption={t('feed.episodes')}
        onPress={() => onOpenSheet('episodes')}
      />
      <RailButton
        icon="share"
        caption={t('common.actions.share')}
        onPress={() => shareEpisode(item)}
      />
      <IconButton
        icon="dots-horizontal"
        label={t('common.actions.more')}
        onPress={() => onOpenSheet('more')}
      />
    </>
  );
}
