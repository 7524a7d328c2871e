import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN } from '@/constants/theme';
import AppText from './AppText';

interface TabTitleProps {
  title: string;
}

export default function TabTitle({ title }: TabTitleProps) {
  return (
    <AppText variant="tabTitle" role="heading" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 4 },
});
