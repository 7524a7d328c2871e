import { StyleSheet, Switch, View } from 'react-native';
import MenuRow, { type MenuRowProps } from '@/components/ui/MenuRow';
import { useTheme } from '@/hooks/use-theme';

interface SwitchRowProps extends Pick<MenuRowProps, 'icon' | 'title' | 'description'> {
  isEnabled: boolean;
  onChange: (isEnabled: boolean) => void;
}

/** The whole row is the control. The platform's switch only shows its state. */
export default function SwitchRow({ isEnabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <MenuRow
      isChecked={isEnabled}
      hasChevron={false}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isEnabled}
            trackColor={{ true: colors.accent, false: colors.textSecondary }}
            thumbColor={colors.onAccent}
          />
        </View>
      }
      onPress={() => onChange(!isEnabled)}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
