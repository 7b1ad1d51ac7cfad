import { selectMostUsed } from './mostUsed';

const NOW = Date.parse('2027-01-09T10:00:00.000Z');
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const PHRASES = Array.from('abcdefg', phraseKey => ({ phraseKey }));

function createUsage(phraseKey, count, ageMs = 0) {
  return { phraseKey, count, lastUsedAt: new Date(NOW - ageMs).toISOString() };
}

function selectKeys(...usageCounts) {
  return selectMostUsed({ phrases: PHRASES, usageCounts, now: NOW })
    .map(phrase => phrase.phraseKey)
    .join('');
}

const TOP_FIVE = Array.from('abcde', phraseKey => createUsage(phraseKey, 100));

test('shows a phrase from its third use', () => {
  expect(selectKeys(createUsage('a', 2), createUsage('b', 3))).toBe('b');
});

test('applies the minimum to the count, not to the score', () => {
  expect(selectKeys(createUsage('a', 3, 2 * WEEK_MS))).toBe('a');
});

test('gives full weight to a phrase last used exactly 7 days ago', () => {
  expect(
    selectKeys(...TOP_FIVE, createUsage('f', 9, WEEK_MS), createUsage('g', 5)),
  ).toBe('abcdef');
});

test('halves the score of a phrase last used over 7 days ago', () => {
  expect(
    selectKeys(
      ...TOP_FIVE,
      createUsage('f', 9, WEEK_MS + 1),
      createUsage('g', 5),
    ),
  ).toBe('abcdeg');
});

test('keeps half of the score of a phrase last used over 7 days ago', () => {
  expect(
    selectKeys(
      ...TOP_FIVE,
      createUsage('f', 101, WEEK_MS + 1),
      createUsage('g', 50),
    ),
  ).toBe('abcdef');
});

test('gives a tie to the phrase used later', () => {
  expect(
    selectKeys(...TOP_FIVE, createUsage('f', 5, 1), createUsage('g', 5)),
  ).toBe('abcdeg');
});

test('shows phrases in catalogue order, whatever their scores', () => {
  expect(selectKeys(createUsage('c', 50), createUsage('a', 3))).toBe('ac');
});

test('gives no slot to the count of a phrase that no longer exists', () => {
  expect(
    selectKeys(...TOP_FIVE, createUsage('c:deleted', 50), createUsage('g', 3)),
  ).toBe('abcdeg');
});
