import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import BottomSheet from '@/components/ui/BottomSheet';
import Button from '@/components/ui/Button';
import Icon from '@/components/ui/Icon';
import MenuRow from '@/components/ui/MenuRow';
import SheetContent from '@/components/ui/SheetContent';
import TextButton from '@/components/ui/TextButton';
import TextField from '@/components/ui/TextField';
import { LIMITS } from '@/constants/limits';
import { SCREEN_MARGIN } from '@/constants/theme';
import { REPORT_REASONS, useReportForm } from '@/hooks/moderation/use-report-form';

interface ReportSheetProps {
  episodeId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called once the sheet has closed after a report was sent. */
  onReported?: () => void;
}

/** Asks for the reason and the note in separate steps, so that the note fits above the keyboard. */
export default function ReportSheet({ episodeId, isOpen, onClose, onReported }: ReportSheetProps) {
  const { t } = useTranslation();
  const form = useReportForm(episodeId);
  const sheetProps = { isOpen, onClose, onHidden: handleHidden };

  function handleHidden() {
    if (!form.isSent) return;
    form.clearResult();
    onReported?.();
  }

  if (form.isSent) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t('moderation.report.sentTitle')}
        headerAction={<Icon name="check-circle" size={28} color="success" />}
      >
        <SheetContent>
          <AppText role="alert" aria-live="polite" color="textSecondary">
            {t('moderation.report.sentMessage')}
          </AppText>
        </SheetContent>
        <Button label={t('common.actions.done')} onPress={onClose} style={styles.button} />
      </BottomSheet>
    );
  }

  if (form.reason) {
    return (
      <BottomSheet
        {...sheetProps}
        title={t(`moderation.reasons.${form.reason}`)}
        headerAction={
          <TextButton
            label={t('moderation.report.changeReason')}
            onPress={() => form.selectReason(null)}
          />
        }
      >
        <SheetContent>
          <TextField
            control={form.control}
            name="note"
            label={t('moderation.report.noteLabel')}
            placeholder={t('moderation.report.notePlaceholder')}
            characterLimit={LIMITS.reportNote.max}
            multiline
            style={styles.note}
          />
        </SheetContent>
        <Button
          label={t('moderation.report.send')}
          isBusy={form.isSending}
          onPress={form.submitForm}
          style={styles.button}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={t('moderation.report.title')}
      description={t('moderation.report.description')}
    >
      <SheetContent>
        {REPORT_REASONS.map((reason) => (
          <MenuRow
            key={reason}
            title={t(`moderation.reasons.${reason}`)}
            onPress={() => form.selectReason(reason)}
          />
        ))}
      </SheetContent>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { maxHeight: 104 },
  button: { marginHorizontal: SCREEN_MARGIN, marginTop: 16 },
});
