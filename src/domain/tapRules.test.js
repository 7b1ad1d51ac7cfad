import { isIntendedTap } from './tapRules';

function createTap(targetId, x, startTime, endTime = startTime) {
  const bounds = { x: x - 10, y: 0, width: 20, height: 20 };
  return {
    targetId,
    startTime,
    endTime,
    point: { x, y: 10 },
    releasePoint: { x, y: 10 },
    bounds,
    changesLayout: false,
  };
}

test.each([
  [30, 399, false],
  [31, 399, true],
  [30, 400, true],
])(
  'a tap on a neighbour %i dp away after %i ms is intended: %s',
  (distance, delayMs, expected) => {
    expect(
      isIntendedTap(createTap('no', distance, delayMs), [
        createTap('yes', 0, 0),
      ]),
    ).toBe(expected);
  },
);

test('a tap anywhere on a tile that just changed the screen is ignored', () => {
  const bounds = { x: 0, y: 0, width: 200, height: 100 };
  const earlierTap = {
    ...createTap('category', 0, 0),
    bounds,
    changesLayout: true,
  };

  expect(isIntendedTap(createTap('phrase', 190, 200), [earlierTap])).toBe(
    false,
  );
});

test('the slow second press of a double tap is ignored', () => {
  expect(
    isIntendedTap(createTap('yes', 0, 200, 900), [createTap('yes', 0, 0)]),
  ).toBe(false);
});

test.each([
  [199, false],
  [200, true],
])(
  'a slow press that resumes %i ms after a release is intended: %s',
  (gapMs, expected) => {
    const startTime = 1000 + gapMs;

    expect(
      isIntendedTap(createTap('yes', 0, startTime, startTime + 500), [
        createTap('yes', 0, 0, 1000),
      ]),
    ).toBe(expected);
  },
);

test.each([
  [1999, false],
  [2000, true],
])(
  'a contact that lands %i ms into another and outlasts it is intended: %s',
  (delayMs, expected) => {
    expect(
      isIntendedTap(createTap('yes', 200, delayMs, delayMs + 600), [
        createTap('no', 0, 0, delayMs + 300),
      ]),
    ).toBe(expected);
  },
);

test.each([
  [10000, true],
  [10001, false],
])('a contact of %i ms is intended: %s', (durationMs, expected) => {
  expect(isIntendedTap(createTap('yes', 0, 0, durationMs), [])).toBe(expected);
});
