import { Image, NativeModules } from 'react-native';
import { createSpeaker } from '../../src/services/speaker/speaker';
import { createFakeSoundModule } from '../fakes/fakeSoundModule';
import { createFakeSpeechLibrary } from '../fakes/fakeSpeechLibrary';

const speechLibrary = { __esModule: true };
jest.doMock('expo-speech', () => speechLibrary);
NativeModules.RNSound = createFakeSoundModule().nativeModule;
Image.resolveAssetSource = source =>
  typeof source === 'number' ? { uri: `raw_resource_${source}` } : source;

// Required, not imported: the libraries bind the fakes above as they load.
const { audioPlayer } = require('../../src/native/audioPlayer');
const { deviceSpeech } = require('../../src/native/deviceSpeech');

/** The real speaker and phone adapters, over fresh fakes of the libraries. */
export function createNativeSpeaker() {
  const sound = createFakeSoundModule();
  const speech = createFakeSpeechLibrary();
  Object.assign(NativeModules.RNSound, sound.nativeModule);
  Object.assign(speechLibrary, speech.library);
  const speaker = createSpeaker({ audioPlayer, deviceSpeech });

  /** Returns a request whose `result` is set once `speak` has resolved. */
  function startRequest(message) {
    const request = { result: null };
    speaker
      .speak({ audioSource: null, speechRate: 'normal', ...message })
      .then(result => {
        request.result = result;
      });
    return request;
  }

  return { speaker, sound, speech, startRequest };
}

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
