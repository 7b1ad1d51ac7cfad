const { createVowel, isVowel } = require('./phoneSet');
const { transcribeWord } = require('./transcribeWord');

const EMPHATIC_SYMBOLS = ['S', 'D', 'T', 'Z', 'q'];

// An elided hamzat al-wasl closes the previous word's last syllable, so that
// word must end in a short vowel.
function linkToWasl({ text, phones, endsWithTanwin }) {
  // The helping vowel after tanwin has no letter to be written on.
  if (endsWithTanwin) {
    return [...phones, createVowel('i')];
  }
  const lastPhone = phones.at(-1);
  if (!isVowel(lastPhone)) {
    throw new Error(
      `Incomplete vowelling in "${text}": a helping vowel is required before hamzat al-wasl.`,
    );
  }
  return phones.with(-1, { ...lastPhone, isLong: false });
}

function getVowelVariant(phones, index) {
  const vowel = phones[index];
  const next = phones[index + 1];
  const precedesFinalSingle = index === phones.length - 2 && !next.isGeminate;
  if (precedesFinalSingle && !vowel.isLong && vowel.symbol !== 'a') {
    return 'lowered';
  }
  if (EMPHATIC_SYMBOLS.includes(next?.symbol) && !vowel.isArticle) {
    return 'preEmphatic';
  }
  return 'plain';
}

function applyVowelVariants(phones) {
  return phones.map((phone, index) =>
    isVowel(phone)
      ? { ...phone, variant: getVowelVariant(phones, index) }
      : phone,
  );
}

/** Returns one array of phones per word of a fully vowelled `speechText`. */
function transcribeText(speechText) {
  const tokens = speechText.match(/\S+/g);
  if (!tokens) {
    throw new Error('The speech text is empty.');
  }
  const words = tokens.map((token, index) =>
    transcribeWord(token, {
      isFirst: index === 0,
      isLast: index === tokens.length - 1,
    }),
  );
  return words
    .map((word, index) =>
      words[index + 1]?.startsWithWasl ? linkToWasl(word) : word.phones,
    )
    .map(applyVowelVariants);
}

module.exports = { transcribeText };
