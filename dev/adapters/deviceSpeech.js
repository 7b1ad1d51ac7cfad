// A browser loads its voices late, and sends no event if it has none.
const VOICE_LOAD_TIMEOUT_MS = 500;

const voicesLoaded = new Promise(resolve => {
  speechSynthesis.addEventListener('voiceschanged', resolve);
  setTimeout(resolve, VOICE_LOAD_TIMEOUT_MS);
});

function listLocalVoices() {
  return speechSynthesis.getVoices().filter(voice => voice.localService);
}

export const deviceSpeech = {
  async listOfflineVoices() {
    await voicesLoaded;
    // A native module answers in a later task. An answer within the click would
    // make React render a screen's deferred content before its title shows.
    await new Promise(resolve => setTimeout(resolve));
    return listLocalVoices().map(voice => ({
      id: voice.voiceURI,
      language: voice.lang,
    }));
  },

  speak({ text, voiceId, rate, onStart }) {
    return new Promise((resolve, reject) => {
      const voice = listLocalVoices().find(
        ({ voiceURI }) => voiceURI === voiceId,
      );
      const utterance = new SpeechSynthesisUtterance(text);
      utterance.voice = voice;
      utterance.lang = voice.lang;
      utterance.rate = rate;
      utterance.onstart = onStart;
      utterance.onend = resolve;
      utterance.onerror = event => reject(new Error(event.error));
      speechSynthesis.speak(utterance);
    });
  },

  stop() {
    speechSynthesis.cancel();
  },
};
