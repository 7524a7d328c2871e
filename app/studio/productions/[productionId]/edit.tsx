import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import ProfileEditor from '@/components/account/ProfileEditor';
import CreatorGate from '@/components/studio/CreatorGate';
import EmptyState from '@/components/ui/EmptyState';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useProduction } from '@/hooks/use-catalog-queries';
import { useCurrentUser } from '@/hooks/use-current-user';
import { navigateBack } from '@/services/navigation';
import { updateProduction } from '@/services/production-api';

export default function EditProductionScreen() {
  const { t } = useTranslation();
  const { productionId } = useLocalSearchParams<{ productionId: string }>();
  const query = useProduction(productionId);
  const user = useCurrentUser();

  return (
    <Screen>
      <ScreenHeader title={t('productions.edit')} />
      <CreatorGate>
        {query.data && query.data.ownerId !== user?.id ? (
          <EmptyState
            icon="lock"
            title={t('productions.ownerOnly')}
            message={t('errors.owner_required')}
            action={{ label: t('common.states.goBack'), onPress: navigateBack }}
          />
        ) : (
          <ProfileEditor query={query} updateProfile={updateProduction} />
        )}
      </CreatorGate>
    </Screen>
  );
}
