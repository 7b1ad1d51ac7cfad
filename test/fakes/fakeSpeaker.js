const ARABIC_VOICE = { id: 'arabic-voice', language: 'ar' };

/**
 * Fakes the audioPlayer and deviceSpeech adapters. `calls` lists what started
 * to sound, and each playback ends on a timer.
 */
export function createFakeSpeaker() {
  const calls = [];
  const openPlayers = new Set();
  let isVoiceInstalled = true;
  let hasClipFailure = false;
  let hasSpeechFailure = false;
  let volume = 1;
  let durationMs = 1000;
  let speechTimer;

  function createPlayer(audioSource) {
    let playbackTimer;
    const player = {
      async load() {
        openPlayers.add(player);
        if (hasClipFailure) {
          throw new Error('Simulated load failure');
        }
        return durationMs;
      },
      play(rate) {
        calls.push({ engine: 'clip', audioSource, rate });
        return new Promise(resolve => {
          playbackTimer = setTimeout(resolve, durationMs / rate);
        });
      },
      release() {
        clearTimeout(playbackTimer);
        openPlayers.delete(player);
      },
    };
    return player;
  }

  function speak({ text, rate, onStart }) {
    if (hasSpeechFailure) {
      return Promise.reject(new Error('Simulated speech failure'));
    }
    calls.push({ engine: 'voice', text, rate });
    onStart();
    return new Promise(resolve => {
      speechTimer = setTimeout(resolve, durationMs / rate);
    });
  }

  return {
    audioPlayer: {
      createPlayer,
      configureSession() {},
      activateSession() {},
      getVolume: async () => volume,
    },
    deviceSpeech: {
      listOfflineVoices: async () => (isVoiceInstalled ? [ARABIC_VOICE] : []),
      speak,
      stop: () => clearTimeout(speechTimer),
    },
    calls,
    get openPlayerCount() {
      return openPlayers.size;
    },
    setVoiceInstalled(value) {
      isVoiceInstalled = value;
    },
    setClipFailure(value) {
      hasClipFailure = value;
    },
    setSpeechFailure(value) {
      hasSpeechFailure = value;
    },
    setVolume(value) {
      volume = value;
    },
    setDurationMs(value) {
      durationMs = value;
    },
  };
}
