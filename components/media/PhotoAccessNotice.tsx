import { useTranslation } from 'react-i18next';
import Notice from '@/components/ui/Notice';
import { useNativeModules } from '@/hooks/use-native-modules';
import { showErrorToast } from '@/services/toast';

export default function PhotoAccessNotice() {
  const { t } = useTranslation();
  const { openSettings } = useNativeModules();

  return (
    <Notice
      icon="image-lock-outline"
      color="warning"
      title={t('account.photoAccess.title')}
      message={t('account.photoAccess.message')}
      action={{
        label: t('account.photoAccess.openSettings'),
        onPress: () => openSettings().catch(showErrorToast),
      }}
    />
  );
}
