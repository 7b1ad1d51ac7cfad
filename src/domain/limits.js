export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_TEXT_LENGTH = 80;
export const MAX_CUSTOM_PHRASE_COUNT = 500;
export const MAX_LOG_ENTRY_COUNT = 1000;
export const MAX_RECORDING_BYTES = 5 * BYTES_PER_MEGABYTE;
export const MAX_RECORDING_DURATION_MS = 30000;
export const MAX_MEDIA_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MIN_PAIN_LEVEL = 1;
export const MAX_PAIN_LEVEL = 10;

/** Counts code points, so that a surrogate pair is one character. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function isTextTooLong(text) {
  // The first test spares start-up from splitting 500 stored phrases.
  return (
    text.length > MAX_TEXT_LENGTH && countCharacters(text) > MAX_TEXT_LENGTH
  );
}
