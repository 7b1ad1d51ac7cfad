// A tap is { targetId, startTime, endTime, point, releasePoint, bounds, changesLayout }.
// `point` is where it began and `bounds` is its target, in window coordinates.
// The points and `bounds` are null when a screen reader, switch or keyboard made the tap.

export const DEBOUNCE_INTERVAL_MS = 400;
const RELEASE_TOLERANCE = 40;
// A tremor can land this far away, on a neighbour: Yes must not turn into No.
const BOUNCE_RADIUS = 30;
// A finger that is back sooner only lost contact in the middle of one press.
const MIN_RELEASE_GAP_MS = 200;
// A contact that began this long before another is more likely a palm than a finger.
const PALM_LEAD_MS = 2000;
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

function isWithinBounceRadius(point, { x, y }) {
  return Math.hypot(point.x - x, point.y - y) <= BOUNCE_RADIUS;
}

function isSamePosition({ point }, earlierTap) {
  if (point === null || earlierTap.point === null) {
    return false;
  }
  return (
    isWithinBounceRadius(point, earlierTap.point) ||
    isWithinBounceRadius(point, earlierTap.releasePoint) ||
    (earlierTap.changesLayout && isWithinBounds(point, earlierTap.bounds, 0))
  );
}

function isSameTarget(tap, earlierTap) {
  return (
    tap.targetId === earlierTap.targetId || isSamePosition(tap, earlierTap)
  );
}

function isWithinReleaseGap(tap, earlierTap) {
  return tap.startTime - earlierTap.endTime < MIN_RELEASE_GAP_MS;
}

function isRepeatedTap(tap, earlierTap) {
  const isWithinInterval =
    tap.startTime - earlierTap.startTime < DEBOUNCE_INTERVAL_MS ||
    tap.endTime - earlierTap.endTime < DEBOUNCE_INTERVAL_MS ||
    isWithinReleaseGap(tap, earlierTap);
  return isWithinInterval && isSameTarget(tap, earlierTap);
}

function isHeldThroughTap(tap, earlierTap) {
  return (
    tap.startTime < earlierTap.endTime &&
    tap.startTime - earlierTap.startTime < PALM_LEAD_MS
  );
}

function isRestingContact(tap, earlierTaps) {
  return (
    tap.endTime - tap.startTime > MAX_PRESS_DURATION_MS ||
    earlierTaps.some(earlierTap => isHeldThroughTap(tap, earlierTap))
  );
}

/** `earlierTaps` holds accepted taps only, so an ignored quick tap restarts no interval. */
export function isIntendedTap(tap, earlierTaps) {
  return (
    !isRestingContact(tap, earlierTaps) &&
    !earlierTaps.some(earlierTap => isRepeatedTap(tap, earlierTap))
  );
}

function isSlowPress(tap) {
  return tap.endTime - tap.startTime >= DEBOUNCE_INTERVAL_MS;
}

/** Whether `tap` is a slow press or a resting hand, which may lose contact and land again. */
export function isHeldContact(tap, earlierTaps) {
  return isSlowPress(tap) || isRestingContact(tap, earlierTaps);
}

/** Whether `tap` is `earlierContact` landing again. */
export function isResumedContact(tap, earlierContact) {
  return (
    isWithinReleaseGap(tap, earlierContact) && isSameTarget(tap, earlierContact)
  );
}

/** A slow press lasts through each loss of contact, until `ignoredTap` ends. */
export function extendSlowPress(earlierTap, ignoredTap) {
  const isSamePress =
    [earlierTap, ignoredTap].some(isSlowPress) &&
    isResumedContact(ignoredTap, earlierTap);
  return isSamePress
    ? { ...earlierTap, endTime: ignoredTap.endTime }
    : earlierTap;
}
