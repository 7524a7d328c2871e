import type { PropsWithChildren } from 'react';
import DarkThemeScope from '@/components/ui/DarkThemeScope';
import LightStatusBar from '@/components/ui/LightStatusBar';
import Screen from '@/components/ui/Screen';

/** A screen that is dark in every theme and extends under the status bar. */
export default function FeedScreenFrame({ children }: PropsWithChildren) {
  return (
    <DarkThemeScope>
      <Screen isFullBleed>
        <LightStatusBar />
        {children}
      </Screen>
    </DarkThemeScope>
  );
}
