import { useTranslation } from 'react-i18next';
import CreatorEditor from '@/components/account/CreatorEditor';
import CreatorGate from '@/components/studio/CreatorGate';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import { useCurrentUser } from '@/hooks/use-current-user';

export default function EditCreatorScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (
    <Screen>
      <ScreenHeader title={t('account.profileForm.editTitle')} />
      <CreatorGate>{user && <CreatorEditor creatorId={user.id} />}</CreatorGate>
    </Screen>
  );
}
