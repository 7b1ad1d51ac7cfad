import * as Speech from 'expo-speech';

// The expo-speech patch drops voices by Android's own network flag. Google's
// engine also states it in the identifier, which is a second guard.
const isNetworkVoice = voice => voice.identifier.endsWith('-network');
const isLocalVoice = voice => voice.identifier.endsWith('-local');

export const deviceSpeech = {
  /** Resolves `{ id, language }` for each voice, the preferred ones first. */
  async listOfflineVoices() {
    const voices = await Speech.getAvailableVoicesAsync();
    return [
      ...voices.filter(isLocalVoice),
      ...voices.filter(voice => !isLocalVoice(voice) && !isNetworkVoice(voice)),
    ].map(voice => ({ id: voice.identifier, language: voice.language }));
  },

  /** Resolves when the utterance ends. Some failures never settle it. */
  speak({ text, voiceId, rate, onStart }) {
    return new Promise((resolve, reject) => {
      Speech.speak(text, {
        // Android misreads a tag with a region and selects the device locale.
        language: 'ar',
        voice: voiceId,
        rate,
        onStart,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },

  stop() {
    // An engine that cannot stop must not prevent the next message.
    Speech.stop().catch(() => {});
  },
};
