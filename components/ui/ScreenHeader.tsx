import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { navigateBack } from '@/services/navigation';
import AppText from './AppText';
import IconButton from './IconButton';

const ICONS = { back: 'arrow-left', close: 'close' } as const;

interface ScreenHeaderProps {
  title?: string;
  backButton?: keyof typeof ICONS;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
}

export default function ScreenHeader({ title, backButton = 'back', children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ICONS[backButton]}
        label={t(`common.actions.${backButton}`)}
        onPress={navigateBack}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="header" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: 6 },
  title: { flex: 1, paddingHorizontal: 8 },
});
