const ARTICLE = 'ال';
const CONJUNCTION = 'و';

// The probability of a composed form relative to that of its stem.
const CONJUNCTION_WEIGHT = 0.06;
const PREPOSITION_WEIGHT = 0.02;

const MIN_UNCLASSIFIED_STEM_LENGTH = 3;
const OPTIONAL_CLITICS = ['', 'ال', 'وال', 'بال', 'لل', 'و', 'ب', 'ل'];

// Adverbs, relative pronouns, the divine name, and stems that begin with ال.
const FALSE_ARTICLE_PATTERN =
  /^ال(آن|حين|ذي|ذين|تي|له|لهم|تهاب|تواء|تقط|تقطنا|تقاط|تقيت|تقينا)$/;

// Insults, and "grave", that a harmless clitic and stem spell together.
const OFFENSIVE_KEY_PATTERN = /^و?(وغد|وضيع|لعين|بخيل|بغيض|لحد)(ا|ه|ي|ات)?$/;

function hasArticle(word) {
  return word.startsWith(ARTICLE) && !FALSE_ARTICLE_PATTERN.test(word);
}

/** True if `word`, less any first-person suffix, is known with the article. */
function isBareNoun(word, vocabulary) {
  return [word, word.replace(/ي$/, ''), word.replace(/تي$/, 'ة')]
    .map(stem => ARTICLE + stem)
    .some(noun => hasArticle(noun) && vocabulary.hasWord(noun));
}

function attachClitic(completions, { clitic, elided = '', weight }) {
  return completions
    .map(({ word, key, probability }) => ({
      word: clitic + word.slice(elided.length),
      key: clitic + key.slice(elided.length),
      probability: probability * weight,
    }))
    .filter(({ key }) => !OFFENSIVE_KEY_PATTERN.test(key));
}

// `clitic` replaces the `elided` letters of a word that passes `acceptsStem`.
const PREPOSITION_RULES = [
  { clitic: 'ب', elided: '', acceptsStem: isBareNoun },
  { clitic: 'ل', elided: '', acceptsStem: isBareNoun },
  { clitic: 'بال', elided: ARTICLE, acceptsStem: hasArticle },
  { clitic: 'لل', elided: 'الل', acceptsStem: hasArticle },
  {
    clitic: 'لل',
    elided: ARTICLE,
    acceptsStem: word => hasArticle(word) && !word.startsWith('الل'),
  },
];

function findPrepositionCompletions(vocabulary, prefixKey) {
  const rules = PREPOSITION_RULES.filter(({ clitic }) =>
    prefixKey.startsWith(clitic),
  );
  return rules.flatMap(({ clitic, elided, acceptsStem }) => {
    const stems = vocabulary
      .findCompletions(elided + prefixKey.slice(clitic.length))
      .filter(({ word }) => acceptsStem(word, vocabulary));
    return attachClitic(stems, { clitic, elided, weight: PREPOSITION_WEIGHT });
  });
}

function findConjunctionCompletions(vocabulary, prefixKey) {
  const stemKey = prefixKey.slice(CONJUNCTION.length);
  const stems = [
    ...vocabulary.findCompletions(stemKey),
    ...findPrepositionCompletions(vocabulary, stemKey),
  ].filter(
    ({ word }) => !word.startsWith(CONJUNCTION) || isBareNoun(word, vocabulary),
  );
  return attachClitic(stems, {
    clitic: CONJUNCTION,
    weight: CONJUNCTION_WEIGHT,
  });
}

/** Composes و with any word of `vocabulary`, and ب or ل with its nouns. */
export function findCliticCompletions(vocabulary, prefixKey) {
  // A single letter is more often the start of a word than a clitic.
  if (prefixKey.length <= 1) {
    return [];
  }
  return prefixKey.startsWith(CONJUNCTION)
    ? findConjunctionCompletions(vocabulary, prefixKey)
    : findPrepositionCompletions(vocabulary, prefixKey);
}

/**
 * Completes the words of `ownVocabulary` that `lexiconVocabulary` lacks, which
 * are mostly names and nouns, with the typed clitic instead of the stored one.
 */
export function findUnclassifiedCompletions(
  { ownVocabulary, lexiconVocabulary },
  prefixKey,
) {
  const typedClitics = OPTIONAL_CLITICS.filter(
    clitic =>
      prefixKey.startsWith(clitic) &&
      prefixKey.length - clitic.length >= MIN_UNCLASSIFIED_STEM_LENGTH,
  );
  return typedClitics.flatMap(clitic =>
    OPTIONAL_CLITICS.flatMap(elided => {
      const stems = ownVocabulary
        .findCompletions(elided + prefixKey.slice(clitic.length))
        .filter(({ key }) => !lexiconVocabulary.hasKey(key));
      return attachClitic(stems, {
        clitic,
        elided,
        weight: PREPOSITION_WEIGHT,
      });
    }),
  );
}

/** Finds the definite nouns for a `prefixKey` typed without the article. */
export function findDefiniteCompletions(vocabulary, prefixKey) {
  return vocabulary
    .findCompletions(ARTICLE + prefixKey)
    .filter(({ word }) => hasArticle(word));
}
