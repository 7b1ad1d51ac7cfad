import {
  findCliticCompletions,
  findDefiniteCompletions,
  findUnclassifiedCompletions,
} from './clitics';

export const SUGGESTION_COUNT = 3;
// Larger than any probability, so that own words precede the lexicon's.
const OWN_WORD_BONUS = 2;
// The weight that each distinct follower passes on to the shorter context.
const BACKOFF_WEIGHT = 1.5;
// The chance that the speaker overlooked a suggestion rather than rejected it.
const OVERLOOK_PROBABILITY = 0.05;
// A skipped word stays ahead of words below this probability in the lexicon.
const RARE_WORD_PROBABILITY = 0.0001;

/**
 * Witten-Bell interpolation. `followerVocabularies` is ordered longest context
 * first; one that has many uses of few words leaves little to the next.
 */
function weighSources(followerVocabularies, baseVocabulary) {
  const sources = [];
  let remainingWeight = 1;
  for (const vocabulary of followerVocabularies) {
    const { findCompletions, totalWeight, wordCount } = vocabulary;
    if (wordCount > 0) {
      const share = totalWeight / (totalWeight + BACKOFF_WEIGHT * wordCount);
      sources.push({ findCompletions, weight: remainingWeight * share });
      remainingWeight *= 1 - share;
    }
  }
  return [
    ...sources,
    {
      findCompletions: baseVocabulary.findCompletions,
      weight: remainingWeight,
    },
    {
      findCompletions: prefixKey =>
        findCliticCompletions(baseVocabulary, prefixKey),
      weight: remainingWeight,
    },
  ];
}

/** Sums each word's probability over `sources`; the first sets the spelling. */
function mergeCompletions(sources, prefixKey) {
  const candidatesByKey = new Map();
  for (const { findCompletions, weight } of sources) {
    for (const { word, key, probability } of findCompletions(prefixKey)) {
      const candidate = candidatesByKey.get(key) ?? {
        word,
        key,
        probability: 0,
      };
      candidate.probability += weight * probability;
      candidatesByKey.set(key, candidate);
    }
  }
  return [...candidatesByKey.values()];
}

/** Looser matches, for the slots that the ranked words leave free. */
function findFallbackCompletions(vocabularies, prefixKey) {
  return [
    ...findUnclassifiedCompletions(vocabularies, prefixKey),
    ...findDefiniteCompletions(vocabularies.ownVocabulary, prefixKey),
    ...findDefiniteCompletions(vocabularies.lexiconVocabulary, prefixKey),
  ];
}

function removeDuplicateKeys(candidates) {
  return candidates.filter(
    ({ key }, index) =>
      candidates.findIndex(other => other.key === key) === index,
  );
}

/** Ranks the words that can follow `contexts`, as listContexts returns them. */
export function createRanker({ lexicon, ownWords, contexts }) {
  const ownVocabulary = ownWords.vocabulary;
  const lexiconVocabulary = lexicon.vocabulary;
  const ownFollowers = ownWords.getFollowers(contexts[contexts.length - 1]);
  const lexiconSources = weighSources(
    contexts.map(lexicon.getFollowers),
    lexiconVocabulary,
  );

  const baseWeight = lexiconSources[lexiconSources.length - 1].weight;
  const rareWordScore = baseWeight * RARE_WORD_PROBABILITY;

  return function rankWords(prefixKey, skippedKeys) {
    // Before the first letter every own word matches, so only those that have
    // followed the previous word count.
    const ownMatches = prefixKey === '' ? ownFollowers : ownVocabulary;
    const sources = [
      ...weighSources([ownFollowers], ownMatches),
      ...lexiconSources,
    ];

    function scoreCandidate({ key, probability }) {
      if (skippedKeys.has(key)) {
        return Math.min(
          probability,
          rareWordScore + probability * OVERLOOK_PROBABILITY,
        );
      }
      return probability + (ownMatches.hasKey(key) ? OWN_WORD_BONUS : 0);
    }

    const candidates = mergeCompletions(sources, prefixKey)
      .map(candidate => ({ candidate, score: scoreCandidate(candidate) }))
      .sort((first, second) => second.score - first.score)
      .slice(0, SUGGESTION_COUNT)
      .map(({ candidate }) => candidate);
    if (candidates.length === SUGGESTION_COUNT) {
      return candidates;
    }
    const fallbacks = findFallbackCompletions(
      { ownVocabulary, lexiconVocabulary },
      prefixKey,
    );
    return removeDuplicateKeys([...candidates, ...fallbacks]).slice(
      0,
      SUGGESTION_COUNT,
    );
  };
}
