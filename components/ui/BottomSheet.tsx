import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS, RADIUS, SCREEN_MARGIN } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import SheetHeader, { type SheetHeaderProps } from './SheetHeader';
import ToastHost from './ToastHost';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export interface BottomSheetProps extends SheetHeaderProps {
  isOpen: boolean;
  onClose: () => void;
  /** Called after the closing animation. A toast or another modal must wait for it. */
  onHidden?: () => void;
  /** A fixed share of the screen's height, which a virtualized list needs. The default fits the content. */
  heightRatio?: number;
  children: ReactNode;
}

/** Closes by a drag on its header, the backdrop or Android's back button. Hidden while another screen is on top. */
export default function BottomSheet({
  isOpen,
  onClose,
  onHidden,
  heightRatio,
  children,
  ...headerProps
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isFocused = useIsFocused();
  // react-native-modal replaces a duration of 0 with its default.
  const durationMs = useReducedMotion() ? 1 : ANIMATION_DURATION_MS;

  const dragDistance = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else dragDistance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  const sheetStyle = {
    height: heightRatio && heightRatio * frame.height,
    backgroundColor: colors.background,
    // In the black theme, only this line separates the sheet from the backdrop.
    boxShadow: `0 -1px 0 ${colors.surfaceRaised}`,
    paddingBottom: heightRatio ? 0 : insets.bottom + SCREEN_MARGIN,
  };

  return (
    <Modal
      isVisible={isOpen && isFocused}
      onBackButtonPress={onClose}
      onModalHide={() => {
        dragDistance.set(0);
        onHidden?.();
      }}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.6}
      // The default backdrop is a second, unlabeled button.
      customBackdrop={<View style={styles.backdrop} />}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            role="button"
            aria-label={t('common.actions.close')}
            onPress={onClose}
            style={[styles.fill, { minHeight: insets.top + SCREEN_MARGIN }]}
          />
          <Animated.View style={[styles.sheet, sheetStyle, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <SheetHeader {...headerProps} />
              </View>
            </GestureDetector>
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
        {isOpen && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: 'black' },
  fill: { flex: 1 },
  sheet: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
