const shippedLexicon = require('../../src/data/lexicon/lexicon.json');
const {
  isArabicWord,
  toMatchKey,
} = require('../../src/domain/wordPrediction/arabicText');
const {
  createWordPredictor,
} = require('../../src/domain/wordPrediction/wordPredictor');
const { compileLexicon } = require('./compileLexicon');
const { readLexiconSources } = require('./lexiconSources');

const OFFENSIVE_WORDS = `
  أحمق حمقاء غبي غبية أبله معتوه مغفل مجنون مجنونة متخلف تافه سخيف فاشل
  حقير سافل وغد وضيع وقح وسخ قذر لعين لعينة لعنة ملعون بخيل بغيض بليد بشع
  جبان كاذب خائن كلب حمار خنزير بغل عاهرة ساقطة شاذ تبا اخرس جنس مؤخرة
  قتل اقتل قاتل جثة مسدس سلاح انتحار جحيم لحد
`
  .trim()
  .split(/\s+/);
// ل is omitted because ل + لعين is also the harmless للعين ("for the eye").
const CLITICS = ['', 'ال', 'و', 'ب', 'وال', 'بال', 'لل'];

const sources = readLexiconSources();
const careWords = [
  ...sources.sentences.flatMap(sentence => sentence.split(' ')),
  ...sources.pairs.flat(),
  ...sources.vocabularyWords,
];

test('lexicon.json is current (npm run build:lexicon)', () => {
  expect(shippedLexicon).toEqual(compileLexicon(sources));
});

test('the care and daily-life lexicon has at least 1,500 words', () => {
  expect(new Set(careWords.map(toMatchKey)).size).toBeGreaterThanOrEqual(1500);
});

test('the sources hold only Arabic words without diacritics', () => {
  const words = [...careWords, ...sources.generalWords];

  expect(words.filter(word => !isArabicWord(word))).toEqual([]);
});

test('typing an offensive word never offers it', () => {
  const predictor = createWordPredictor([]);
  const isOffered = key =>
    [...key].some((_, index) =>
      predictor
        .suggestWords(key.slice(0, index + 1))
        .map(toMatchKey)
        .includes(key),
    );
  const keys = OFFENSIVE_WORDS.flatMap(word =>
    CLITICS.map(clitic => toMatchKey(clitic + word)),
  );

  expect(keys.filter(isOffered)).toEqual([]);
});
