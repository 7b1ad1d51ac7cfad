// A tap is { targetId, startTime, endTime, point, bounds, changesLayout }.
// `point` is where it began and `bounds` is its target, in window coordinates;
// both are null when a screen reader, switch or keyboard made the tap.

export const DEBOUNCE_INTERVAL_MS = 400;
const RELEASE_TOLERANCE = 40;
const POSITION_TOLERANCE = 20;
// Longer contact is a resting hand, and lifting it must not speak.
const MAX_PRESS_DURATION_MS = 10000;

function isWithinBounds(point, bounds, tolerance) {
  return (
    point.x >= bounds.x - tolerance &&
    point.x <= bounds.x + bounds.width + tolerance &&
    point.y >= bounds.y - tolerance &&
    point.y <= bounds.y + bounds.height + tolerance
  );
}

export function isReleasedOnTarget(releasePoint, bounds) {
  return isWithinBounds(releasePoint, bounds, RELEASE_TOLERANCE);
}

function isSamePosition(tap, earlierTap) {
  return (
    tap.point !== null &&
    earlierTap.bounds !== null &&
    isWithinBounds(tap.point, earlierTap.bounds, POSITION_TOLERANCE)
  );
}

function isRepeatedTap(tap, earlierTap) {
  const isWithinInterval =
    tap.startTime - earlierTap.startTime < DEBOUNCE_INTERVAL_MS ||
    tap.endTime - earlierTap.endTime < DEBOUNCE_INTERVAL_MS;
  const isSameTarget =
    tap.targetId === earlierTap.targetId ||
    (earlierTap.changesLayout && isSamePosition(tap, earlierTap));
  return isWithinInterval && isSameTarget;
}

function isRestingContact(tap, earlierTaps) {
  return (
    tap.endTime - tap.startTime > MAX_PRESS_DURATION_MS ||
    earlierTaps.some(earlierTap => earlierTap.startTime > tap.startTime)
  );
}

/** `earlierTaps` holds accepted taps only, so an ignored tap restarts no interval. */
export function isIntendedTap(tap, earlierTaps) {
  return (
    !isRestingContact(tap, earlierTaps) &&
    !earlierTaps.some(earlierTap => isRepeatedTap(tap, earlierTap))
  );
}
