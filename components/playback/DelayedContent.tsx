import { useEffect, useState, type PropsWithChildren } from 'react';

/** A start, a seek or a loop stops the video for less than this, and must not flash an indicator. */
const DISPLAY_DELAY_MS = 400;

export default function DelayedContent({ children }: PropsWithChildren) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible ? children : null;
}
