import { useLayoutEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const UNREACHABLE_DISTANCE = 10000;

/**
 * A gesture that only reports the touches on its view. Pressable is not used:
 * on Android it follows the first finger alone, so a resting palm would silence
 * every tile. A Pan that never activates has no limit on duration, distance or
 * finger count, unlike Tap and LongPress.
 */
export function useTouchGesture(gestureId, handlers) {
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .minDistance(UNREACHABLE_DISTANCE)
        .runOnJS(true)
        .withTestId(gestureId)
        .onTouchesDown(event =>
          handlersRef.current.onTouchStart(event.changedTouches[0]),
        )
        .onTouchesUp(event =>
          handlersRef.current.onTouchEnd(event.changedTouches[0]),
        )
        .onTouchesCancelled(() => handlersRef.current.onTouchCancel()),
    [gestureId],
  );
}
