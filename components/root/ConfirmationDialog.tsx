import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import {
  acceptConfirmation,
  closeConfirmation,
  useConfirmationStore,
} from '@/store/confirmation-store';

/** Shows the request of `requestConfirmation`. */
export default function ConfirmationDialog() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const { request, isOpen } = useConfirmationStore();
  if (!request) return null;

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={closeConfirmation}
    >
      <View style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={closeConfirmation}
        />
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <ScrollView contentContainerStyle={styles.text} alwaysBounceVertical={false}>
            <AppText variant="header" role="heading">
              {request.title}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {request.message}
            </AppText>
          </ScrollView>
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={request.cancelLabel ?? t('common.actions.cancel')}
              onPress={closeConfirmation}
              style={styles.button}
            />
            <Button
              variant="danger"
              label={request.confirmLabel}
              onPress={acceptConfirmation}
              style={styles.button}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: 24, backgroundColor: '#00000099' },
  dialog: { maxHeight: '85%', gap: 20, padding: 20, borderRadius: RADIUS.sheet },
  text: { gap: 8 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 8 },
  button: { flexGrow: 1, minWidth: 120 },
});
