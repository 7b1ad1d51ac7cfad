import { useEffect, useState } from 'react';

const UPDATE_INTERVAL_MS = 60 * 1000;

/** Keeps "today" and "now" true on a screen that stays open at the bedside. */
export function useCurrentTime() {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const intervalId = setInterval(
      () => setNow(Date.now()),
      UPDATE_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return now;
}
