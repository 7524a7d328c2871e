import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';
import SectionHeader from './SectionHeader';

interface ListHeaderProps extends PropsWithChildren {
  title: string;
}

/** Cards above a list, followed by the heading of its rows. */
export default function ListHeader({ title, children }: ListHeaderProps) {
  return (
    <View style={styles.header}>
      {children}
      <SectionHeader title={title} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});
