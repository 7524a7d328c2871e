import type { MutationStatus } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/store/confirmation-store';

/** Asks before an edited form is left by its back button, the back gesture or Android's back button. */
export function useDiscardPrompt(isDirty: boolean, saveStatus: MutationStatus): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasUnsavedChanges = isDirty && (saveStatus === 'idle' || saveStatus === 'error');

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    requestConfirmation({
      title: t('common.form.discardTitle'),
      message: t('common.form.discardMessage'),
      confirmLabel: t('common.form.discard'),
      cancelLabel: t('common.form.keepEditing'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
