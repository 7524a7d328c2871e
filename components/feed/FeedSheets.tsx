import { useTranslation } from 'react-i18next';
import ReportSheet from '@/components/moderation/ReportSheet';
import ActionSheet, { type SheetAction } from '@/components/ui/ActionSheet';
import { getLanguageName } from '@/constants/subtitle-languages';
import { usePersonalizedItem } from '@/hooks/feed/use-personalized-item';
import { useSubtitleLanguage } from '@/hooks/feed/use-subtitles';
import { useBlock } from '@/hooks/moderation/use-block';
import { useCurrentUser } from '@/hooks/use-current-user';
import { navigateBack } from '@/services/navigation';
import { useFeedExclusionStore } from '@/store/feed-exclusion-store';
import type { FeedEntry, FeedMode, FeedSheetName } from '@/types/feed';
import EpisodeSheet from './EpisodeSheet';
import SubtitleSheet from './SubtitleSheet';

interface FeedSheetsProps {
  entry: FeedEntry;
  mode: FeedMode;
  openSheetName: FeedSheetName | null;
  onOpenSheet: (sheetName: FeedSheetName | null) => void;
  onOpenEpisode: (episodeId: string) => void;
}

/** The sheets of the current page. */
export default function FeedSheets({
  entry,
  mode,
  openSheetName,
  onOpenSheet,
  onOpenEpisode,
}: FeedSheetsProps) {
  const { t } = useTranslation();
  const { confirmBlock } = useBlock();
  const item = usePersonalizedItem(entry);
  const subtitleLanguage = useSubtitleLanguage(item);
  const { owner } = item.series;
  const isOwnEpisode = useCurrentUser()?.id === owner.id;

  function getSheetProps(sheetName: FeedSheetName) {
    return { isOpen: openSheetName === sheetName, onClose: () => onOpenSheet(null) };
  }

  const actions: SheetAction[] = [];
  if (item.subtitleLanguages.length > 0) {
    actions.push({
      icon: 'subtitles-outline',
      title: t('feed.subtitles.title'),
      description: subtitleLanguage ? getLanguageName(subtitleLanguage) : t('feed.subtitles.off'),
      onPress: () => onOpenSheet('subtitles'),
    });
  }
  actions.push({
    icon: 'flag-outline',
    title: t('moderation.report.title'),
    onPress: () => onOpenSheet('report'),
  });
  if (!isOwnEpisode) {
    actions.push({
      icon: 'cancel',
      title: t('moderation.block.blockNamed', { name: owner.name }),
      isDestructive: true,
      onPress: () => confirmBlock(owner, mode === 'series' ? navigateBack : undefined),
    });
  }

  return (
    <>
      <EpisodeSheet {...getSheetProps('episodes')} item={item} onOpenEpisode={onOpenEpisode} />
      <ActionSheet
        {...getSheetProps('more')}
        title={item.series.title}
        description={t('common.episodeNumber', { number: item.number })}
        actions={actions}
      />
      <SubtitleSheet
        {...getSheetProps('subtitles')}
        languages={item.subtitleLanguages}
        selectedLanguage={subtitleLanguage}
      />
      <ReportSheet
        key={item.id}
        {...getSheetProps('report')}
        episodeId={item.id}
        onReported={() => useFeedExclusionStore.setState({ [item.id]: true })}
      />
    </>
  );
}
