import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';
import AppText from './AppText';
import Card from './Card';
import Icon, { type IconName } from './Icon';
import TextButton from './TextButton';

interface RetryBannerProps {
  icon: IconName;
  title: string;
  message: string;
  onRetry: () => void;
}

export default function RetryBanner({ icon, title, message, onRetry }: RetryBannerProps) {
  const { t } = useTranslation();
  return (
    <Card role="alert" aria-live="polite" style={styles.banner}>
      <Icon name={icon} color="warning" />
      <View style={styles.text}>
        <AppText variant="secondaryStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
      <TextButton label={t('common.actions.retry')} onPress={onRetry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 8,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
