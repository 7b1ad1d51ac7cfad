import { BUNDLED_PHRASES } from '../phraseCatalog';
import { computeFrameLayout } from './frameLayout';
import { computeSinglePageHomeLayout } from './homeLayout';

const phraseLabels = BUNDLED_PHRASES.map(phrase => phrase.text);

function computeLayout(device, mostUsedLabels) {
  const { fontStep, top = 24, bottom = 24, ...windowSize } = device;
  const insets = { top, right: 0, bottom, left: 0 };
  const frame = computeFrameLayout({
    windowSize,
    insets,
    fontStep,
    oneHanded: false,
    hasToolbar: true,
  });
  return computeSinglePageHomeLayout({
    frame,
    menuLabels: ['احتياجاتي'],
    phraseLabels,
    mostUsedLabels,
  });
}

test.each([
  { width: 360, height: 740, fontStep: 3 },
  { width: 360, height: 800, fontStep: 3 },
  { width: 390, height: 844, fontStep: 4 },
])(
  'Most Used changes no tile size at $width x $height, font step $fontStep',
  device => {
    const initialLayout = computeLayout(device, []);

    expect(initialLayout).not.toBeNull();
    expect(computeLayout(device, ['أريد تغيير وضعيتي'])).toEqual(initialLayout);
  },
);

test('every bundled phrase fits in Most Used at 360 x 800 by default', () => {
  expect(
    computeLayout({ width: 360, height: 800, fontStep: 3 }, phraseLabels),
  ).not.toBeNull();
});

test.each([
  { width: 360, height: 740, fontStep: 3 },
  { width: 375, height: 667, top: 20, bottom: 0, fontStep: 3 },
  { width: 390, height: 844, top: 47, bottom: 34, fontStep: 4 },
])(
  'no bundled phrase makes Home page at $width x $height, font step $fontStep',
  device => {
    expect(computeLayout(device, phraseLabels)).not.toBeNull();
  },
);

test('Home pages rather than shrink a Most Used label by over a fifth', () => {
  const device = { width: 360, height: 640, fontStep: 2 };

  expect(computeLayout(device, [])).not.toBeNull();
  expect(computeLayout(device, phraseLabels)).toBeNull();
});

test('Home pages at the largest font step on a phone', () => {
  expect(
    computeLayout({ width: 390, height: 844, fontStep: 5 }, []),
  ).toBeNull();
});
