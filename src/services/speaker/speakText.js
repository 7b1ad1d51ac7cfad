import { waitWithTimeout } from './waitWithTimeout';

// The first query also starts the Android speech engine.
const VOICE_QUERY_TIMEOUT_MS = 4000;
const START_TIMEOUT_MS = 3000;
const END_MARGIN_MS = 5000;
// Long enough for digits and emoji, which are read as whole words.
const MAX_CHARACTER_DURATION_MS = 1000;
// The whole primary subtag, because `arn` (Mapuche) also starts with `ar`.
const ARABIC_LANGUAGE_PATTERN = /^ara?([-_]|$)/i;

export async function findArabicVoice({ deviceSpeech, signal }) {
  const voices = await waitWithTimeout(deviceSpeech.listOfflineVoices(), {
    timeoutMs: VOICE_QUERY_TIMEOUT_MS,
    signal,
  });
  return voices.find(voice => ARABIC_LANGUAGE_PATTERN.test(voice.language));
}

async function playUtterance({ deviceSpeech, text, voiceId, rate, signal }) {
  let onStart;
  const started = new Promise(resolve => {
    onStart = resolve;
  });
  const ended = deviceSpeech.speak({ text, voiceId, rate, onStart });
  // An error rejects at once. An end without a start is silence, so it times out.
  const startedOrFailed = Promise.race([started, ended.then(() => started)]);
  await waitWithTimeout(startedOrFailed, {
    timeoutMs: START_TIMEOUT_MS,
    signal,
  });
  if (signal.aborted) {
    return;
  }
  await waitWithTimeout(ended, {
    timeoutMs: (text.length * MAX_CHARACTER_DURATION_MS) / rate + END_MARGIN_MS,
    signal,
  });
}

/**
 * Reads `text` in an offline Arabic voice. Resolves an error code, or null on
 * success. The voices are listed on every call, so a newly installed voice is
 * used at once and a removed one is never requested.
 */
export async function speakText({ deviceSpeech, text, rate, signal }) {
  try {
    const voice = await findArabicVoice({ deviceSpeech, signal });
    if (!voice) {
      return 'voice_missing';
    }
    if (!signal.aborted) {
      const voiceId = voice.id;
      await playUtterance({ deviceSpeech, text, voiceId, rate, signal });
    }
    return null;
  } catch {
    // An utterance that timed out must not start late. After an abort the
    // engine already belongs to the next request.
    if (!signal.aborted) {
      deviceSpeech.stop();
    }
    return 'speech_failed';
  }
}
