import {
  DEBOUNCE_INTERVAL_MS,
  extendSlowPress,
  isIntendedTap,
} from '../domain/tapRules';

/** Shared by all speaker controls, because a double tap can span two screens. */
export function createTapFilter() {
  let recentTaps = [];

  function acceptTap(tap) {
    if (!isIntendedTap(tap, recentTaps)) {
      recentTaps = recentTaps.map(recentTap => extendSlowPress(recentTap, tap));
      return false;
    }
    recentTaps = recentTaps
      .filter(({ endTime }) => tap.endTime - endTime < DEBOUNCE_INTERVAL_MS)
      .concat(tap);
    return true;
  }

  return { acceptTap };
}
