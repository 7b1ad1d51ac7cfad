const ARTICLE = 'ال';

// Function words, the divine name, and stems whose ال is not the article.
const FALSE_ARTICLE_PATTERN =
  /^ال(آن|ذي|ذين|تي|له|لهم|لي|حين|تهاب.*|تزام.*|تواء|تق[ىط]|تقيت|تقينا)$/;

// A harmless clitic and a harmless stem that together spell an insult.
const OFFENSIVE_KEY_PATTERN =
  /^(وغد[اي]?|وضيع[اه]?|لعين[اه]?|لعينات|بخيل[اه]?|بغيض[اه]?)$/;

export function hasArticle(word) {
  return word.startsWith(ARTICLE) && !FALSE_ARTICLE_PATTERN.test(word);
}

/** A noun is a word that is also known with the article; "my" may follow it. */
function isBareNoun(word, vocabulary) {
  const stems = [word, word.replace(/ي$/, ''), word.replace(/تي$/, 'ة')];
  return stems
    .map(stem => ARTICLE + stem)
    .some(noun => vocabulary.hasWord(noun) && hasArticle(noun));
}

// `clitic` replaces `stemStart` in a known word that passes `acceptsStem`.
// `weight` is the result's probability relative to that word's.
const CLITIC_RULES = [
  {
    clitic: 'و',
    stemStart: '',
    weight: 0.06,
    acceptsStem: word => !word.startsWith('و'),
  },
  { clitic: 'بال', stemStart: ARTICLE, weight: 0.03, acceptsStem: hasArticle },
  {
    clitic: 'لل',
    stemStart: ARTICLE,
    weight: 0.03,
    acceptsStem: word => hasArticle(word) && !word.startsWith('الل'),
  },
  { clitic: 'لل', stemStart: 'الل', weight: 0.03, acceptsStem: hasArticle },
  { clitic: 'ب', stemStart: '', weight: 0.02, acceptsStem: isBareNoun },
  { clitic: 'ل', stemStart: '', weight: 0.02, acceptsStem: isBareNoun },
];

function applyCliticRule(rule, vocabulary, prefixKey) {
  return vocabulary
    .findCompletions(rule.stemStart + prefixKey.slice(rule.clitic.length))
    .filter(stem => rule.acceptsStem(stem.word, vocabulary))
    .map(stem => ({
      word: rule.clitic + stem.word.slice(rule.stemStart.length),
      key: rule.clitic + stem.key.slice(rule.stemStart.length),
      probability: stem.probability * rule.weight,
    }))
    .filter(({ key }) => !OFFENSIVE_KEY_PATTERN.test(key));
}

/** Completes a `prefixKey` that starts with و, ب or ل from the known stems. */
export function findCliticCompletions(vocabulary, prefixKey) {
  return CLITIC_RULES.filter(rule => prefixKey.startsWith(rule.clitic)).flatMap(
    rule => applyCliticRule(rule, vocabulary, prefixKey),
  );
}

const OMITTED_ARTICLE_WEIGHT = 0.01;

/** Finds the definite nouns for a `prefixKey` typed without the article. */
export function findDefiniteCompletions(vocabulary, prefixKey) {
  return vocabulary
    .findCompletions(ARTICLE + prefixKey)
    .filter(({ word }) => hasArticle(word))
    .map(({ word, key, probability }) => ({
      word,
      key,
      probability: probability * OMITTED_ARTICLE_WEIGHT,
    }));
}
