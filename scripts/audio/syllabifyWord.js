const { isHamza, isVowel } = require('./phoneSet');

const NASAL_SYMBOLS = ['m', 'n'];
const VOICED_SYMBOLS = 'b j d th z D Z E g l w y'.split(' ');

function getSonority(phone) {
  if (isVowel(phone)) {
    return 5;
  }
  if (phone.symbol === 'r') {
    return 4;
  }
  if (NASAL_SYMBOLS.includes(phone.symbol)) {
    return 3;
  }
  return VOICED_SYMBOLS.includes(phone.symbol) ? 2 : 1;
}

function isNucleus(phone) {
  return isVowel(phone) || isHamza(phone) || phone.symbol === 'E';
}

function isSyllableBoundary(syllable, remainingPhones) {
  if (!syllable.some(isNucleus) || !remainingPhones.some(isNucleus)) {
    return false;
  }
  const [phone, next] = remainingPhones;
  if (isVowel(phone)) {
    return true;
  }
  return (
    next !== undefined &&
    getSonority(syllable.at(-1)) <= getSonority(phone) &&
    getSonority(phone) <= getSonority(next)
  );
}

/**
 * Splits a word's `phones` as Festival's generic syllabifier does. The result
 * is not Arabic syllables, but it is what the voice model was trained on.
 */
function syllabifyWord(phones) {
  const syllables = [[]];
  for (const [index, phone] of phones.entries()) {
    if (isSyllableBoundary(syllables.at(-1), phones.slice(index))) {
      syllables.push([]);
    }
    syllables.at(-1).push(phone);
  }
  return syllables;
}

module.exports = { syllabifyWord };
