import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';

export interface SheetHeaderProps {
  title: string;
  description?: string;
  headerAction?: ReactNode;
}

export default function SheetHeader({ title, description, headerAction }: SheetHeaderProps) {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.handle, { backgroundColor: colors.textSecondary }]} />
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText variant="header" role="heading" numberOfLines={2}>
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {description}
            </AppText>
          )}
        </View>
        {headerAction}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: RADIUS.pill,
    opacity: 0.5,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 4,
  },
  text: { flex: 1 },
});
