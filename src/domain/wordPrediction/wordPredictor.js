import {
  listContexts,
  removeUnfinishedWord,
  tokenizeText,
  toMatchKey,
} from './arabicText';
import { getLexicon } from './lexicon';
import { indexOwnWords } from './ownWords';
import { createRanker } from './ranking';

/**
 * Suggests for one word of the strip. The skipped words are the suggestions for
 * its shorter prefixes; the cache keeps each new letter to a single ranking.
 */
function createWordSuggester(ownWords, contexts) {
  const rankWords = createRanker({ lexicon: getLexicon(), ownWords, contexts });
  const suggestionsByPrefix = new Map();

  return function suggestForPrefix(prefixKey) {
    const skippedKeys = new Set();
    for (let length = 0; length <= prefixKey.length; length += 1) {
      const prefix = prefixKey.slice(0, length);
      if (!suggestionsByPrefix.has(prefix)) {
        suggestionsByPrefix.set(prefix, rankWords(prefix, skippedKeys));
      }
      suggestionsByPrefix
        .get(prefix)
        .forEach(({ key }) => skippedKeys.add(key));
    }
    return suggestionsByPrefix.get(prefixKey).map(({ word }) => word);
  };
}

/** `ownTexts` holds the speaker's phrases and messages, oldest first. */
export function createWordPredictor(ownTexts) {
  const ownWords = indexOwnWords(ownTexts);
  let currentContext = null;
  let suggestForPrefix = null;

  return {
    /** Returns up to three words that complete `text` or follow it. */
    suggestWords(text) {
      const tokens = tokenizeText(text);
      const prefixKey = toMatchKey(tokens.pop());
      const contexts = listContexts(tokens);
      if (contexts[0] !== currentContext) {
        currentContext = contexts[0];
        suggestForPrefix = createWordSuggester(ownWords, contexts);
      }
      return suggestForPrefix(prefixKey);
    },
  };
}

/** Replaces the unfinished last word of `text` with `word` and a space. */
export function applySuggestion(text, word) {
  return `${removeUnfinishedWord(text)}${word} `;
}
