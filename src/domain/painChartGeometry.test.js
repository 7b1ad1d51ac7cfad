import fc from 'fast-check';
import { getLocalTime, HOUR_MS, NOW } from '../../test/fixtures/logEntries';
import {
  computePainChartGeometry,
  MARKER_RADIUS,
  RING_RADIUS,
} from './painChartGeometry';

const WIDTH = 339;
const HEIGHT = 143;

/** `pairs` holds `[hoursAgo, level]`. */
function computeGeometry(pairs, { range = 'day', now = NOW } = {}) {
  const readings = pairs
    .map(([hoursAgo, level]) => ({ time: now - hoursAgo * HOUR_MS, level }))
    .sort((a, b) => a.time - b.time);
  return computePainChartGeometry({
    readings,
    range,
    now,
    width: WIDTH,
    height: HEIGHT,
  });
}

function findMarker({ markers }, level) {
  return markers.find(marker => marker.level === level);
}

function countDots({ dotPaths }) {
  return dotPaths.flatMap(({ path }) => path.match(/M/g)).length;
}

function checkEveryChart(assertGeometry) {
  const pair = fc.tuple(
    fc.double({ min: 0, max: 24, noNaN: true }),
    fc.integer({ min: 1, max: 10 }),
  );
  const pairs = fc.array(pair, { minLength: 1, maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(pairs, values =>
      assertGeometry(computeGeometry(values), values.length),
    ),
  );
}

const DENSE_PAIRS = [
  ...Array.from({ length: 198 }, (_, index) => [
    1 + index / 10,
    4 + (index % 3),
  ]),
  [12, 9],
  [0, 2],
];

test('spaces readings by elapsed time, not by their count', () => {
  const geometry = computeGeometry([
    [12, 1],
    [3, 5],
    [0, 10],
  ]);
  const [oldX, recentX, nowX] = [1, 5, 10].map(
    level => findMarker(geometry, level).x,
  );

  expect((oldX - nowX) / (recentX - nowX)).toBe(4);
});

test('draws a later reading further left', () => {
  const geometry = computeGeometry([
    [10, 3],
    [2, 8],
  ]);

  expect(findMarker(geometry, 8).x).toBeLessThan(findMarker(geometry, 3).x);
});

test('draws a higher level nearer the top', () => {
  const geometry = computeGeometry([
    [10, 3],
    [2, 8],
  ]);

  expect(findMarker(geometry, 8).y).toBeLessThan(findMarker(geometry, 3).y);
});

test('aligns a reading with the labels of its time and level', () => {
  const { markers, timeLabels, levelLabels } = computeGeometry([[9, 7]]);

  expect(markers).toMatchObject([
    {
      x: timeLabels.find(label => label.time === getLocalTime(9, 6)).x,
      y: levelLabels.find(label => label.level === 7).y,
    },
  ]);
});

test('labels a day with now and every sixth clock hour', () => {
  const { timeLabels } = computeGeometry([[1, 5]]);

  expect(timeLabels.map(({ time }) => new Date(time).getHours())).toEqual([
    15, 12, 6, 0, 18,
  ]);
});

test('omits a time label that would overlap the label of now', () => {
  const { timeLabels } = computeGeometry([[1, 5]], {
    now: getLocalTime(9, 13),
  });

  expect(timeLabels.map(({ time }) => new Date(time).getHours())).toEqual([
    13, 6, 0, 18,
  ]);
});

test('labels a week with now and noon of each earlier day', () => {
  const { timeLabels } = computeGeometry([[1, 5]], { range: 'week' });

  expect(timeLabels.map(({ time }) => time)).toEqual([
    NOW,
    ...[8, 7, 6, 5, 4, 3].map(day => getLocalTime(day, 12)),
  ]);
});

test('connects sparse readings in time order', () => {
  const geometry = computeGeometry([
    [10, 3],
    [2, 8],
  ]);
  const [first, second] = [3, 8].map(level => findMarker(geometry, level));

  expect(geometry.linePath).toBe(
    `M${first.x} ${first.y}L${second.x} ${second.y}`,
  );
});

test('numbers only the latest and the highest of 200 readings', () => {
  expect(computeGeometry(DENSE_PAIRS).markers).toMatchObject([
    { level: 2 },
    { level: 9 },
  ]);
});

test('centres the ring on the marker of the latest reading', () => {
  const geometry = computeGeometry(DENSE_PAIRS);

  expect(geometry.latestPoint).toEqual(findMarker(geometry, 2));
});

test('draws no line through 200 readings', () => {
  expect(computeGeometry(DENSE_PAIRS).linePath).toBe('');
});

test('draws every reading once, as a marker or a dot', () => {
  checkEveryChart((geometry, readingCount) => {
    expect(geometry.markers.length + countDots(geometry)).toBe(readingCount);
  });
});

test('keeps every marker and the ring inside the viewport', () => {
  checkEveryChart(({ markers }) => {
    const margins = markers.flatMap(({ x, y }) => [
      x,
      y,
      WIDTH - x,
      HEIGHT - y,
    ]);

    expect(Math.min(...margins)).toBeGreaterThan(RING_RADIUS);
  });
});

test('never overlaps two markers', () => {
  checkEveryChart(({ markers }) => {
    const distances = markers.flatMap((marker, index) =>
      markers
        .slice(0, index)
        .map(({ x, y }) => Math.hypot(marker.x - x, marker.y - y)),
    );

    expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * MARKER_RADIUS);
  });
});
