const { buildContexts } = require('./buildContexts');
const { correctDurations } = require('./corrections');
const { getPhoneName } = require('./phoneSet');
const { transcribeText } = require('./transcribeText');

function getCorrectedDuration(speechText, phoneName, predictedMs) {
  const contexts = buildContexts(transcribeText(speechText));
  const index = contexts.findIndex(
    ({ phone }) => getPhoneName(phone) === phoneName,
  );
  const durationsMs = contexts.map(() => predictedMs);
  return correctDurations(contexts, durationsMs)[index];
}

test.each([
  ['a hamza', 70, 'دَوَائِي', 'ah'],
  ['a short vowel', 60, 'دَوَائِي', 'a'],
  ['a long vowel', 140, 'دَوَائِي', 'aa'],
  ['a long last vowel', 200, 'دَوَائِي', 'ii'],
  ['the vowel of a standalone "no"', 340, 'لَا', 'aa'],
  ['the vowel of "no" in a sentence', 140, 'لَا أَعْرِفْ', 'aa'],
])('lengthens %s to %d ms', (_, expectedMs, speechText, phoneName) => {
  expect(getCorrectedDuration(speechText, phoneName, 25)).toBe(expectedMs);
});

test('keeps the predicted duration of other consonants', () => {
  expect(getCorrectedDuration('دَوَائِي', 'd', 25)).toBe(25);
});

test('keeps a predicted duration above the minimum', () => {
  expect(getCorrectedDuration('دَوَائِي', 'aa', 180)).toBe(180);
});
