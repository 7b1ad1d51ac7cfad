import { tokenizeText, toMatchKey } from './arabicText';
import { getLexicon } from './lexicon';
import { indexOwnWords } from './ownWords';
import { createRanker } from './ranking';

export function createWordPredictor(ownTexts) {
  const ownWords = indexOwnWords(ownTexts);
  return {
    suggestWords(text) {
      const keys = tokenizeText(text).slice(-3).map(toMatchKey);
      const prefixKey = keys.pop();
      const rankWords = createRanker({
        lexicon: getLexicon(),
        ownWords,
        contextKeys: keys,
      });
      const skippedKeys = new Set();
      for (let length = 0; length < prefixKey.length; length += 1) {
        rankWords(prefixKey.slice(0, length), skippedKeys).forEach(({ key }) =>
          skippedKeys.add(key),
        );
      }
      return rankWords(prefixKey, skippedKeys).map(({ word }) => word);
    },
  };
}

/** Replaces the unfinished last word of `text` with `word` and a space. */
export function applySuggestion(text, word) {
  return `${text.slice(0, text.lastIndexOf(' ') + 1)}${word} `;
}
