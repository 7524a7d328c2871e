import { StyleSheet } from 'react-native';
import Touchable from '@/components/ui/Touchable';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import type { ReactionControl } from '@/hooks/use-reaction';
import { useTheme } from '@/hooks/use-theme';
import type { Reaction } from '@/services/reaction-api';
import ReactionIcon from './ReactionIcon';

interface ReactionButtonProps {
  kind: Reaction['kind'];
  label: string;
  control: ReactionControl;
}

/** A square toggle for the action row of a series or a profile. */
export default function ReactionButton({ kind, label, control }: ReactionButtonProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      isChecked={control.isActive}
      onPress={control.toggle}
      style={[styles.button, { backgroundColor: colors.surface }]}
    >
      <ReactionIcon kind={kind} isActive={control.isActive} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
});
