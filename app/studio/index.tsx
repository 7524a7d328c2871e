import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import CreatorGate from '@/components/studio/CreatorGate';
import StudioOverview from '@/components/studio/StudioOverview';
import IconButton from '@/components/ui/IconButton';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

export default function StudioScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('studio.title')}>
        <IconButton
          icon="account-group-outline"
          label={t('productions.title')}
          onPress={() => router.push('/studio/productions')}
        />
      </ScreenHeader>
      <CreatorGate>
        <StudioOverview />
      </CreatorGate>
    </Screen>
  );
}
