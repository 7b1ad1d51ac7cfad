import {
  createTimedEntry,
  createPainEntry,
  HOUR_MS,
  NOW,
} from '../../test/fixtures/logEntries';
import { selectPainReadings, summarizePainReadings } from './painReadings';

describe('selectPainReadings', () => {
  test.each([
    ['day', 24],
    ['week', 168],
  ])('the %s range reaches back exactly %i hours', (range, hourCount) => {
    const startTime = NOW - hourCount * HOUR_MS;
    const log = [
      createPainEntry(2, startTime - 1),
      createPainEntry(7, startTime),
    ];

    expect(selectPainReadings(log, NOW)[range]).toEqual([
      { time: startTime, level: 7 },
    ]);
  });

  test('ignores entries from other sources', () => {
    expect(selectPainReadings([createTimedEntry()], NOW).week).toEqual([]);
  });

  test('ignores an entry dated after now', () => {
    expect(selectPainReadings([createPainEntry(5, NOW + 1)], NOW).week).toEqual(
      [],
    );
  });

  test('orders readings by time after the clock was set back', () => {
    const log = [createPainEntry(3, NOW), createPainEntry(6, NOW - HOUR_MS)];

    expect(selectPainReadings(log, NOW).day).toMatchObject([
      { level: 6 },
      { level: 3 },
    ]);
  });
});

describe('corrected levels', () => {
  test.each([
    ['drops a level changed after 15 s', [10, 8], [0, 15000], [8]],
    [
      'keeps a level changed after more than 15 s',
      [10, 8],
      [0, 15001],
      [10, 8],
    ],
    ['keeps a repeated level', [8, 8], [0, 5000], [8, 8]],
    [
      'drops a level repeated and then changed',
      [10, 10, 8],
      [0, 2000, 5000],
      [8],
    ],
    [
      'keeps only the last of several corrections',
      [10, 9, 8],
      [0, 10000, 20000],
      [8],
    ],
  ])('%s', (_, levels, offsetsMs, expectedLevels) => {
    const log = levels.map((level, index) =>
      createPainEntry(level, NOW - HOUR_MS + offsetsMs[index]),
    );

    expect(selectPainReadings(log, NOW).day.map(({ level }) => level)).toEqual(
      expectedLevels,
    );
  });
});

describe('summarizePainReadings', () => {
  const readings = [8, 3, 8, 4].map((level, time) => ({ time, level }));

  test('reports the last reading as the latest', () => {
    expect(summarizePainReadings(readings).latest).toBe(readings[3]);
  });

  test('reports the later of two equally high readings as the highest', () => {
    expect(summarizePainReadings(readings).highest).toBe(readings[2]);
  });
});
