import { measureClipDuration, playClip } from './playClip';
import { waitWithTimeout } from './waitWithTimeout';
import { findArabicVoice, speakText } from './speakText';

const PLAYBACK_RATES = { slow: 0.75, normal: 1 };
// The lowest two of a phone's 15 or 16 volume steps.
const MAX_LOW_VOLUME = 0.15;
const VOLUME_QUERY_TIMEOUT_MS = 1000;

const CANCELLED_RESULT = { status: 'cancelled', errorCode: null };

/** One message at a time over both audio engines; the latest request wins. */
export function createSpeaker({ audioPlayer, deviceSpeech }) {
  let abortController = null;

  function prepareAudio() {
    audioPlayer.configureSession();
    // Starts the speech engine ahead of the first tap, which reports failures.
    deviceSpeech.listOfflineVoices().catch(() => {});
  }

  function stop() {
    abortController?.abort();
    deviceSpeech.stop();
  }

  async function playMessage({ text, audioSource, rate, signal }) {
    if (
      audioSource &&
      (await playClip({ audioPlayer, audioSource, rate, signal }))
    ) {
      return { status: 'completed', errorCode: null, engine: 'clip' };
    }
    if (signal.aborted) {
      return CANCELLED_RESULT;
    }
    audioPlayer.activateSession();
    const errorCode = await speakText({ deviceSpeech, text, rate, signal });
    if (!errorCode) {
      return { status: 'completed', errorCode: null, engine: 'voice' };
    }
    return {
      status: 'failed',
      errorCode: audioSource ? 'clip_failed' : errorCode,
    };
  }

  /**
   * Plays `audioSource`; the device voice reads `text` if that is null or
   * fails. Never rejects. Resolves `{ status, errorCode }`, plus the `engine`
   * that sounded when `status` is 'completed'.
   */
  async function speak({ text, audioSource, speechRate }) {
    const nextController = new AbortController();
    const { signal } = nextController;
    const rate = PLAYBACK_RATES[speechRate];
    // The clip loads while the previous message stops. Both engines sound only
    // after an asynchronous step, so the two messages never overlap.
    const playback = playMessage({ text, audioSource, rate, signal });
    stop();
    abortController = nextController;
    const result = await playback;
    return signal.aborted ? CANCELLED_RESULT : result;
  }

  /** Resolves 'low' (muted included), 'audible' or 'unknown'. */
  async function getVolumeState() {
    const volume = await waitWithTimeout(audioPlayer.getVolume(), {
      timeoutMs: VOLUME_QUERY_TIMEOUT_MS,
    }).catch(() => null);
    if (volume === null) {
      return 'unknown';
    }
    return volume <= MAX_LOW_VOLUME ? 'low' : 'audible';
  }

  async function isVolumeLow() {
    return (await getVolumeState()) === 'low';
  }

  /** Also resolves false if the engine does not respond, since it cannot speak then. */
  function hasArabicVoice() {
    return findArabicVoice({ deviceSpeech }).then(Boolean, () => false);
  }

  function measureDuration(audioSource) {
    return measureClipDuration({ audioPlayer, audioSource });
  }

  return {
    prepareAudio,
    speak,
    stop,
    getVolumeState,
    isVolumeLow,
    hasArabicVoice,
    measureDuration,
  };
}
