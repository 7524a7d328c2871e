import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

/** White status bar icons in every theme, while the screen is focused. */
export default function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
