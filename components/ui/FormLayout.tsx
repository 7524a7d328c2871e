import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN } from '@/constants/theme';
import ScreenFooter from './ScreenFooter';

/** Keeps the error message under the focused field visible. */
const CARET_CLEARANCE = 48;

interface FormLayoutProps {
  /** Stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export default function FormLayout({ footer, children }: FormLayoutProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(insets.bottom);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - insets.bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View style={styles.fields}>{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  fields: { gap: 16, padding: SCREEN_MARGIN, paddingTop: 8 },
});
