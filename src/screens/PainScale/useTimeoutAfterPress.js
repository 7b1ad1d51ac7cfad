import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { MAX_PRESS_DURATION_MS } from '../../domain/tapRules';
import { useTimeout } from '../../hooks/useTimeout';

/** Whether a press that began after the caller mounted is still held. */
function useIsPressHeld() {
  const { touchEvents } = useServices();
  const [pressedIds, setPressedIds] = useState([]);

  useEffect(
    () =>
      touchEvents.subscribe(({ targetId, isPressed }) =>
        setPressedIds(ids =>
          isPressed ? [...ids, targetId] : ids.filter(id => id !== targetId),
        ),
      ),
    [touchEvents],
  );

  // A longer contact is a resting hand.
  useEffect(() => {
    if (pressedIds.length === 0) {
      return undefined;
    }
    const timer = setTimeout(() => setPressedIds([]), MAX_PRESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pressedIds]);

  return pressedIds.length > 0;
}

/**
 * Calls `onTimeout` after `delayMs`, but first lets a press in progress end: a
 * control that unmounts under the finger never gets its release, and stays silent.
 */
export function useTimeoutAfterPress(onTimeout, delayMs) {
  const isPressHeld = useIsPressHeld();
  const [hasElapsed, setHasElapsed] = useState(false);
  const handleTimeout = useEffectEvent(onTimeout);

  useTimeout(() => setHasElapsed(true), delayMs);
  useEffect(() => {
    if (hasElapsed && !isPressHeld) {
      handleTimeout();
    }
  }, [hasElapsed, isPressHeld]);
}
