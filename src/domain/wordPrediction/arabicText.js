/** The token that precedes the first word of every sentence. */
export const SENTENCE_START = '^';

// Combining marks, invisible format characters and the tatweel.
const IGNORED_CHARACTERS =
  /[\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u061c\u0640\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes diacritics and expands the ligatures of pasted text. */
export function removeDiacritics(text) {
  return text.normalize('NFKC').replace(IGNORED_CHARACTERS, '');
}

/** Folds the letters that matching treats as equal. `text` has no diacritics. */
export function toMatchKey(text) {
  return text
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/[ىئی]/g, 'ي')
    .replace(/ؤ/g, 'و')
    .replace(/ة/g, 'ه');
}

/**
 * Splits `text` into words, with SENTENCE_START before each sentence. The last
 * token is the unfinished word, which is empty after a separator.
 */
export function tokenizeText(text) {
  return `\n${removeDiacritics(text)}`
    .replace(/[^ء-ي٠-٩ٱ-ۓ۰-۹0-9a-zA-Z.!?؟\n]+/g, ' ')
    .replace(/ ?[.!?؟\n][ .!?؟\n]*/g, ` ${SENTENCE_START} `)
    .trimStart()
    .split(' ');
}

export function isArabicWord(token) {
  return /^[ء-يٱ-ۓ]{2,}$/.test(token);
}
