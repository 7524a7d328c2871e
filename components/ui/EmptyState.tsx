import { StyleSheet, View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Icon, { type IconName } from './Icon';

export interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export default function EmptyState({
  icon,
  iconColor = 'accentText',
  title,
  message,
  action,
}: EmptyStateProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Card style={[styles.frame, styles.leftFrame]} />
        <Card style={[styles.frame, styles.rightFrame]} />
        <Card style={[styles.frame, { backgroundColor: colors.surfaceRaised }]}>
          <Icon name={icon} size={40} color={iconColor} />
        </Card>
      </View>
      <AppText variant="section" role="heading" align="center">
        {title}
      </AppText>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 24,
    paddingBottom: 48,
  },
  illustration: { width: 200, height: 156, alignItems: 'center' },
  frame: {
    position: 'absolute',
    width: 80,
    height: 128,
    alignItems: 'center',
    justifyContent: 'center',
  },
  leftFrame: { transform: [{ translateX: -46 }, { translateY: 14 }, { rotate: '-14deg' }] },
  rightFrame: { transform: [{ translateX: 46 }, { translateY: 14 }, { rotate: '14deg' }] },
  message: { maxWidth: 300 },
  button: { marginTop: 12, paddingHorizontal: 24 },
});
