import { hex as getContrastRatio } from 'wcag-contrast';
import { darkPalette, getPainColors, lightPalette } from './palettes';

const PHRASE_TEXT_RATIO = 7;
const TEXT_RATIO = 4.5;
const OUTLINE_RATIO = 3;

const SURFACES = ['background', 'surface', 'surfaceVariant'];
const CONTAINERS = ['primaryContainer', 'warningContainer', 'errorContainer'];

describe.each([
  ['dark', darkPalette],
  ['light', lightPalette],
])('the %s theme', (_, palette) => {
  test.each([
    ['onSurface', [...SURFACES, ...CONTAINERS], PHRASE_TEXT_RATIO],
    ['onAnswer', ['yes', 'no'], PHRASE_TEXT_RATIO],
    ['onHelp', ['help'], PHRASE_TEXT_RATIO],
    ['onSurfaceVariant', [...SURFACES, ...CONTAINERS], TEXT_RATIO],
    ['primary', [...SURFACES, 'primaryContainer'], TEXT_RATIO],
    ['onPrimary', ['primary', 'warning'], TEXT_RATIO],
    ['warning', [...SURFACES, 'warningContainer'], TEXT_RATIO],
    ['error', [...SURFACES, 'errorContainer'], TEXT_RATIO],
    ['tileOutline', ['background', 'surface'], OUTLINE_RATIO],
  ])('has %s on %j at %d:1 or more', (foreground, backgrounds, minRatio) => {
    const ratios = backgrounds.map(background =>
      getContrastRatio(palette[foreground], palette[background]),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(minRatio);
  });
});

test.each([1, 2, 3, 4, 5, 6, 7, 8, 9, 10])(
  'the text of pain level %i contrasts with its whole gradient',
  level => {
    const { fill, gradientEnd, text } = getPainColors(level);

    expect(getContrastRatio(text, fill)).toBeGreaterThanOrEqual(TEXT_RATIO);
    expect(getContrastRatio(text, gradientEnd)).toBeGreaterThanOrEqual(
      TEXT_RATIO,
    );
  },
);
