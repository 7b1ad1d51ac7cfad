// Soft hyphen, direction marks and isolates, zero-width spaces and the BOM.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200C\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
// The group captures a joiner inside an emoji sequence, the only kind to keep.
const ZERO_WIDTH_JOINERS =
  /(\p{Extended_Pictographic}(?:\uFE0F|\p{Emoji_Modifier})?\u200D)(?=\p{Extended_Pictographic})|\u200D/gu;
const WHITESPACE_AND_CONTROLS = /[\s\p{Cc}]+/gu;
// Text copied from a PDF has these positional glyphs instead of letters.
const ARABIC_PRESENTATION_FORMS = /[\uFB50-\uFDCF\uFE80-\uFEFC]+/g;
const ONLY_DIACRITICS_AND_TATWEEL = /^[\s\p{M}\u0640]*$/u;

/** Converts pasted text to what typing the same words produces. */
export function normalizePhraseText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(ZERO_WIDTH_JOINERS, '$1')
    .replace(ARABIC_PRESENTATION_FORMS, glyphs => glyphs.normalize('NFKC'))
    .replace(WHITESPACE_AND_CONTROLS, ' ')
    .trim();
}

/** Whether the normalized `text` has nothing to pronounce. */
export function isBlankPhraseText(text) {
  return ONLY_DIACRITICS_AND_TATWEEL.test(text.normalize('NFKC'));
}

/** Diacritics change the pronunciation, so they count; their order does not. */
export function getPhraseTextKey(text) {
  return text.normalize('NFC');
}

export function isSamePhraseText(firstText, secondText) {
  return getPhraseTextKey(firstText) === getPhraseTextKey(secondText);
}
