const { CONSONANT_SYMBOLS } = require('./phoneSet');

const ALIF = 'ا';
const ALIF_MAQSURA = 'ى';
const ALIF_MADDA = 'آ';

const SHADDA = '\u0651';
const SUKUN = '\u0652';
const DAGGER_ALIF = '\u0670';
const VOWEL_MARKS = {
  '\u064B': { vowel: 'a', hasTanwin: true },
  '\u064C': { vowel: 'u', hasTanwin: true },
  '\u064D': { vowel: 'i', hasTanwin: true },
  '\u064E': { vowel: 'a' },
  '\u064F': { vowel: 'u' },
  '\u0650': { vowel: 'i' },
  [SUKUN]: { vowel: null },
};

function isAlif(character) {
  return character === ALIF || character === ALIF_MAQSURA;
}

function isLetter(character) {
  return character in CONSONANT_SYMBOLS || isAlif(character);
}

function isMark(character) {
  return character in VOWEL_MARKS || [SHADDA, DAGGER_ALIF].includes(character);
}

function parseLetter(cluster, word) {
  const [character, ...marks] = cluster;
  if (!isLetter(character) || !marks.every(isMark)) {
    throw new Error(
      `Unsupported character "${cluster}" in "${word}": use only Arabic letters and vowel marks.`,
    );
  }
  const vowelMarks = marks.filter(mark => mark in VOWEL_MARKS);
  if (vowelMarks.length > 1) {
    throw new Error(`Conflicting vowel marks on "${character}" in "${word}".`);
  }
  const hasLongVowel = character === ALIF_MADDA || marks.includes(DAGGER_ALIF);
  return {
    character,
    vowel: hasLongVowel ? 'a' : null,
    hasLongVowel,
    hasShadda: marks.includes(SHADDA),
    hasSukun: marks.includes(SUKUN),
    hasTanwin: false,
    ...VOWEL_MARKS[vowelMarks[0]],
  };
}

/** Splits `word` into letters, each with its marks, accepted in any order. */
function parseLetters(word) {
  return (
    word
      .normalize('NFC')
      // Fathatan is often typed on the silent alif instead of the consonant.
      .replace(/([اى])(\u064B)/u, '$2$1')
      .match(/.\p{Mark}*/gu)
      .map(cluster => parseLetter(cluster, word))
  );
}

module.exports = { ALIF, isAlif, parseLetters };
