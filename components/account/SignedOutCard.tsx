import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';

export default function SignedOutCard() {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Image
        source={require('@/assets/images/logo.png')}
        style={styles.logo}
        accessibilityLabel=""
      />
      <AppText variant="section" role="heading" align="center">
        {t('account.signedOut.title')}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('account.signedOut.message')}
      </AppText>
      <Button
        label={t('common.actions.signIn')}
        onPress={() => router.navigate('/sign-in')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: 16, paddingTop: 24 },
  logo: { alignSelf: 'center', width: 56, height: 56, marginBottom: 8 },
  button: { marginTop: 12 },
});
