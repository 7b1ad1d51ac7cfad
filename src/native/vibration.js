import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';

const PULSE_DURATION_MS = 30;

export const vibration = {
  vibrate() {
    if (Platform.OS === 'ios') {
      // iOS ignores the duration, and its long vibration overlaps the speech.
      // A device without haptics shows no error.
      impactAsync(ImpactFeedbackStyle.Heavy).catch(() => {});
    } else {
      Vibration.vibrate(PULSE_DURATION_MS);
    }
  },
};
