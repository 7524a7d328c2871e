import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import MenuRow from '@/components/ui/MenuRow';
import { useStudioSeries } from '@/hooks/studio/use-studio-queries';
import { useRunningUploadCount } from '@/hooks/uploads/use-running-upload-count';

export default function StudioRow() {
  const { t } = useTranslation();
  const { data: seriesList = [], hasNextPage } = useStudioSeries();
  const uploadCount = useRunningUploadCount();
  const summary =
    seriesList.length > 0 && !hasNextPage
      ? t('account.create.seriesCount', { count: seriesList.length })
      : t('account.create.studioDescription');
  const uploads = t('account.create.uploadCount', { count: uploadCount });

  return (
    <MenuRow
      icon="movie-open-edit-outline"
      title={t('studio.title')}
      description={uploadCount > 0 ? `${summary} · ${uploads}` : summary}
      onPress={() => router.push('/studio')}
    />
  );
}
