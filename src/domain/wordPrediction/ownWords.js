import { isArabicWord, tokenizeText, toMatchKey } from './arabicText';
import { createVocabulary } from './vocabulary';

/** Indexes the Arabic words of `ownTexts`, which is ordered oldest first. */
export function indexOwnWords(ownTexts) {
  // The final line break gives every word a following token.
  const tokens = tokenizeText(`${ownTexts.join('\n')}\n`);
  const tokenKeys = toMatchKey(tokens.join(' ')).split(' ');

  // The newest use counts twice as much as the oldest, and sets the spelling.
  function countTokens(tokenIndexes) {
    const entriesByKey = new Map();
    tokenIndexes.forEach(index => {
      let entry = entriesByKey.get(tokenKeys[index]);
      if (!entry) {
        entry = { word: '', weight: 0 };
        entriesByKey.set(tokenKeys[index], entry);
      }
      entry.word = tokens[index];
      entry.weight += 1 + index / tokens.length;
    });
    const keys = [...entriesByKey.keys()].filter(isArabicWord).sort();
    return createVocabulary({
      keys,
      words: keys.map(key => entriesByKey.get(key).word),
      weights: keys.map(key => entriesByKey.get(key).weight),
    });
  }

  return {
    vocabulary: countTokens(tokens.map((_, index) => index)),

    /** Returns the vocabulary that follows the word of `previousKey`. */
    getFollowers(previousKey) {
      const followerIndexes = [];
      let index = tokenKeys.indexOf(previousKey);
      while (index !== -1) {
        followerIndexes.push(index + 1);
        index = tokenKeys.indexOf(previousKey, index + 1);
      }
      return countTokens(followerIndexes);
    },
  };
}
