import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `delayMs` has passed. A null `delayMs` cancels the timer. */
export function useTimeout(onTimeout, delayMs) {
  const handleTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (delayMs === null) {
      return undefined;
    }
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
}
