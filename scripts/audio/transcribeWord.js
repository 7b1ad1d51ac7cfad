const { ALIF, isAlif, parseLetters } = require('./parseLetters');
const {
  CONSONANT_SYMBOLS,
  createConsonant,
  createVowel,
  isVowel,
} = require('./phoneSet');

const LAM = 'ل';
const WAW = 'و';
const TA_MARBUTA = 'ة';
const LENGTHENED_VOWELS = { ا: 'a', ى: 'a', ي: 'i', و: 'u' };
const PROCLITIC_VOWELS = { و: 'a', ف: 'a', ك: 'a', ب: 'i', ل: 'i' };

function isProclitic(letter) {
  return PROCLITIC_VOWELS[letter.character] === letter.vowel;
}

function isHamzatWasl(letters, index) {
  if (letters[index].character !== ALIF) {
    return false;
  }
  if (index === 0) {
    return true;
  }
  const next = letters[index + 1];
  const precedesCluster =
    index + 2 < letters.length &&
    (!next.vowel || (next.character === LAM && next.hasShadda));
  return precedesCluster && letters.slice(0, index).every(isProclitic);
}

function isSilentFinalAlif(letters, index) {
  const previous = letters[index - 1];
  const followsPluralWaw = previous?.character === WAW && !previous.vowel;
  return (
    isAlif(letters[index].character) &&
    index === letters.length - 1 &&
    (previous?.hasTanwin || followsPluralWaw)
  );
}

function isAssimilatedLam(letters, index) {
  const { character, vowel } = letters[index];
  if (character !== LAM || vowel || index === 0) {
    return false;
  }
  // After the preposition li, the article is written without its alif.
  const isArticle =
    isHamzatWasl(letters, index - 1) || letters[index - 1].character === LAM;
  return isArticle && letters[index + 1]?.hasShadda;
}

function isSilent(letters, index) {
  return (
    isHamzatWasl(letters, index) ||
    isSilentFinalAlif(letters, index) ||
    isAssimilatedLam(letters, index)
  );
}

function isVowelLengthener(letter, previousPhone) {
  const isConsonantal =
    !isAlif(letter.character) && (letter.vowel || letter.hasShadda);
  return (
    !isConsonantal &&
    isVowel(previousPhone) &&
    LENGTHENED_VOWELS[letter.character] === previousPhone.symbol
  );
}

function assertVowelled(letter, word, { isPausal }) {
  if (isAlif(letter.character)) {
    throw new Error(
      `Incomplete vowelling in "${word}": "${letter.character}" must follow a fatha.`,
    );
  }
  if (!letter.vowel && !letter.hasSukun && !isPausal) {
    throw new Error(
      `Incomplete vowelling in "${word}": "${letter.character}" has no vowel or sukun.`,
    );
  }
}

function transcribeLetter(letter) {
  if (letter.character === TA_MARBUTA && !letter.vowel) {
    return [];
  }
  const symbol = CONSONANT_SYMBOLS[letter.character];
  const phones = [createConsonant(symbol, { isGeminate: letter.hasShadda })];
  if (letter.vowel) {
    phones.push(createVowel(letter.vowel, { isLong: letter.hasLongVowel }));
  }
  if (letter.hasTanwin) {
    phones.push(createConsonant('n'));
  }
  return phones;
}

function transcribeInitialWasl([alif, next], word) {
  const isArticle = next?.character === LAM && (alif.vowel ?? 'a') === 'a';
  if (!isArticle && !alif.vowel) {
    throw new Error(
      `Incomplete vowelling in "${word}": the initial alif has no vowel.`,
    );
  }
  const vowel = createVowel(alif.vowel ?? 'a');
  return [createConsonant('ah'), { ...vowel, isArticle }];
}

/**
 * Returns the phones of a fully vowelled `word`. Hamzat al-wasl is pronounced
 * only if `isFirst`; the final letter may be unmarked only if `isLast`.
 */
function transcribeWord(word, { isFirst, isLast }) {
  const letters = parseLetters(word);
  const startsWithWasl = isHamzatWasl(letters, 0);
  const phones =
    isFirst && startsWithWasl ? transcribeInitialWasl(letters, word) : [];

  for (const [index, letter] of letters.entries()) {
    if (isSilent(letters, index)) {
      continue;
    }
    if (isVowelLengthener(letter, phones.at(-1))) {
      phones.at(-1).isLong = true;
      continue;
    }
    const isPausal = isLast && index === letters.length - 1;
    assertVowelled(letter, word, { isPausal });
    phones.push(...transcribeLetter(letter));
  }
  const endsWithTanwin = letters.some(letter => letter.hasTanwin);
  return { text: word, phones, startsWithWasl, endsWithTanwin };
}

module.exports = { transcribeWord };
