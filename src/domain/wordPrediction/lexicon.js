import { toMatchKey } from './arabicText';
import { findKeyIndex } from './sortedKeys';
import { createVocabulary } from './vocabulary';

export const WORD_INDEX_RADIX = 36;

let lexicon = null;

/** scripts/prediction/compileLexicon.js writes and describes the format. */
function parseLexicon(table) {
  const words = table.words.split(' ');
  const keys = toMatchKey(table.words).split(' ');
  const weights = table.weights.split(' ').map(Number);
  const contexts = table.contexts.split(',');
  const followerLists = table.followers.split(',');

  return {
    vocabulary: createVocabulary({ words, keys, weights }),

    /** Returns the vocabulary that follows `context` (see listContexts). */
    getFollowers(context) {
      const contextIndex = findKeyIndex(contexts, context);
      const entries = followerLists[contextIndex]?.split(' ') ?? [];
      const indexes = entries.map(entry => parseInt(entry, WORD_INDEX_RADIX));
      return createVocabulary({
        words: indexes.map(index => words[index]),
        keys: indexes.map(index => keys[index]),
        weights: entries.map(entry => Number(entry.split(':')[1] ?? 1)),
      });
    },
  };
}

/** Loads the data on first use, so that start-up does not pay for it. */
export function getLexicon() {
  lexicon ??= parseLexicon(require('../../data/lexicon/lexicon.json'));
  return lexicon;
}
