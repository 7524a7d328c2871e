import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Icon, { type IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';

interface NoticeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

export default function Notice({ icon, color, title, message }: NoticeProps) {
  return (
    <Card role="alert" aria-live="polite" style={styles.notice}>
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12, padding: 16 },
  text: { flex: 1, gap: 2 },
});
