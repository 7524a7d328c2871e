import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts from the clock, because timers stop while the user is in the mail app. */
export function useCountdown(durationSec: number) {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [currentTimeMs, setCurrentTimeMs] = useState(startTimeMs);
  const elapsedSec = Math.max(0, Math.round((currentTimeMs - startTimeMs) / SECOND_MS));
  const remainingSec = Math.max(0, durationSec - elapsedSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const interval = setInterval(() => setCurrentTimeMs(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSec, restartCountdown: () => setStartTimeMs(Date.now()) };
}
