import {
  createTimedEntry,
  createPainEntry,
  HOUR_MS,
  NOW,
} from '../../test/fixtures/logEntries';
import { DEFAULT_SETTINGS } from './documentSchema';
import { HELP_MESSAGE, URGENT_PHRASES } from './phraseCatalog';
import { createReportContent } from './reportContent';

function createContent({ settings, log = [] }) {
  return createReportContent(
    { settings: { ...DEFAULT_SETTINGS, ...settings }, log },
    NOW,
  );
}

function createLog(texts) {
  return texts.map(text => createTimedEntry({ text }));
}

function listFrequencies(log) {
  return createContent({ log }).frequentMessages.map(({ entry, count }) => [
    entry.text,
    count,
  ]);
}

test.each([
  [{}, ['allScreens', 'englishLine']],
  [{ englishLine: false }, ['allScreens']],
  [{ yesNoOnly: true }, ['yesNoOnly', 'englishLine']],
  [{ oneHanded: true }, ['allScreens', 'leftHand', 'englishLine']],
  [
    { oneHanded: true, handSide: 'right' },
    ['allScreens', 'rightHand', 'englishLine'],
  ],
  [{ fontStep: 4 }, ['allScreens', 'largeText', 'englishLine']],
  [{ speechRate: 'slow' }, ['allScreens', 'slowSpeech', 'englishLine']],
  [{ logEnabled: false }, ['allScreens', 'englishLine', 'logDisabled']],
])('describes the settings %j with the notes %j', (settings, expectedKeys) => {
  expect(createContent({ settings }).noteKeys).toEqual(expectedKeys);
});

test('ranks messages by how often they were spoken', () => {
  expect(listFrequencies(createLog(['ماء', 'ماء', 'شاي']))).toEqual([
    ['ماء', 2],
    ['شاي', 1],
  ]);
});

test('ranks the more recent of two equally frequent messages first', () => {
  expect(listFrequencies(createLog(['ماء', 'شاي']))).toEqual([
    ['شاي', 1],
    ['ماء', 1],
  ]);
});

test('leaves answers and pain levels out of the frequent messages', () => {
  const log = [
    createPainEntry(4),
    createTimedEntry({ source: 'yesno', text: 'نعم' }),
  ];

  expect(listFrequencies(log)).toEqual([]);
});

test('keeps at most seven frequent messages', () => {
  expect(listFrequencies(createLog([...'123456789']))).toHaveLength(7);
});

test('keeps the seven latest entries, newest first', () => {
  const { latestEntries } = createContent({ log: createLog([...'123456789']) });

  expect(latestEntries.map(entry => entry.text)).toEqual([...'9876543']);
});

test('leaves yes and no out of the latest entries', () => {
  const log = [
    createTimedEntry(),
    createTimedEntry({ source: 'yesno', text: 'لا' }),
  ];

  expect(createContent({ log }).latestEntries).toEqual([log[0]]);
});

test('leaves a corrected pain level out of the latest entries', () => {
  const log = [createPainEntry(10, NOW - 5000), createPainEntry(8)];

  expect(createContent({ log }).latestEntries).toEqual([log[1]]);
});

test('lists the help call and every urgent phrase as urgent, newest first', () => {
  const urgentTexts = [HELP_MESSAGE, ...URGENT_PHRASES].map(({ text }) => text);
  const { urgentMessages } = createContent({
    log: createLog([...urgentTexts, 'أريد ماء']),
  });

  expect(urgentMessages.map(({ entry }) => entry.text)).toEqual(
    urgentTexts.reverse(),
  );
});

test('groups a repeated urgent message under its newest entry', () => {
  const log = createLog(['ساعدوني', 'ساعدوني']);

  expect(createContent({ log }).urgentMessages).toEqual([
    { entry: log[1], count: 2 },
  ]);
});

test('lists only body-part messages as where it hurt, newest first', () => {
  const log = createLog(['صدري يؤلمني', 'أريد ماء', 'الألم جهة اليسار']);

  expect(createContent({ log }).bodyPartMessages).toEqual([
    { entry: log[2], count: 1 },
    { entry: log[0], count: 1 },
  ]);
});

test.each(['urgentMessages', 'bodyPartMessages'])(
  '%s covers exactly 7 days',
  listKey => {
    const startTime = NOW - 168 * HOUR_MS;
    const log = [startTime - 1, startTime].map(time =>
      createTimedEntry({ text: 'صدري يؤلمني', time }),
    );

    expect(createContent({ log })[listKey]).toEqual([
      { entry: log[1], count: 1 },
    ]);
  },
);
