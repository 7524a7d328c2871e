import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import IconButton from '@/components/ui/IconButton';
import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { deleteSeries } from '@/services/studio-api';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import type { Series } from '@/types/api';

interface SeriesToolbarProps {
  series: Series;
}

export default function SeriesToolbar({ series }: SeriesToolbarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const deletion = useMutation({
    mutationFn: () => deleteSeries(series.id),
    onSuccess() {
      showToast(t('studio.deletion.done'));
      router.dismissTo('/studio');
    },
  });
  const canDelete = series.isOwner || series.status === 'draft';

  function confirmDeletion() {
    requestConfirmation({
      title: t('studio.deletion.title', { title: series.title }),
      message: t('studio.deletion.message'),
      confirmLabel: t('common.actions.delete'),
      onConfirm: deletion.mutate,
    });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label={t('common.actions.edit')}
        onPress={() => router.push(`/studio/series/${series.id}/edit`)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="chart-bar"
        label={t('analytics.title')}
        onPress={() => router.push(`/studio/series/${series.id}/analytics`)}
        style={styles.button}
      />
      {canDelete && (
        <IconButton
          icon="trash-can-outline"
          color="danger"
          label={t('studio.deletion.label')}
          disabled={deletion.isPending}
          onPress={confirmDeletion}
          style={[styles.deleteButton, { backgroundColor: colors.surfaceRaised }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
  deleteButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.button },
});
