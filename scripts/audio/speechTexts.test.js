const { MESSAGES } = require('./clipCatalog');
const speechTexts = require('./speechTexts.json');
const { transcribeText } = require('./transcribeText');

const NUMBER_WORDS = {
  1: 'واحد',
  // The hamza is pronounced: elided, "two" starts like "eight".
  2: 'إثنان',
  3: 'ثلاثة',
  4: 'أربعة',
  5: 'خمسة',
  6: 'ستة',
  7: 'سبعة',
  8: 'ثمانية',
  9: 'تسعة',
  10: 'عشرة',
};
const INTERROGATIVE_PATTERN = /^(هل|كم|ما|ماذا|لماذا|متى|أين|كيف|من) /;

function removeMarksAndPunctuation(text) {
  return text.replace(/[\p{Mark}\p{Punctuation}]/gu, '');
}

function expandDigits(text) {
  return text.replace(/\d+/g, digits => NUMBER_WORDS[digits]);
}

test('has exactly one speech text per message', () => {
  const messageIds = MESSAGES.map(({ id }) => id);

  expect(Object.keys(speechTexts).sort()).toEqual(messageIds.sort());
});

test.each(MESSAGES)('$id speaks the words that it shows', ({ id, textAr }) => {
  expect(removeMarksAndPunctuation(speechTexts[id])).toBe(
    removeMarksAndPunctuation(expandDigits(textAr)),
  );
});

test('every speech text is fully vowelled', () => {
  expect(() => Object.values(speechTexts).map(transcribeText)).not.toThrow();
});

// The voice has no question intonation.
test('no question depends on intonation alone', () => {
  const ambiguousQuestions = MESSAGES.filter(
    ({ textAr }) => textAr.endsWith('؟') && !INTERROGATIVE_PATTERN.test(textAr),
  );

  expect(ambiguousQuestions).toEqual([]);
});
