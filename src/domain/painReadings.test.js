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

describe('summarizePainReadings', () => {
  const readings = [8, 3, 8, 4].map((level, time) => ({ time, level }));

  test('reports the last reading as the latest', () => {
    expect(summarizePainReadings(readings).latest).toBe(readings[3]);
  });

  test('reports the later of two equally high readings as the highest', () => {
    expect(summarizePainReadings(readings).highest).toBe(readings[2]);
  });
});
