import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import { recordDecision } from '@/services/moderation-api';
import { showToast } from '@/services/toast';
import { requestConfirmation } from '@/store/confirmation-store';
import type { ModerationAction, ModerationCase } from '@/types/api';
import CaseHeader from './CaseHeader';
import ReportEntry from './ReportEntry';

interface CaseCardProps {
  moderationCase: ModerationCase;
}

export default function CaseCard({ moderationCase: { episode, reports } }: CaseCardProps) {
  const { t } = useTranslation();
  const decision = useMutation({
    mutationFn: (action: ModerationAction) => recordDecision(episode.id, action),
    onSuccess: (_, action) => showToast(t(`moderation.queue.results.${action}`)),
  });
  // A decided case stays on screen until the queue has been refetched.
  const sentAction = decision.isPending || decision.isSuccess ? decision.variables : null;
  const isHidden = episode.moderationState === 'hidden';

  function confirmRemoval() {
    requestConfirmation({
      title: t('moderation.queue.removeTitle', { title: episode.title }),
      message: t('moderation.queue.removeMessage'),
      confirmLabel: t('moderation.queue.removeConfirm'),
      onConfirm: () => decision.mutate('remove'),
    });
  }

  return (
    <Card>
      <CaseHeader episode={episode} reportCount={reports.length} />
      {reports.map((report, index) => (
        <ReportEntry key={index} report={report} />
      ))}
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="check"
          label={t(isHidden ? 'moderation.queue.restore' : 'moderation.queue.keep')}
          isBusy={sentAction === 'restore'}
          disabled={sentAction === 'remove'}
          onPress={() => decision.mutate('restore')}
          style={styles.button}
        />
        <Button
          variant="danger"
          icon="cancel"
          label={t('moderation.queue.remove')}
          isBusy={sentAction === 'remove'}
          disabled={sentAction === 'restore'}
          onPress={confirmRemoval}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 8, padding: 12, paddingTop: 4 },
  button: { flex: 1 },
});
