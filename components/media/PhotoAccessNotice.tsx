import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';
import { useNativeModules } from '@/hooks/use-native-modules';
import { showErrorToast } from '@/services/toast';

export default function PhotoAccessNotice() {
  const { t } = useTranslation();
  const { openSettings } = useNativeModules();

  return (
    <Card role="alert" aria-live="polite" style={styles.notice}>
      <View style={styles.explanation}>
        <Icon name="image-lock-outline" color="warning" />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{t('account.photoAccess.title')}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('account.photoAccess.message')}
          </AppText>
        </View>
      </View>
      <Button
        variant="secondary"
        label={t('account.photoAccess.openSettings')}
        onPress={() => openSettings().catch(showErrorToast)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12, padding: 16 },
  explanation: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
