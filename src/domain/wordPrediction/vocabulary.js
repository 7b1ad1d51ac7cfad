import { toMatchKey } from './arabicText';
import { findKeyIndex, findPrefixRange } from './sortedKeys';

// Enough to fill three slots after several rounds of skipped suggestions.
const MAX_COMPLETION_COUNT = 12;

/** One pass, because sorting the words of a one-letter prefix is too slow. */
function selectTopIndexes(weights, { start, end }) {
  const topIndexes = [];
  let minWeight = 0;
  for (let index = start; index < end; index += 1) {
    if (weights[index] > minWeight) {
      let rank = topIndexes.length;
      while (rank > 0 && weights[topIndexes[rank - 1]] < weights[index]) {
        rank -= 1;
      }
      topIndexes.splice(rank, 0, index);
      if (topIndexes.length > MAX_COMPLETION_COUNT) {
        minWeight = weights[topIndexes.pop()];
      }
    }
  }
  return topIndexes;
}

/**
 * A probability distribution over words, searchable by prefix. The three
 * arrays are parallel and sorted by match key.
 */
export function createVocabulary({ words, keys, weights }) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);

  return {
    wordCount: words.length,
    totalWeight,

    hasKey(key) {
      return findKeyIndex(keys, key) !== -1;
    },

    /** True if `word` is the commonest spelling of its match key. */
    hasWord(word) {
      return words[findKeyIndex(keys, toMatchKey(word))] === word;
    },

    /** Returns the most probable words whose key starts with `prefixKey`. */
    findCompletions(prefixKey) {
      const range = findPrefixRange(keys, prefixKey);
      return selectTopIndexes(weights, range).map(index => ({
        word: words[index],
        key: keys[index],
        probability: weights[index] / totalWeight,
      }));
    },
  };
}
