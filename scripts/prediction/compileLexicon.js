const {
  isArabicWord,
  listContexts,
  tokenizeText,
  toMatchKey,
} = require('../../src/domain/wordPrediction/arabicText');
const { WORD_INDEX_RADIX } = require('../../src/domain/wordPrediction/lexicon');

// A word gains this weight for each distinct word that precedes it, so that
// one repeated phrase does not make its words likely everywhere.
const PREDECESSOR_WEIGHT = 10;
const VOCABULARY_WEIGHT = 6;
// A general word's weight is GENERAL_SCALE / (rank + GENERAL_RANK_OFFSET).
const GENERAL_SCALE = 8000;
const GENERAL_RANK_OFFSET = 30;

function addCount(counts, key, amount) {
  counts.set(key, (counts.get(key) ?? 0) + amount);
}

/** Lists each word with the one and the two tokens that precede it. */
function listSentencePairs(sentence) {
  const tokens = tokenizeText(sentence);
  return tokens.flatMap((token, index) =>
    isArabicWord(token)
      ? listContexts(tokens.slice(0, index)).map(context => [context, token])
      : [],
  );
}

function countFollowers(pairs) {
  const countsByContext = new Map();
  for (const [precedingText, word] of pairs) {
    const context = toMatchKey(precedingText);
    const counts = countsByContext.get(context) ?? new Map();
    addCount(counts, word, 1);
    countsByContext.set(context, counts);
  }
  return countsByContext;
}

function weighWords({ countsByContext, vocabularyWords, generalWords }) {
  const weights = new Map();
  for (const [context, counts] of countsByContext) {
    if (!context.includes(' ')) {
      counts.forEach((_, word) => addCount(weights, word, PREDECESSOR_WEIGHT));
    }
  }
  new Set(vocabularyWords).forEach(word =>
    addCount(weights, word, VOCABULARY_WEIGHT),
  );
  generalWords.forEach((word, rank) =>
    addCount(
      weights,
      word,
      Math.ceil(GENERAL_SCALE / (rank + GENERAL_RANK_OFFSET)),
    ),
  );
  return weights;
}

/** Sorts by match key; of two spellings of a key, the commoner is first. */
function sortWords(weights) {
  return [...weights]
    .map(([word, weight]) => ({ word, weight, key: toMatchKey(word) }))
    .sort((first, second) => {
      if (first.key === second.key) {
        return second.weight - first.weight;
      }
      return first.key < second.key ? -1 : 1;
    })
    .map(({ word }) => word);
}

/** A two-word context that occurs once adds size and almost no accuracy. */
function isUsefulContext(context, counts) {
  const useCount = [...counts.values()].reduce((sum, count) => sum + count);
  return !context.includes(' ') || useCount > 1;
}

function encodeFollowers(counts, indexesByWord) {
  return [...counts]
    .map(([word, count]) => ({ index: indexesByWord.get(word), count }))
    .sort((first, second) => first.index - second.index)
    .map(
      ({ index, count }) =>
        index.toString(WORD_INDEX_RADIX) + (count > 1 ? `:${count}` : ''),
    )
    .join(' ');
}

/**
 * Returns the content of lexicon.json: four delimited strings, which are
 * smaller in Hermes bytecode than arrays and need no sorting at load time.
 * - words, weights: parallel, sorted by match key.
 * - contexts, followers: parallel, sorted by context. A follower is
 *   "wordIndex:count", and a count of 1 is omitted.
 */
function compileLexicon({ sentences, pairs, vocabularyWords, generalWords }) {
  const countsByContext = countFollowers([
    ...sentences.flatMap(listSentencePairs),
    ...pairs,
  ]);
  const weights = weighWords({
    countsByContext,
    vocabularyWords,
    generalWords,
  });
  const words = sortWords(weights);
  const indexesByWord = new Map(words.map((word, index) => [word, index]));
  const contexts = [...countsByContext.keys()]
    .filter(context => isUsefulContext(context, countsByContext.get(context)))
    .sort();

  return {
    words: words.join(' '),
    weights: words.map(word => weights.get(word)).join(' '),
    contexts: contexts.join(','),
    followers: contexts
      .map(context =>
        encodeFollowers(countsByContext.get(context), indexesByWord),
      )
      .join(','),
  };
}

module.exports = { compileLexicon };
