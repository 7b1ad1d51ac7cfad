import { isArabicWord, tokenizeText, toMatchKey } from './arabicText';
import { createVocabulary } from './vocabulary';

/** Indexes the Arabic words of `ownTexts`, which is ordered oldest first. */
export function indexOwnWords(ownTexts) {
  const tokens = tokenizeText(ownTexts.join('\n'));
  const tokenKeys = toMatchKey(tokens.join(' ')).split(' ');

  // The newest use counts twice as much as the oldest, and sets the spelling.
  function countTokens(tokenIndexes) {
    const entriesByKey = new Map();
    for (const index of tokenIndexes) {
      const weight = entriesByKey.get(tokenKeys[index])?.weight ?? 0;
      entriesByKey.set(tokenKeys[index], {
        word: tokens[index],
        weight: weight + 1 + index / tokens.length,
      });
    }
    const keys = [...entriesByKey.keys()].filter(isArabicWord).sort();
    return createVocabulary({
      keys,
      words: keys.map(key => entriesByKey.get(key).word),
      weights: keys.map(key => entriesByKey.get(key).weight),
    });
  }

  return {
    vocabulary: countTokens(tokens.keys()),

    /** Returns the vocabulary that follows the word of `previousKey`. */
    getFollowers(previousKey) {
      const followerIndexes = [];
      for (let index = 1; index < tokens.length; index += 1) {
        if (tokenKeys[index - 1] === previousKey) {
          followerIndexes.push(index);
        }
      }
      return countTokens(followerIndexes);
    },
  };
}
