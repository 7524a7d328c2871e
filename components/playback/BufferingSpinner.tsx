import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/hooks/use-theme';

/** A seek or a loop buffers for less than this, and must not flash a spinner. */
const DISPLAY_DELAY_MS = 400;

export default function BufferingSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label={t('feed.player.buffering')}
      size="large"
      color={colors.textPrimary}
    />
  );
}
