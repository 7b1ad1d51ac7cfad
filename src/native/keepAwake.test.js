import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

let activity;

// As on Android: the tag outlives the Activity, and only a new tag sets the flag.
beforeEach(() => {
  let hasTag = false;
  activity = { keepsScreenOn: false };
  activateKeepAwakeAsync.mockImplementation(async () => {
    if (!hasTag) {
      activity.keepsScreenOn = true;
    }
    hasTag = true;
  });
  deactivateKeepAwake.mockImplementation(async () => {
    activity.keepsScreenOn = false;
    hasTag = false;
  });
});

test('keeps the screen on', () => {
  keepAwake.activate();

  expect(activity.keepsScreenOn).toBe(true);
});

test('lets the screen sleep after deactivate', () => {
  keepAwake.activate();

  keepAwake.deactivate();

  expect(activity.keepsScreenOn).toBe(false);
});

test('keeps the screen on after Android recreates the Activity', () => {
  keepAwake.activate();
  activity = { keepsScreenOn: false };

  keepAwake.activate();

  expect(activity.keepsScreenOn).toBe(true);
});
