import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import { useTheme } from '@/hooks/use-theme';
import { formatRelativeTime } from '@/services/format';
import type { ModerationCase } from '@/types/api';

interface ReportEntryProps {
  report: ModerationCase['reports'][number];
}

export default function ReportEntry({ report: { reason, note, createdAt } }: ReportEntryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.entry, { borderColor: colors.surfaceRaised }]}>
      <View style={styles.summary}>
        <AppText variant="secondaryStrong" style={styles.reason}>
          {t(`moderation.reasons.${reason}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatRelativeTime(createdAt)}
        </AppText>
      </View>
      {note !== '' && (
        <AppText variant="secondary" color="textSecondary" selectable>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 2, marginHorizontal: 12, paddingVertical: 10, borderTopWidth: 1 },
  summary: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  reason: { flex: 1 },
});
