import { useTranslation } from 'react-i18next';
import { API_URL } from '@/constants/api-url';
import { showErrorToast } from '@/services/toast';
import type { FeedItem, SeriesSummary } from '@/types/api';
import { useNativeModules } from './use-native-modules';

export function useShare() {
  const { t } = useTranslation();
  const { shareLink } = useNativeModules();

  function sharePage(title: string, path: string): void {
    shareLink({ title, url: `${API_URL}/share/${path}` }).catch(showErrorToast);
  }

  return {
    shareSeries: ({ id, title }: SeriesSummary) => sharePage(title, `series/${id}`),
    shareEpisode: ({ id, number, series }: FeedItem) =>
      sharePage(`${series.title} · ${t('common.episodeNumber', { number })}`, `episodes/${id}`),
  };
}
