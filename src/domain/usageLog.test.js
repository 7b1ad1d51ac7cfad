import {
  createDocument,
  createLogEntry,
  createRows,
} from '../../test/fixtures/documents';
import {
  clearLog,
  deleteLogEntry,
  recordMessage,
  restoreLogEntry,
} from './usageLog';

const WATER = { source: 'phrase', text: 'أريد ماء', phraseKey: 'bn_water' };
const FIRST = { id: 'first', spokenAt: '2027-01-09T10:00:00.000Z' };
const SECOND = { id: 'second', spokenAt: '2027-01-09T11:00:00.000Z' };

test('logs only the stored fields of a message', () => {
  const message = { ...WATER, audioFile: 'bn_water.mp3' };

  expect(recordMessage(createDocument(), message, FIRST).log).toEqual([
    { ...FIRST, ...WATER, painLevel: null },
  ]);
});

test('counts each use of a phrase and keeps the time of the last', () => {
  const document = recordMessage(createDocument(), WATER, FIRST);

  expect(recordMessage(document, WATER, SECOND).usageCounts).toEqual([
    { phraseKey: 'bn_water', count: 2, lastUsedAt: SECOND.spokenAt },
  ]);
});

test.each([
  { source: 'yesno', text: 'نعم' },
  { source: 'pain', text: 'ألمي 8 من 10', painLevel: 8 },
  { source: 'spell', text: 'شاي' },
  { source: 'phrase', text: 'ساعدوني', phraseKey: null },
])('logs «$text» without counting it', message => {
  expect(recordMessage(createDocument(), message, FIRST)).toMatchObject({
    log: [message],
    usageCounts: [],
  });
});

test('counts a phrase without logging it when the log is off', () => {
  const document = createDocument({ settings: { logEnabled: false } });

  expect(recordMessage(document, WATER, FIRST)).toMatchObject({
    log: [],
    usageCounts: [{ count: 1 }],
  });
});

test('drops the oldest entry when the log has 1,000', () => {
  const log = createRows(1000, createLogEntry);

  expect(recordMessage(createDocument({ log }), WATER, FIRST).log).toEqual([
    ...log.slice(1),
    expect.objectContaining(FIRST),
  ]);
});

test('deletes only the entry with the given id', () => {
  const log = createRows(3, createLogEntry);

  expect(deleteLogEntry(createDocument({ log }), '1').log).toEqual([
    log[0],
    log[2],
  ]);
});

test.each([0, 1, 2])('restores a deleted entry at index %i', index => {
  const log = createRows(3, id =>
    createLogEntry(id, { spokenAt: `2027-01-09T10:0${id}:00.000Z` }),
  );
  const document = createDocument({ log });

  expect(
    restoreLogEntry(deleteLogEntry(document, log[index].id), log[index]),
  ).toEqual(document);
});

test('keeps usage counts when the log is cleared', () => {
  const document = recordMessage(createDocument(), WATER, FIRST);

  expect(clearLog(document)).toMatchObject({
    log: [],
    usageCounts: [{ count: 1 }],
  });
});
