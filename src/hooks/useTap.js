import { useEffect, useId, useRef, useState } from 'react';
import { useLayer } from '../context/LayerContext';
import { useServices } from '../context/ServicesContext';
import { isReleasedOnTarget } from '../domain/tapRules';
import { useTouchGesture } from './useTouchGesture';

const FLASH_DURATION_MS = 300;

/** Turns the touches on one speaker control into debounced taps, with vibration and a flash. */
export function useTap({ width, height, disabled, changesLayout, onPress }) {
  const { tapFilter, touchEvents, vibration, documentStore } = useServices();
  const { getIsVisible } = useLayer();
  const targetId = useId();
  const contactRef = useRef(null);
  const flashTimerRef = useRef(null);
  const [isHighlighted, setIsHighlighted] = useState(false);

  useEffect(() => () => clearTimeout(flashTimerRef.current), []);

  function completeTap(contact) {
    const tap = {
      ...contact,
      targetId,
      changesLayout,
      endTime: performance.now(),
    };
    // A finger can still be down on a control when its screen or page is hidden.
    if (disabled || !getIsVisible() || !tapFilter.acceptTap(tap)) {
      return;
    }
    onPress();
    if (documentStore.getState().document.settings.vibration) {
      vibration.vibrate();
    }
    setIsHighlighted(true);
    flashTimerRef.current = setTimeout(
      () => setIsHighlighted(false),
      FLASH_DURATION_MS,
    );
  }

  function startContact({ x, y, absoluteX, absoluteY }) {
    contactRef.current = {
      startTime: performance.now(),
      point: { x: absoluteX, y: absoluteY },
      bounds: { x: absoluteX - x, y: absoluteY - y, width, height },
    };
    touchEvents.emitTouch({ targetId, isPressed: true });
    clearTimeout(flashTimerRef.current);
    setIsHighlighted(!disabled);
  }

  function cancelContact() {
    if (contactRef.current) {
      contactRef.current = null;
      touchEvents.emitTouch({ targetId, isPressed: false });
      setIsHighlighted(false);
    }
  }

  function endContact({ absoluteX, absoluteY }) {
    const contact = contactRef.current;
    const releasePoint = { x: absoluteX, y: absoluteY };
    cancelContact();
    if (contact && isReleasedOnTarget(releasePoint, contact.bounds)) {
      completeTap({ ...contact, releasePoint });
    }
  }

  function tapWithoutTouch() {
    completeTap({
      startTime: performance.now(),
      point: null,
      releasePoint: null,
      bounds: null,
    });
  }

  const gesture = useTouchGesture(targetId, {
    onTouchStart: startContact,
    onTouchEnd: endContact,
    onTouchCancel: cancelContact,
  });

  return { targetId, gesture, isHighlighted, tapWithoutTouch };
}
