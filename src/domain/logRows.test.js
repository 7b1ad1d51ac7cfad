import { createTimedEntry, getLocalTime } from '../../test/fixtures/logEntries';
import {
  countEntriesOnDay,
  filterLog,
  getDayPosition,
  sortNewestFirst,
} from './logRows';

describe('filterLog', () => {
  const SOURCES = ['phrase', 'custom', 'pain', 'spell', 'yesno'];
  const log = SOURCES.map(source => createTimedEntry({ source }));

  test.each([
    ['all', SOURCES],
    ['phrase', ['phrase', 'custom']],
    ['pain', ['pain']],
    ['spell', ['spell']],
    ['yesno', ['yesno']],
  ])('the %s filter keeps the sources %j', (filter, expectedSources) => {
    expect(filterLog(log, filter).map(entry => entry.source)).toEqual(
      expectedSources,
    );
  });
});

describe('sortNewestFirst', () => {
  const sortEntries = log => sortNewestFirst(log).map(({ entry }) => entry);

  test('lists the later-written of two simultaneous entries first', () => {
    const log = [createTimedEntry(), createTimedEntry()];

    expect(sortEntries(log)).toEqual([log[1], log[0]]);
  });

  test('keeps each day together after the clock was set back', () => {
    const log = [9, 8, 9].map(day =>
      createTimedEntry({ time: getLocalTime(day, 10) }),
    );

    expect(sortEntries(log)).toEqual([log[2], log[0], log[1]]);
  });

  test('orders timestamps with a UTC offset by their instant', () => {
    const earlier = createTimedEntry({ spokenAt: '2027-01-09T12:20:00+03:00' });
    const later = createTimedEntry({ spokenAt: '2027-01-09T09:21:00Z' });

    expect(sortEntries([later, earlier])).toEqual([later, earlier]);
  });
});

describe('getDayPosition', () => {
  function listDayPositions(times) {
    const rows = sortNewestFirst(times.map(time => createTimedEntry({ time })));
    return rows.map((_, index) => getDayPosition(rows, index));
  }

  test('keeps the first and last minute of a local day together', () => {
    const dayStart = getLocalTime(8, 0);

    expect(listDayPositions([dayStart, getLocalTime(8, 23, 59)])).toEqual([
      { dayStart, isFirst: true, isLast: false },
      { dayStart, isFirst: false, isLast: true },
    ]);
  });

  test('starts a new day at local midnight', () => {
    const midnight = getLocalTime(9, 0);

    expect(listDayPositions([midnight - 1, midnight])).toEqual([
      { dayStart: midnight, isFirst: true, isLast: true },
      { dayStart: getLocalTime(8, 0), isFirst: true, isLast: true },
    ]);
  });
});

test('countEntriesOnDay counts from one local midnight to the next', () => {
  const log = [
    getLocalTime(9, 23, 59),
    getLocalTime(8, 23, 59),
    getLocalTime(10, 0),
    getLocalTime(9, 0),
  ].map(time => createTimedEntry({ time }));

  expect(countEntriesOnDay(log, getLocalTime(9, 15))).toBe(2);
});
