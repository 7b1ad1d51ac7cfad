import { useCallback, useRef } from 'react';
import { DEBOUNCE_INTERVAL_MS } from '../domain/tapRules';

/** For a carer control that appears under the second tap of a double tap. */
export function useDebounceInterval() {
  const startTimeRef = useRef(-Infinity);

  const startInterval = useCallback(() => {
    startTimeRef.current = performance.now();
  }, []);
  const isWithinInterval = useCallback(
    () => performance.now() - startTimeRef.current < DEBOUNCE_INTERVAL_MS,
    [],
  );

  return { startInterval, isWithinInterval };
}
