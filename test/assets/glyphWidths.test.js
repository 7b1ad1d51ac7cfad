import { BUNDLED_MESSAGES } from '../../src/domain/phraseCatalog';
import { measureTextWidth } from '../../src/domain/textMetrics';
import { requireInNode } from '../support/requireInNode';

const { openSync } = requireInNode('fontkit');

const font = openSync('src/assets/fonts/IBMPlexSansArabic-Bold.ttf');
const ratios = BUNDLED_MESSAGES.map(
  ({ text }) =>
    measureTextWidth(text, font.unitsPerEm) / font.layout(text).advanceWidth,
);

test('no bundled message is wider in the font than its estimate', () => {
  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(1);
});

test('the median estimate is within 6% of the font', () => {
  const medianRatio = ratios.toSorted((a, b) => a - b)[
    Math.floor(ratios.length / 2)
  ];

  expect(medianRatio).toBeLessThan(1.06);
});
