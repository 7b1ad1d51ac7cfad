import { useEffect, useState } from 'react';
import { useReducedMotion } from './useReducedMotion';

const TICK_MS = 40;
const REDUCED_MOTION_TICK_MS = 500;

/** The fraction of `durationMs` since the component mounted, from 0 to 1. */
export function useElapsedFraction(durationMs) {
  const [startTime] = useState(() => performance.now());
  const [elapsedMs, setElapsedMs] = useState(0);
  const tickMs = useReducedMotion() ? REDUCED_MOTION_TICK_MS : TICK_MS;

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedMs(performance.now() - startTime),
      tickMs,
    );
    return () => clearInterval(timer);
  }, [startTime, tickMs]);

  return Math.min(1, elapsedMs / durationMs);
}
