import { computeFrameLayout } from './frameLayout';

const options = {
  windowSize: { width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
  fontStep: 3,
  oneHanded: false,
  handSide: 'left',
  hasToolbar: true,
};

test.each([
  [1, 1, 64],
  [2, 1.2, 64],
  [3, 1.4, 64],
  [4, 1.7, 88],
  [5, 2, 88],
])(
  'font step %i scales text by %d with tiles of at least %i dp',
  (fontStep, fontScale, minTileSize) => {
    expect(computeFrameLayout({ ...options, fontStep })).toMatchObject({
      fontScale,
      minTileSize,
    });
  },
);

test('one-handed content starts below the top third', () => {
  const frame = computeFrameLayout({ ...options, oneHanded: true });

  expect(frame.headerBottom + frame.readingHeight).toBe(282);
});

test('the left hand gets the column at the end side', () => {
  const frame = computeFrameLayout({ ...options, oneHanded: true });

  expect(frame.contentStart + frame.content.width).toBe(390 - 12);
});

test('the right hand gets the column at the start side', () => {
  expect(
    computeFrameLayout({ ...options, oneHanded: true, handSide: 'right' })
      .contentStart,
  ).toBe(12);
});

test('the physical left inset widens the end margin', () => {
  const frame = computeFrameLayout({
    ...options,
    insets: { ...options.insets, left: 40 },
  });

  expect(frame.margins).toEqual({ start: 12, end: 52 });
});
