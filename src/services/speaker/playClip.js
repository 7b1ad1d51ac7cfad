import { waitWithTimeout } from './waitWithTimeout';

const LOAD_TIMEOUT_MS = 3000;
const PLAYBACK_MARGIN_MS = 2000;
// Android reports a playback error as success, so only the elapsed time shows
// it. The fraction is low because the duration of an MP3 can be an estimate.
const MIN_PLAYED_FRACTION = 0.5;

/** Resolves true if `audioSource` played to its end. Never rejects. */
export async function playClip({ audioPlayer, audioSource, rate, signal }) {
  const player = audioPlayer.createPlayer(audioSource);
  // Synchronous, so this player is silent before the next one can start.
  signal.addEventListener('abort', player.release);
  try {
    const durationMs = await waitWithTimeout(player.load(), {
      timeoutMs: LOAD_TIMEOUT_MS,
      signal,
    });
    if (signal.aborted) {
      return false;
    }
    const startTime = Date.now();
    await waitWithTimeout(player.play(rate), {
      timeoutMs: durationMs / rate + PLAYBACK_MARGIN_MS,
      signal,
    });
    return Date.now() - startTime >= durationMs * MIN_PLAYED_FRACTION;
  } catch {
    return false;
  } finally {
    // The system restarts an unreleased player when a phone call ends.
    player.release();
  }
}

/** Resolves the duration in milliseconds; rejects if the file does not load. */
export async function measureClipDuration({ audioPlayer, audioSource }) {
  const player = audioPlayer.createPlayer(audioSource);
  try {
    return await waitWithTimeout(player.load(), { timeoutMs: LOAD_TIMEOUT_MS });
  } finally {
    player.release();
  }
}
