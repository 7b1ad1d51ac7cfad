const {
  isArabicWord,
  SENTENCE_START,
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

/** Maps each context of one or two match keys to its followers' counts. */
function countFollowers(sentences) {
  const countsByContext = new Map();
  const tokens = tokenizeText(sentences.join('\n'));
  const keys = tokens.map(toMatchKey);
  tokens.forEach((word, index) => {
    if (!isArabicWord(word)) {
      return;
    }
    const previousKey = keys[index - 1];
    const contexts =
      previousKey === SENTENCE_START
        ? [previousKey]
        : [previousKey, `${keys[index - 2]} ${previousKey}`];
    for (const context of contexts) {
      const counts = countsByContext.get(context) ?? new Map();
      addCount(counts, word, 1);
      countsByContext.set(context, counts);
    }
  });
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
function compileLexicon({ sentences, vocabularyWords, generalWords }) {
  const countsByContext = countFollowers(sentences);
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
