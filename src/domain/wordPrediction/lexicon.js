import { toMatchKey } from './arabicText';
import { findKeyIndex } from './sortedKeys';
import { createVocabulary } from './vocabulary';

export const WORD_INDEX_RADIX = 36;

let lexicon = null;

/** `entry` is "wordIndex:weight", or "wordIndex" for a weight of 1. */
function parseFollower(entry) {
  const [indexText, weightText = '1'] = entry.split(':');
  return {
    wordIndex: parseInt(indexText, WORD_INDEX_RADIX),
    weight: Number(weightText),
  };
}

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
      const followers = entries.map(parseFollower);
      return createVocabulary({
        words: followers.map(({ wordIndex }) => words[wordIndex]),
        keys: followers.map(({ wordIndex }) => keys[wordIndex]),
        weights: followers.map(({ weight }) => weight),
      });
    },
  };
}

/** Loads the data on first use, so that start-up does not pay for it. */
export function getLexicon() {
  lexicon ??= parseLexicon(require('../../data/lexicon/lexicon.json'));
  return lexicon;
}
