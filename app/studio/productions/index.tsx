import { useTranslation } from 'react-i18next';
import MembershipList from '@/components/productions/MembershipList';
import CreatorGate from '@/components/studio/CreatorGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function ProductionListScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('productions.title')} />
      <CreatorGate>{user && <MembershipList userId={user.id} />}</CreatorGate>
    </Screen>
  );
}
