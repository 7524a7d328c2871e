import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SeriesCarousel from '@/components/catalog/SeriesCarousel';
import { useCreditedSeries } from '@/hooks/profile/use-profile-series';

interface CreditedSeriesCarouselProps {
  creatorId: string;
}

export default function CreditedSeriesCarousel({ creatorId }: CreditedSeriesCarouselProps) {
  const { t } = useTranslation();
  const { data = [], hasNextPage } = useCreditedSeries(creatorId);

  return (
    <SeriesCarousel
      title={t('profile.creditedIn')}
      seriesList={data}
      onSeeAll={hasNextPage ? () => router.push(`/credits/${creatorId}`) : undefined}
    />
  );
}
