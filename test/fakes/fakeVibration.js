export function createFakeVibration() {
  const vibration = {
    pulseCount: 0,
    vibrate() {
      vibration.pulseCount += 1;
    },
  };
  return vibration;
}
