import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon, { type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export default function Notice({ icon, color, title, message, action }: NoticeProps) {
  return (
    <Card role="alert" aria-live="polite" style={styles.notice}>
      <View style={styles.explanation}>
        <Icon name={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 12, padding: 16 },
  explanation: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
