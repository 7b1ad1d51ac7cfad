import { useIsFocused } from '@react-navigation/native';
import { startTransition, useLayoutEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useFrameLayout } from './useFrameLayout';

// Covers a slow press and the start of its clip.
export const TOUCH_PAUSE_MS = 1000;

/**
 * The number of sections to keep mounted. It rises by one whenever no other task
 * is waiting. It returns to 0 behind a carer screen and on a new frame layout,
 * so that no setting or rotation waits for hidden screens.
 */
export function usePreloadedCount(sectionCount) {
  const { touchEvents } = useServices();
  const frame = useFrameLayout();
  const isFocused = useIsFocused();
  const [preloaded, setPreloaded] = useState({ frame, count: 0 });
  const count = preloaded.frame === frame ? preloaded.count : 0;

  // A passive effect can run after the next touch, and would cancel its pause.
  useLayoutEffect(() => {
    const nextCount = isFocused ? Math.min(count + 1, sectionCount) : 0;
    if (nextCount === count) {
      return undefined;
    }
    let callbackId;
    let pauseTimer;

    function requestStep() {
      callbackId = requestIdleCallback(() =>
        startTransition(() => setPreloaded({ frame, count: nextCount })),
      );
    }

    function cancelStep() {
      cancelIdleCallback(callbackId);
      clearTimeout(pauseTimer);
    }

    // Mounting a section would delay the sound of the tap that has just begun.
    function postponeStep() {
      cancelStep();
      // Supersedes a transition that is already rendering.
      setPreloaded({ frame, count });
      pauseTimer = setTimeout(requestStep, TOUCH_PAUSE_MS);
    }

    requestStep();
    const unsubscribe = touchEvents.subscribe(({ isPressed }) => {
      if (isPressed) {
        postponeStep();
      }
    });
    return () => {
      cancelStep();
      unsubscribe();
    };
  }, [touchEvents, frame, isFocused, count, sectionCount]);

  return count;
}
