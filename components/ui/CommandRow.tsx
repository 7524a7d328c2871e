import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/use-theme';
import Icon from './Icon';
import MenuRow, { type MenuRowProps } from './MenuRow';

interface CommandRowProps extends Pick<
  MenuRowProps,
  'icon' | 'title' | 'description' | 'isDestructive' | 'onPress'
> {
  isBusy: boolean;
  /** Disables the row, and tells the user what to do first. */
  disabledReason?: string;
}

/** A MenuRow that sends a request instead of opening a screen. */
export default function CommandRow({
  isBusy,
  disabledReason,
  isDestructive,
  ...rowProps
}: CommandRowProps) {
  const { colors } = useTheme();

  if (disabledReason !== undefined) {
    return (
      <MenuRow
        {...rowProps}
        disabled
        description={disabledReason}
        hasChevron={false}
        accessory={<Icon name="lock-outline" size={20} color="textSecondary" />}
      />
    );
  }
  return (
    <MenuRow
      aria-busy={isBusy}
      disabled={isBusy}
      isDestructive={isDestructive}
      hasChevron={false}
      accessory={isBusy && <ActivityIndicator aria-hidden color={colors.textSecondary} />}
      {...rowProps}
    />
  );
}
