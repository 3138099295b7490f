import { useCallback, useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  restart: (durationSec: number) => void;
}

/** Counts down against the clock, so time spent in the mail app is included. */
export function useCountdown(initialSec: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => Date.now() + initialSec * 1000);
  const [remainingSec, setRemainingSec] = useState(initialSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.round((deadlineMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  const restart = useCallback((durationSec: number) => {
    setDeadlineMs(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }, []);

  return { remainingSec, restart };
}
