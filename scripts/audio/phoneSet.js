// A phone is { type: 'consonant', symbol, isGeminate },
// { type: 'vowel', symbol, isLong, variant } or PAUSE.

// prettier-ignore
const CONSONANT_SYMBOLS = {
  'ء': 'ah', 'أ': 'ah', 'إ': 'ah', 'ؤ': 'ah', 'ئ': 'ah', 'آ': 'ah',
  'ب': 'b', 'ت': 't', 'ة': 't', 'ث': '^', 'ج': 'j', 'ح': 'H', 'خ': 'x',
  'د': 'd', 'ذ': 'th', 'ر': 'r', 'ز': 'z', 'س': 's', 'ش': 'ch', 'ص': 'S',
  'ض': 'D', 'ط': 'T', 'ظ': 'Z', 'ع': 'E', 'غ': 'g', 'ف': 'f', 'ق': 'q',
  'ك': 'k', 'ل': 'l', 'م': 'm', 'ن': 'n', 'ه': 'h', 'و': 'w', 'ي': 'y',
};

const PAUSE = { type: 'pause', symbol: 'pau' };

function createConsonant(symbol, { isGeminate = false } = {}) {
  return { type: 'consonant', symbol, isGeminate };
}

function createVowel(symbol, { isLong = false } = {}) {
  return { type: 'vowel', symbol, isLong, variant: 'plain' };
}

function isVowel(phone) {
  return phone?.type === 'vowel';
}

function isHamza(phone) {
  return phone?.symbol === 'ah';
}

/** Returns the case-sensitive name of `phone` in the voice model. */
function getPhoneName({ symbol, isGeminate, isLong, variant }) {
  if (variant === 'lowered') {
    return `${symbol}a`;
  }
  const name = isGeminate || isLong ? symbol + symbol.at(-1) : symbol;
  return variant === 'preEmphatic' ? name.toUpperCase() : name;
}

/** Returns the phone names of `phonesByWord`, with `|` between words. */
function formatTranscription(phonesByWord) {
  return phonesByWord
    .map(phones => phones.map(getPhoneName).join(' '))
    .join(' | ');
}

module.exports = {
  CONSONANT_SYMBOLS,
  PAUSE,
  createConsonant,
  createVowel,
  formatTranscription,
  getPhoneName,
  isHamza,
  isVowel,
};
