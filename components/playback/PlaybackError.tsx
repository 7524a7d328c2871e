import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import Icon from '@/components/ui/Icon';

interface PlaybackErrorProps {
  isRetrying: boolean;
  onRetry: () => void;
}

export default function PlaybackError({ isRetrying, onRetry }: PlaybackErrorProps) {
  const { t } = useTranslation();
  return (
    <Card role="alert" aria-live="polite" style={styles.card}>
      <Icon name="alert-circle-outline" size={32} color="danger" />
      <AppText variant="bodyStrong" align="center">
        {t('feed.player.error')}
      </AppText>
      <Button
        label={t('common.actions.retry')}
        isBusy={isRetrying}
        onPress={onRetry}
        style={styles.retryButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: '32%',
    alignSelf: 'center',
    width: 216,
    alignItems: 'center',
    gap: 8,
    padding: 12,
    paddingTop: 16,
  },
  retryButton: { alignSelf: 'stretch', marginTop: 4 },
});
