import { findCliticCompletions, findDefiniteCompletions } from './clitics';

const SLOT_COUNT = 3;
const OWN_WORDS_WEIGHT = 1;
const BACKOFF_WEIGHT = 1.5;
const OVERLOOK_PROBABILITY = 0.05;

/**
 * Witten-Bell interpolation. `followerVocabularies` is ordered longest context
 * first; one that has many uses of few words leaves little to the next.
 */
function weighSources(followerVocabularies, vocabulary) {
  let remainingWeight = 1;
  const sources = [];
  for (const followers of followerVocabularies) {
    const { totalWeight, wordCount } = followers;
    if (wordCount > 0) {
      const share = totalWeight / (totalWeight + BACKOFF_WEIGHT * wordCount);
      sources.push({ vocabulary: followers, weight: remainingWeight * share });
      remainingWeight *= 1 - share;
    }
  }
  return [...sources, { vocabulary, weight: remainingWeight }];
}

export function createRanker({ lexicon, ownWords, contextKeys }) {
  const previousKey = contextKeys[contextKeys.length - 1];
  const ownFollowers = ownWords.getFollowers(previousKey);
  const sources = [
    ...weighSources([ownFollowers], ownWords.vocabulary),
    ...weighSources(
      contextKeys.map((_, start) =>
        lexicon.getFollowers(contextKeys.slice(start)),
      ),
      lexicon.vocabulary,
    ),
  ];
  return function rankWords(prefixKey, skippedKeys) {
    const candidates = new Map();
    const own = new Set(
      (prefixKey ? ownWords.vocabulary : ownFollowers)
        .findCompletions(prefixKey)
        .map(c => c.key),
    );
    for (const { vocabulary, weight } of sources) {
      for (const { word, key, probability } of [
        ...vocabulary.findCompletions(prefixKey),
        ...findCliticCompletions(vocabulary, prefixKey),
        ...findDefiniteCompletions(vocabulary, prefixKey),
      ]) {
        const isSkipped = skippedKeys.has(key);
        const candidate = candidates.get(key) ?? {
          word,
          key,
          score: own.has(key) && !isSkipped ? OWN_WORDS_WEIGHT : 0,
        };
        candidate.score +=
          weight * probability * (isSkipped ? OVERLOOK_PROBABILITY : 1);
        candidates.set(key, candidate);
      }
    }
    return [...candidates.values()]
      .sort((a, b) => b.score - a.score)
      .slice(0, SLOT_COUNT);
  };
}
