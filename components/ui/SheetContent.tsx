import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';

/** The rows of a BottomSheet. They scroll when they are taller than the screen. */
export default function SheetContent({ children }: PropsWithChildren) {
  return (
    <ScrollView
      contentContainerStyle={styles.rows}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
