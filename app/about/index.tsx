import { Image } from 'expo-image';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import appConfig from '@/app.json';
import AppText from '@/components/ui/AppText';
import Badge from '@/components/ui/Badge';
import MenuRow from '@/components/ui/MenuRow';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import ScrollContent from '@/components/ui/ScrollContent';

const DOCUMENTS = [
  { name: 'terms', icon: 'file-document-outline', href: '/about/terms' },
  { name: 'postingTerms', icon: 'movie-open-check-outline', href: '/about/posting-terms' },
  { name: 'privacy', icon: 'shield-lock-outline', href: '/about/privacy' },
] as const;

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('about.sectionTitle')} />
      <ScrollContent>
        <View style={styles.introduction}>
          <Image
            source={require('@/assets/images/logo.png')}
            style={styles.logo}
            accessibilityLabel=""
          />
          <AppText variant="title">{appConfig.expo.name}</AppText>
          <Badge label={t('about.version', { version: appConfig.expo.version })} />
          <AppText color="textSecondary" align="center">
            {t('about.tagline')}
          </AppText>
        </View>
        <View style={styles.rows}>
          {DOCUMENTS.map(({ name, icon, href }) => (
            <MenuRow
              key={name}
              icon={icon}
              title={t(`about.${name}.title`)}
              description={t(`about.${name}.description`)}
              onPress={() => router.push(href)}
            />
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: 8, padding: 20 },
  logo: { width: 96, height: 96, marginBottom: 4 },
  rows: { gap: 8 },
});
