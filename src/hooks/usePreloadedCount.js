import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import { useFrameLayout } from './useFrameLayout';

/**
 * The number of sections to keep mounted. It rises by one in each idle period,
 * in a render that a tap interrupts. It returns to 0 behind a carer screen and
 * on a new frame layout, so that no setting or rotation waits for hidden screens.
 */
export function usePreloadedCount(sectionCount) {
  const frame = useFrameLayout();
  const isFocused = useIsFocused();
  const [preloaded, setPreloaded] = useState({ frame, count: 0 });
  const count = preloaded.frame === frame ? preloaded.count : 0;

  useEffect(() => {
    const nextCount = isFocused ? Math.min(count + 1, sectionCount) : 0;
    if (nextCount === count) {
      return undefined;
    }
    const callbackId = requestIdleCallback(() =>
      startTransition(() => setPreloaded({ frame, count: nextCount })),
    );
    return () => cancelIdleCallback(callbackId);
  }, [frame, isFocused, count, sectionCount]);

  return count;
}
