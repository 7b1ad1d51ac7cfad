import fullFixture from '../../test/fixtures/documentV1Full.json';
import specFixture from '../../test/fixtures/documentV1Spec.json';
import {
  createCustomPhrase,
  createDocument,
  createLogEntry,
  createRows,
} from '../../test/fixtures/documents';
import { parseDocument } from './documentSchema';

const parseValue = value => parseDocument(JSON.stringify(value));

test('opens a version 1 document with every field whole', () => {
  expect(parseValue(fullFixture)).toEqual({
    status: 'valid',
    document: fullFixture,
  });
});

test('opens a version 1 document without media or extra settings whole', () => {
  const customPhrases = [
    { ...specFixture.customPhrases[0], picture: null, recording: null },
  ];

  expect(parseValue(specFixture)).toEqual({
    status: 'valid',
    document: createDocument({ ...specFixture, customPhrases }),
  });
});

test('reads a document without a version as version 1', () => {
  expect(parseValue({ ...fullFixture, version: undefined })).toEqual({
    status: 'valid',
    document: fullFixture,
  });
});

test.each(['', '{"version":1,"sett', 'null', '[]', '7', '"text"', '{}'])(
  'resets %j to the defaults',
  text => {
    expect(parseDocument(text)).toEqual({
      status: 'corrupt',
      document: createDocument(),
    });
  },
);

test('recognises a newer version whatever its shape', () => {
  expect(parseValue({ version: 2, profiles: [] }).status).toBe('newer_version');
});

test.each(['2', '1.1', { major: 2 }, 0, null])(
  'treats the unknown version %j as newer',
  version => {
    expect(parseValue({ ...fullFixture, version }).status).toBe(
      'newer_version',
    );
  },
);

test.each([
  ['fontStep', 6, 3],
  ['fontStep', '4', 3],
  ['darkTheme', null, true],
  ['handSide', 'both', 'left'],
])('resets only the invalid setting %s = %j', (name, value, defaultValue) => {
  const withSetting = setting => ({
    ...fullFixture,
    settings: { ...fullFixture.settings, [name]: setting },
  });

  expect(parseValue(withSetting(value))).toEqual({
    status: 'repaired',
    document: withSetting(defaultValue),
  });
});

test.each([
  ['blank text', { textAr: ' ' }],
  ['81 characters', { textAr: 'م'.repeat(81) }],
  ['an unknown category', { category: 'food' }],
  ['an impossible date', { createdAt: '2027-13-45T00:00:00.000Z' }],
  ['the id of an earlier phrase', { id: 'kept' }],
  [
    'a path as a file name',
    { picture: { type: 'photo', fileName: '../snapshot.json', byteCount: 1 } },
  ],
])('drops only the phrase with %s', (_, fields) => {
  const kept = createCustomPhrase('kept');
  const customPhrases = [kept, createCustomPhrase('dropped', fields)];

  expect(parseValue(createDocument({ customPhrases }))).toEqual({
    status: 'repaired',
    document: createDocument({ customPhrases: [kept] }),
  });
});

test.each([
  ['log', null],
  ['log', createLogEntry('new', { source: 'shout' })],
  ['log', createLogEntry('new', { source: 'pain', painLevel: 11 })],
  ['log', createLogEntry('new', { source: 'pain', painLevel: null })],
  ['log', createLogEntry('log1')],
  ['usageCounts', { ...fullFixture.usageCounts[0], phraseKey: 'a', count: -1 }],
  ['usageCounts', { ...fullFixture.usageCounts[0], count: 1 }],
])('drops only the invalid or duplicate row of %s: %j', (section, row) => {
  const input = { ...fullFixture, [section]: [...fullFixture[section], row] };

  expect(parseValue(input)).toEqual({
    status: 'repaired',
    document: fullFixture,
  });
});

test('keeps the other sections when one is not a list', () => {
  expect(parseValue({ ...fullFixture, log: 'text' })).toEqual({
    status: 'repaired',
    document: { ...fullFixture, log: [] },
  });
});

test('counts a surrogate pair as one character of a phrase', () => {
  const customPhrases = [createCustomPhrase('a', { textAr: '🙂'.repeat(80) })];

  expect(parseValue(createDocument({ customPhrases })).status).toBe('valid');
});

test('keeps the latest 1,000 entries of a longer log', () => {
  const log = createRows(1005, createLogEntry);

  expect(parseValue(createDocument({ log })).document.log).toEqual(
    log.slice(5),
  );
});
