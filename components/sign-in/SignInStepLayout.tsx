import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import FormLayout from '@/components/ui/FormLayout';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';

interface SignInStepLayoutProps {
  title: string;
  message: string;
  submitButton: ReactNode;
  children: ReactNode;
}

export default function SignInStepLayout({
  title,
  message,
  submitButton,
  children,
}: SignInStepLayoutProps) {
  return (
    <Screen>
      <ScreenHeader backButton="close" />
      <FormLayout footer={submitButton}>
        <Image
          source={require('@/assets/images/logo.png')}
          style={styles.logo}
          accessibilityLabel=""
        />
        <View style={styles.introduction}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 56, height: 56 },
  introduction: { gap: 8, marginBottom: 8 },
});
