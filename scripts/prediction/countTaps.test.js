const { countTaps } = require('./countTaps');

function createSuggester(wordsByText) {
  return text => wordsByText[text] ?? [];
}

test('without suggestions each letter, space and Speak is one tap', () => {
  expect(countTaps('أريد ماء', createSuggester({}))).toEqual({
    baselineTapCount: 9,
    assistedTapCount: 9,
  });
});

test('a suggestion is one tap and adds its space', () => {
  const suggestWords = createSuggester({ '': ['أريد'] });

  expect(countTaps('أريد ماء', suggestWords).assistedTapCount).toBe(5);
});

test('the letters typed before a suggestion are counted', () => {
  const suggestWords = createSuggester({ بط: ['بطانية'] });

  expect(countTaps('بطانية', suggestWords).assistedTapCount).toBe(4);
});

test('a suggestion is compared by its match key', () => {
  const suggestWords = createSuggester({ '': ['إبرة'] });

  expect(countTaps('ابره', suggestWords).assistedTapCount).toBe(2);
});

test('punctuation and diacritics cost no taps', () => {
  const suggestWords = createSuggester({ 'نعم ': ['شكرا'] });

  expect(countTaps(' «نعم». شكرًا! ', suggestWords)).toEqual(
    countTaps('نعم شكرا', suggestWords),
  );
});
