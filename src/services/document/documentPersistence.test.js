import fullFixture from '../../../test/fixtures/documentV1Full.json';
import {
  createCustomPhrase,
  createDocument,
} from '../../../test/fixtures/documents';
import {
  getState,
  launchServices,
  launchWithDocument,
  relaunchWithStoredText,
  saveSections,
} from '../../../test/support/dataServices';

const { settings, customPhrases } = fullFixture;
const CORRUPT_TEXT = '{"version":1,"sett';
const MEDIA_NAMES = ['photo0001.jpg', 'voice0001.m4a'];
const serializeWith = sections =>
  JSON.stringify({ ...fullFixture, ...sections });

let services;

beforeEach(async () => {
  services = await launchWithDocument(fullFixture);
});

describe.each([
  ['unparsable text', CORRUPT_TEXT, 'data_reset', customPhrases],
  ['an empty store', null, 'data_lost', customPhrases],
  [
    'an invalid phrase',
    serializeWith({ customPhrases: [customPhrases[0], {}] }),
    'data_repaired',
    [customPhrases[1]],
  ],
  [
    'an absent phrase list',
    serializeWith({ customPhrases: undefined }),
    'data_repaired',
    customPhrases,
  ],
  [
    'absent settings',
    serializeWith({ settings: undefined }),
    'data_repaired',
    [],
  ],
])('after %s', (_, text, notice, lostPhrases) => {
  beforeEach(async () => {
    services = await relaunchWithStoredText(services, text);
  });

  test(`shows the notice ${notice}`, () => {
    expect(getState(services).notice).toBe(notice);
  });

  test('shows no notice at the next launch', async () => {
    expect(getState(await launchServices(services)).notice).toBeNull();
  });

  test('still offers the lost data after an edit and a relaunch', async () => {
    await saveSections(services, { customPhrases: [createCustomPhrase('a')] });

    expect(
      getState(await launchServices(services)).recoverableSnapshot,
    ).toEqual({ settings, customPhrases: lostPhrases });
  });

  test('keeps the media of the lost phrases', async () => {
    expect(await services.files.listFiles('media')).toEqual(MEDIA_NAMES);
  });
});

test('does not write the snapshot when only the log changes', async () => {
  const writeText = jest.spyOn(services.files, 'writeText');

  await saveSections(services, { log: [] });

  expect(writeText).not.toHaveBeenCalled();
});

test('retries a failed snapshot write on the next change', async () => {
  const phrase = createCustomPhrase('a');
  jest.spyOn(services.files, 'writeText').mockRejectedValueOnce(new Error());
  await saveSections(services, { customPhrases: [phrase] });

  await saveSections(services, { log: [] });

  services = await relaunchWithStoredText(services, null);
  expect(getState(services).recoverableSnapshot.customPhrases).toEqual([
    phrase,
  ]);
});

test('shows no notice for absent settings when there is no snapshot', async () => {
  await services.files.deleteFile('snapshot.json');

  services = await relaunchWithStoredText(
    services,
    serializeWith({ settings: undefined }),
  );

  expect(getState(services).notice).toBeNull();
});

test('offers nothing when only a log entry was lost', async () => {
  services = await relaunchWithStoredText(
    services,
    serializeWith({ log: [7] }),
  );

  expect(getState(services)).toMatchObject({
    notice: 'data_repaired',
    recoverableSnapshot: null,
  });
});

test('offers the phrases of both losses when a second follows the first', async () => {
  const phrase = createCustomPhrase('a');
  services = await relaunchWithStoredText(services, CORRUPT_TEXT);
  await saveSections(services, { customPhrases: [phrase] });

  services = await relaunchWithStoredText(services, CORRUPT_TEXT);

  expect(getState(services).recoverableSnapshot).toEqual({
    settings,
    customPhrases: [...customPhrases, phrase],
  });
});

test('offers the snapshot when a rejected read is followed by an empty store', async () => {
  jest.spyOn(services.storage, 'getItem').mockRejectedValueOnce(new Error());
  await saveSections(await launchServices(services), createDocument());

  services = await relaunchWithStoredText(services, null);

  expect(getState(services).recoverableSnapshot).toEqual({
    settings,
    customPhrases,
  });
});

test.each(['readText', 'writeText'])(
  'loses no snapshot when files.%s fails during a reset',
  async methodName => {
    const method = jest.spyOn(services.files, methodName);
    method.mockRejectedValue(new Error());
    await relaunchWithStoredText(services, CORRUPT_TEXT);
    method.mockRestore();

    services = await launchServices(services);

    expect(getState(services).recoverableSnapshot).toEqual({
      settings,
      customPhrases,
    });
  },
);

test('resets without an offer when the snapshot is corrupt too', async () => {
  await services.files.writeText('snapshot.json', CORRUPT_TEXT);

  services = await relaunchWithStoredText(services, CORRUPT_TEXT);

  expect(getState(services)).toMatchObject({
    notice: 'data_reset',
    recoverableSnapshot: null,
  });
});

test.each([
  ['storage', 'getItem'],
  ['files', 'readText'],
])(
  'reports the referenced media as unknown when %s.%s fails',
  async (adapterName, methodName) => {
    jest
      .spyOn(services[adapterName], methodName)
      .mockRejectedValue(new Error());

    const { documentStore } = await launchServices(services);

    expect(documentStore.listReferencedMedia()).toBeNull();
  },
);

test('reports the referenced media of a newer version as unknown', async () => {
  services = await relaunchWithStoredText(services, '{"version":2}');

  expect(services.documentStore.listReferencedMedia()).toBeNull();
});
