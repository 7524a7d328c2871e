import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { RADIUS, SCREEN_MARGIN, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

/** Keeps the header's buttons reachable while a toast is shown. */
const HEADER_CLEARANCE = 56;

/** The most recently mounted host shows the toasts. */
export default function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  function renderToast(
    icon: IconName,
    iconColor: ColorName,
    message: string | undefined,
    isVisible: boolean,
  ) {
    return (
      <View
        aria-hidden={!isVisible}
        style={[styles.toast, { backgroundColor: colors.surfaceRaised }]}
      >
        <Icon name={icon} size={20} color={iconColor} />
        <AppText variant="secondaryStrong" style={styles.message}>
          {message}
        </AppText>
      </View>
    );
  }

  const config: ToastConfig = {
    success: ({ text1, isVisible }) => renderToast('check-circle', 'success', text1, isVisible),
    error: ({ text1, isVisible }) => renderToast('alert-circle', 'danger', text1, isVisible),
  };
  return <Toast config={config} topOffset={insets.top + HEADER_CLEARANCE} />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 16px #00000055',
  },
  message: { flexShrink: 1 },
});
