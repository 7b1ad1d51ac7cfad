import { createVocabulary } from './vocabulary';

function findWords(weightsByWord, prefixKey) {
  const words = Object.keys(weightsByWord);
  return createVocabulary({
    words,
    keys: words,
    weights: Object.values(weightsByWord),
  })
    .findCompletions(prefixKey)
    .map(({ word }) => word);
}

test('completions are the words with the prefix, most probable first', () => {
  expect(findWords({ باب: 9, ماء: 1, مال: 5, ملح: 9 }, 'ما')).toEqual([
    'مال',
    'ماء',
  ]);
});

test('the most probable word is found at the end of a long range', () => {
  const entries = [...'بتثجحخدذرزسشصضطظعغ'].map((letter, index) => [
    `م${letter}`,
    index + 1,
  ]);

  expect(findWords(Object.fromEntries(entries), 'م')[0]).toBe('مغ');
});
