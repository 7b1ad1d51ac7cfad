/** The token that precedes the first word of every sentence. */
export const SENTENCE_START = '^';

const ARABIC_LETTERS = '\u0621-\u064a\u0671-\u06d3';
const DIGITS = '0-9\u0660-\u0669\u06f0-\u06f9';
const WORD_CHARACTERS = `${ARABIC_LETTERS}${DIGITS}a-zA-Z`;
const SENTENCE_TERMINATORS = '.!?\u061f\n';
const DIACRITICS = '\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed';
const FORMAT_CHARACTERS = '\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069';
const TATWEEL = '\u0640';
const IGNORED_CHARACTERS = DIACRITICS + FORMAT_CHARACTERS + TATWEEL;

const IGNORED_PATTERN = new RegExp(`[${IGNORED_CHARACTERS}]`, 'g');
const SEPARATOR_PATTERN = new RegExp(
  `[^${WORD_CHARACTERS}${SENTENCE_TERMINATORS}]+`,
  'g',
);
const SENTENCE_END_PATTERN = new RegExp(
  ` ?[${SENTENCE_TERMINATORS}][ ${SENTENCE_TERMINATORS}]*`,
  'g',
);
const LAST_WORD_PATTERN = new RegExp(
  `[${WORD_CHARACTERS}${IGNORED_CHARACTERS}]+$`,
);
const ARABIC_WORD_PATTERN = new RegExp(`^[${ARABIC_LETTERS}]{2,}$`);

/**
 * Splits `text` into words without diacritics, with SENTENCE_START before each
 * sentence. The last token is the unfinished word, empty after a separator.
 */
export function tokenizeText(text) {
  return `\n${text}`
    .normalize('NFKC')
    .replace(IGNORED_PATTERN, '')
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(SENTENCE_END_PATTERN, ` ${SENTENCE_START} `)
    .trimStart()
    .split(' ');
}

/** Folds the letters that matching treats as equal. `text` has no diacritics. */
export function toMatchKey(text) {
  return text
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/[ىئ]/g, 'ي')
    .replace(/ؤ/g, 'و')
    .replace(/ة/g, 'ه');
}

/** Returns the match keys of the last two and of the last one of `tokens`. */
export function listContexts(tokens) {
  const lastToken = tokens[tokens.length - 1];
  return lastToken === SENTENCE_START
    ? [SENTENCE_START]
    : [tokens.slice(-2).join(' '), lastToken].map(toMatchKey);
}

export function isArabicWord(token) {
  return ARABIC_WORD_PATTERN.test(token);
}

export function removeUnfinishedWord(text) {
  return text.replace(LAST_WORD_PATTERN, '');
}
