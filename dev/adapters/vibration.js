const PULSE_DURATION_MS = 30;

export const vibration = {
  vibrate() {
    // Safari and Firefox have no Vibration API.
    navigator.vibrate?.(PULSE_DURATION_MS);
  },
};
