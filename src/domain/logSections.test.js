import { createTimedEntry, getLocalTime } from '../../test/fixtures/logEntries';
import { countEntriesOnDay, filterLog, groupLogByDay } from './logSections';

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

describe('groupLogByDay', () => {
  test('returns no section for an empty log', () => {
    expect(groupLogByDay([])).toEqual([]);
  });

  test('keeps the first and last minute of a local day in one section', () => {
    const first = createTimedEntry({ time: getLocalTime(8, 0, 0) });
    const last = createTimedEntry({ time: getLocalTime(8, 23, 59) });

    expect(groupLogByDay([first, last])).toMatchObject([
      { dayStart: getLocalTime(8, 0), data: [last, first] },
    ]);
  });

  test('starts a new section at local midnight, newest first', () => {
    const before = createTimedEntry({ time: getLocalTime(9, 0) - 1 });
    const after = createTimedEntry({ time: getLocalTime(9, 0) });

    expect(groupLogByDay([before, after])).toMatchObject([
      { data: [after] },
      { data: [before] },
    ]);
  });

  test('lists the later-written of two simultaneous entries first', () => {
    const log = [createTimedEntry(), createTimedEntry()];

    expect(groupLogByDay(log)[0].data).toEqual([log[1], log[0]]);
  });

  test('lists each day once after the clock was set back', () => {
    const log = [9, 8, 9].map(day =>
      createTimedEntry({ time: getLocalTime(day, 10) }),
    );

    expect(groupLogByDay(log).map(section => section.data.length)).toEqual([
      2, 1,
    ]);
  });

  test('orders timestamps with a UTC offset by their instant', () => {
    const earlier = createTimedEntry({ spokenAt: '2027-01-09T12:20:00+03:00' });
    const later = createTimedEntry({ spokenAt: '2027-01-09T09:21:00Z' });

    expect(groupLogByDay([later, earlier])[0].data).toEqual([later, earlier]);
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
