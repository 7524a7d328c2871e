import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import ProgressBar from '@/components/ui/ProgressBar';
import { useTheme } from '@/hooks/use-theme';
import { formatPercent } from '@/services/format';

const ICON_SIZE = 20;
const ICONS_BY_STATE = {
  pending: { name: 'circle-outline', color: 'textSecondary' },
  uploading: { name: 'arrow-up-circle', color: 'accentText' },
  paused: { name: 'pause-circle', color: 'warning' },
  done: { name: 'check-circle', color: 'success' },
} as const;

interface ProgressStepProps {
  /** 'running' shows a spinner. */
  state: keyof typeof ICONS_BY_STATE | 'running';
  label: string;
  /** From 0 to 1. */
  progressRatio?: number;
  detail?: string;
}

export default function ProgressStep({ state, label, progressRatio, detail }: ProgressStepProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.step}>
      <View style={styles.row}>
        {state === 'running' ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon {...ICONS_BY_STATE[state]} size={ICON_SIZE} />
        )}
        <AppText
          aria-live="polite"
          variant="secondary"
          color={state === 'pending' ? 'textSecondary' : 'textPrimary'}
          style={styles.label}
        >
          {label}
        </AppText>
        {progressRatio !== undefined && (
          <AppText
            variant="secondaryStrong"
            color={state === 'paused' ? 'warning' : 'accentText'}
            style={styles.figures}
          >
            {formatPercent(progressRatio)}
          </AppText>
        )}
      </View>
      {progressRatio !== undefined && <ProgressBar ratio={progressRatio} label={label} />}
      {detail !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.figures}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
