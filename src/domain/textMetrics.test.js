import {
  countLines,
  fitFontSizeToLine,
  measureTextWidth,
  truncateStart,
  wrapText,
} from './textMetrics';

test('diacritics add no width', () => {
  expect(measureTextWidth('مَاءً', 20)).toBe(measureTextWidth('ماء', 20));
});

test('wraps at the last space that fits', () => {
  const maxWidth = measureTextWidth('أريد أن', 20);

  expect(wrapText('أريد أن أنام', 20, maxWidth)).toEqual(['أريد أن', 'أنام']);
});

test('counts several lines for a word wider than the line', () => {
  const word = 'س'.repeat(80);

  expect(countLines(word, 20, measureTextWidth(word, 20) / 2.5)).toBe(3);
});

test('keeps the font size of a label that fits', () => {
  expect(fitFontSizeToLine('نعم', 24, 80)).toBe(24);
});

test('reduces the font size of a label until it fits', () => {
  const fontSize = fitFontSizeToLine('ساعدوني', 24, 56);

  expect(measureTextWidth('ساعدوني', fontSize)).toBeLessThanOrEqual(56);
});

test('truncates the start of a long text and keeps its end', () => {
  const width = measureTextWidth('…بالحليب', 20);

  expect(
    truncateStart('أريد قهوة بالحليب', 20, { width, maxLineCount: 1 }),
  ).toBe('…بالحليب');
});
