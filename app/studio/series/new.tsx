import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import SeriesForm from '@/components/series-editor/SeriesForm';
import CreatorGate from '@/components/studio/CreatorGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function NewSeriesScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen>
      <ScreenHeader title={t('studio.newSeries')} />
      <CreatorGate>
        {user && (
          <SeriesForm
            userId={user.id}
            onSaved={({ id }) => router.replace(`/studio/series/${id}`)}
          />
        )}
      </CreatorGate>
    </Screen>
  );
}
