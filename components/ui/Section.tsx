import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import SectionHeader from './SectionHeader';

type SectionProps = PropsWithChildren<
  Pick<ComponentProps<typeof SectionHeader>, 'title' | 'action'>
>;

/** A heading above a stack of rows. */
export default function Section({ children, ...headerProps }: SectionProps) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 8 },
});
