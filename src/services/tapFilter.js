import {
  DEBOUNCE_INTERVAL_MS,
  extendSlowPress,
  isHeldContact,
  isIntendedTap,
  isResumedContact,
} from '../domain/tapRules';

function appendRecentTap(taps, tap) {
  return taps
    .filter(({ endTime }) => tap.endTime - endTime < DEBOUNCE_INTERVAL_MS)
    .concat(tap);
}

/** Shared by all speaker controls, because a double tap can span two screens. */
export function createTapFilter() {
  let acceptedTaps = [];
  let heldContacts = [];

  function acceptTap(tap) {
    const isResumed = heldContacts.some(contact =>
      isResumedContact(tap, contact),
    );
    if (isResumed || isHeldContact(tap, acceptedTaps)) {
      heldContacts = appendRecentTap(heldContacts, tap);
    }
    if (isResumed || !isIntendedTap(tap, acceptedTaps)) {
      acceptedTaps = acceptedTaps.map(acceptedTap =>
        extendSlowPress(acceptedTap, tap),
      );
      return false;
    }
    acceptedTaps = appendRecentTap(acceptedTaps, tap);
    return true;
  }

  return { acceptTap };
}
