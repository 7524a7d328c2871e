import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ProfileForm from '@/components/account/ProfileForm';
import CreatorGate from '@/components/studio/CreatorGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { createProduction } from '@/services/production-api';

export default function NewProductionScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('productions.create')} />
      <CreatorGate>
        <ProfileForm
          type="production"
          submitLabel={t('account.profileForm.createProduction')}
          saveProfile={createProduction}
          onSaved={({ id }) => router.replace(`/studio/productions/${id}`)}
        />
      </CreatorGate>
    </Screen>
  );
}
