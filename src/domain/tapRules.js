// A tap is { targetId, startTime, endTime, point, bounds, changesLayout }.
// `point` is where it began and `bounds` is its target, in window coordinates;
// both are null when a screen reader, switch or keyboard made the tap.

export const DEBOUNCE_INTERVAL_MS = 400;
const RELEASE_TOLERANCE = 40;
// A tremor can land this far away, on a neighbour: Yes must not turn into No.
const BOUNCE_RADIUS = 30;
// A finger that is back sooner only lost contact in the middle of one press.
const MIN_RELEASE_GAP_MS = 200;
// Longer contact is a resting hand, and lifting it must not speak.
export const MAX_PRESS_DURATION_MS = 10000;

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

function isSamePosition({ point }, earlierTap) {
  if (point === null || earlierTap.point === null) {
    return false;
  }
  const distance = Math.hypot(
    point.x - earlierTap.point.x,
    point.y - earlierTap.point.y,
  );
  return (
    distance <= BOUNCE_RADIUS ||
    (earlierTap.changesLayout && isWithinBounds(point, earlierTap.bounds, 0))
  );
}

function isRepeatedTap(tap, earlierTap) {
  const isWithinInterval =
    tap.startTime - earlierTap.startTime < DEBOUNCE_INTERVAL_MS ||
    tap.endTime - earlierTap.endTime < DEBOUNCE_INTERVAL_MS ||
    tap.startTime - earlierTap.endTime < MIN_RELEASE_GAP_MS;
  const isSameTarget =
    tap.targetId === earlierTap.targetId || isSamePosition(tap, earlierTap);
  return isWithinInterval && isSameTarget;
}

function isRestingContact(tap, earlierTaps) {
  return (
    tap.endTime - tap.startTime > MAX_PRESS_DURATION_MS ||
    earlierTaps.some(earlierTap => earlierTap.endTime > tap.startTime)
  );
}

/** `earlierTaps` holds accepted taps only, so an ignored tap restarts no interval. */
export function isIntendedTap(tap, earlierTaps) {
  return (
    !isRestingContact(tap, earlierTaps) &&
    !earlierTaps.some(earlierTap => isRepeatedTap(tap, earlierTap))
  );
}
