const {
  SENTENCE_START,
  tokenizeText,
  toMatchKey,
} = require('../../src/domain/wordPrediction/arabicText');
const {
  applySuggestion,
} = require('../../src/domain/wordPrediction/wordPredictor');

const SPEAK_TAP_COUNT = 1;

/** Types `word` after `stripText` until it is suggested or complete. */
function enterWord({ stripText, word, isLastWord }, suggestWords) {
  for (let letterCount = 0; letterCount < word.length; letterCount += 1) {
    const text = stripText + word.slice(0, letterCount);
    const suggestion = suggestWords(text).find(
      candidate => toMatchKey(candidate) === toMatchKey(word),
    );
    if (suggestion) {
      return {
        stripText: applySuggestion(text, suggestion),
        tapCount: letterCount + 1,
      };
    }
  }
  return {
    stripText: `${stripText}${word} `,
    tapCount: word.length + (isLastWord ? 0 : 1),
  };
}

/**
 * Counts the taps that speak `sentence` without and with suggestions: one per
 * letter, space, suggestion and Speak. Punctuation and diacritics are free.
 */
function countTaps(sentence, suggestWords) {
  const words = tokenizeText(sentence).filter(
    token => token !== '' && token !== SENTENCE_START,
  );
  let stripText = '';
  let assistedTapCount = SPEAK_TAP_COUNT;
  words.forEach((word, index) => {
    const isLastWord = index === words.length - 1;
    const result = enterWord({ stripText, word, isLastWord }, suggestWords);
    stripText = result.stripText;
    assistedTapCount += result.tapCount;
  });
  return {
    baselineTapCount: words.join(' ').length + SPEAK_TAP_COUNT,
    assistedTapCount,
  };
}

module.exports = { countTaps };
