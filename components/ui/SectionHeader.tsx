import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import AppText from './AppText';
import TextButton from './TextButton';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export default function SectionHeader({ title, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.header, style]}>
      <AppText variant="section" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action && <TextButton {...action} aria-label={`${action.label}: ${title}`} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
});
