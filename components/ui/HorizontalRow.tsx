import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';
import SectionHeader from './SectionHeader';

interface HorizontalRowProps {
  title?: string;
  action?: ComponentProps<typeof SectionHeader>['action'];
  gap?: number;
  children: ReactNode;
}

/** A row that scrolls across the whole screen width, under an optional heading. */
export default function HorizontalRow({ title, action, gap = 8, children }: HorizontalRowProps) {
  return (
    <View>
      {title !== undefined && (
        <SectionHeader title={title} action={action} style={styles.margins} />
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.margins, { gap }]}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
});
