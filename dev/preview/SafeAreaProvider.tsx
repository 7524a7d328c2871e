import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 47, bottom: 26, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

/** The insets of a typical phone of the window's height. */
export default function SafeAreaProvider({ children }: PropsWithChildren) {
  const hasNotch = useWindowDimensions().height >= MIN_NOTCHED_HEIGHT;
  return (
    <SafeAreaInsetsContext value={hasNotch ? NOTCHED_INSETS : STATUS_BAR_INSETS}>
      {children}
      {hasNotch && <div className="home-indicator" />}
    </SafeAreaInsetsContext>
  );
}
