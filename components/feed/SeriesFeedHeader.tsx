import { useTranslation } from 'react-i18next';
import AppText from '@/components/ui/AppText';
import IconButton from '@/components/ui/IconButton';
import { navigateBack } from '@/services/navigation';
import FeedHeaderBar from './FeedHeaderBar';
import MuteButton from './MuteButton';

interface SeriesFeedHeaderProps {
  isPreview: boolean;
}

export default function SeriesFeedHeader({ isPreview }: SeriesFeedHeaderProps) {
  const { t } = useTranslation();
  return (
    <FeedHeaderBar>
      <IconButton icon="arrow-left" label={t('common.actions.back')} onPress={navigateBack} />
      {isPreview && (
        <AppText variant="section" role="heading">
          {t('feed.preview.title')}
        </AppText>
      )}
      <MuteButton />
    </FeedHeaderBar>
  );
}
