const { PAUSE, isVowel } = require('./phoneSet');
const { syllabifyWord } = require('./syllabifyWord');

/** Returns the 1-based position of `index` from each end of `items`. */
function getPosition(index, items) {
  return { forward: index + 1, backward: items.length - index };
}

function describeWords(syllablesByWord) {
  return syllablesByWord.map((syllables, index) => ({
    syllableCount: syllables.length,
    positionInPhrase: getPosition(index, syllablesByWord),
  }));
}

function describeSyllables(syllablesByWord) {
  return syllablesByWord
    .flatMap((syllables, wordIndex) =>
      syllables.map((phones, index) => ({
        phones,
        vowel: phones.find(isVowel),
        wordIndex,
        positionInWord: getPosition(index, syllables),
      })),
    )
    .map((syllable, index, syllables) => ({
      ...syllable,
      positionInPhrase: getPosition(index, syllables),
    }));
}

/**
 * Returns one context per phone of `phonesByWord`, plus a pause at each end.
 * A context holds the fields of an HTS full-context label; a neighbour that
 * does not exist is undefined.
 */
function buildContexts(phonesByWord) {
  const syllablesByWord = phonesByWord.map(syllabifyWord);
  const words = describeWords(syllablesByWord);
  const syllables = describeSyllables(syllablesByWord);
  const phrase = { syllableCount: syllables.length, wordCount: words.length };

  const speechContexts = syllables.flatMap((syllable, syllableIndex) =>
    syllable.phones.map((phone, phoneIndex) => ({
      phone,
      positionInSyllable: getPosition(phoneIndex, syllable.phones),
      previousSyllable: syllables[syllableIndex - 1],
      syllable,
      nextSyllable: syllables[syllableIndex + 1],
      previousWord: words[syllable.wordIndex - 1],
      word: words[syllable.wordIndex],
      nextWord: words[syllable.wordIndex + 1],
      phrase,
    })),
  );
  const leadingPause = {
    phone: PAUSE,
    nextSyllable: syllables[0],
    nextWord: words[0],
    nextPhrase: phrase,
  };
  const trailingPause = {
    phone: PAUSE,
    previousSyllable: syllables.at(-1),
    previousWord: words.at(-1),
    previousPhrase: phrase,
  };

  const contexts = [leadingPause, ...speechContexts, trailingPause];
  return contexts.map((context, index) => ({
    ...context,
    secondPreviousPhone: contexts[index - 2]?.phone,
    previousPhone: contexts[index - 1]?.phone,
    nextPhone: contexts[index + 1]?.phone,
    secondNextPhone: contexts[index + 2]?.phone,
    utterance: phrase,
  }));
}

module.exports = { buildContexts };
