import { impactAsync } from 'expo-haptics';
import { Platform, Vibration } from 'react-native';
import { vibration } from './vibration';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

test('gives a 30 ms pulse on Android and a haptic impact on iOS', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');

  vibration.vibrate();

  expect({
    pulses: vibrate.mock.calls,
    impacts: impactAsync.mock.calls,
  }).toEqual(
    Platform.select({
      android: { pulses: [[30]], impacts: [] },
      ios: { pulses: [], impacts: [['heavy']] },
    }),
  );
});
