import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable, { type TouchableProps } from './Touchable';

export interface MenuRowProps extends TouchableProps {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  /** Shown before the trailing icon, such as a CountBadge. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

export default function MenuRow({
  title,
  description,
  icon,
  isDestructive = false,
  accessory,
  hasChevron = true,
  ...touchableProps
}: MenuRowProps) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.row, { backgroundColor: colors.surface }]} {...touchableProps}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accentText'} />}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDestructive ? 'danger' : 'textPrimary'}
          numberOfLines={2}
        >
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="textSecondary" numberOfLines={3}>
            {description}
          </AppText>
        )}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1, paddingLeft: 4 },
});
