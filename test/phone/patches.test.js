import { runAutolinking } from './support/autolinking';
import { readText } from './support/nativeFiles';

test('the gesture library checks for a palm that Android rejects', () => {
  expect(
    readText(
      'node_modules/react-native-gesture-handler/android/src/main/java/com/swmansion/gesturehandler/core/GestureHandlerOrchestrator.kt',
    ),
  ).toContain('MotionEvent.FLAG_CANCELED');
});

describe('the expo-speech patch', () => {
  const moduleSource = readText(
    'node_modules/expo-speech/android/src/main/java/expo/modules/speech/SpeechModule.kt',
  );

  test('filters out voices that need the network', () => {
    expect(moduleSource).toContain('!it.isNetworkConnectionRequired');
  });

  test('keeps the engine when the Activity is destroyed', () => {
    expect(moduleSource).not.toContain('OnActivityDestroys');
  });

  test('is compiled in place of the prebuilt library', async () => {
    const { modules, configuration } = await runAutolinking(
      'resolve',
      'android',
    );
    const { projects } = modules.find(
      ({ packageName }) => packageName === 'expo-speech',
    );

    // Expo's Gradle plugin matches these entries against Gradle project names.
    expect(configuration.buildFromSource).toContain(projects[0].name);
  });
});

describe('the iOS document picker', () => {
  const moduleSource = readText(
    'node_modules/expo-document-picker/ios/DocumentPickerModule.swift',
  );

  test('leaves no temporary copy behind', () => {
    expect(moduleSource).toContain('moveItem(at: documentUrl');
  });

  test('opens only a copy, so that the original is never moved', () => {
    expect(moduleSource).toContain('asCopy: true');
  });

  test('is compiled from its patched source', async () => {
    const { configuration } = await runAutolinking('resolve', 'apple');

    expect(configuration.buildFromSource).toContain('expo-document-picker');
  });
});
