import {
  createTimedEntry,
  createPainEntry,
  NOW,
} from '../../test/fixtures/logEntries';
import { DEFAULT_SETTINGS } from './documentSchema';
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

test('keeps at most eight frequent messages', () => {
  expect(listFrequencies(createLog([...'123456789']))).toHaveLength(8);
});

test('keeps the eight latest entries, newest first', () => {
  const { latestEntries } = createContent({ log: createLog([...'123456789']) });

  expect(latestEntries.map(entry => entry.text)).toEqual([...'98765432']);
});
