import fullFixture from '../../test/fixtures/documentV1Full.json';
import {
  createCustomPhrase,
  createDocument,
  createRecordedPhrase,
  createRows,
} from '../../test/fixtures/documents';
import {
  captureData,
  getState,
  launchServices,
  launchWithDocument,
  relaunchWithStoredText,
  saveSections,
} from '../../test/support/dataServices';
import { MAX_CUSTOM_PHRASE_COUNT, MAX_MEDIA_BYTES } from '../domain/limits';

let services;

describe('after a reset', () => {
  beforeEach(async () => {
    services = await relaunchWithStoredText(
      await launchWithDocument(fullFixture),
      '{',
    );
  });

  async function restoreAndRelaunch() {
    await services.dataMaintenance.restoreSnapshot();
    return getState(await launchServices(services));
  }

  test('restores the lost settings', async () => {
    const { document } = await restoreAndRelaunch();

    expect(document.settings).toEqual(fullFixture.settings);
  });

  test('restores the lost phrases beside newer ones', async () => {
    const phrase = createCustomPhrase('newer');
    await saveSections(services, { customPhrases: [phrase] });

    const { document } = await restoreAndRelaunch();

    expect(document.customPhrases).toEqual([
      ...fullFixture.customPhrases,
      phrase,
    ]);
  });

  test('keeps the later version of a phrase through a second reset', async () => {
    const [phrase] = fullFixture.customPhrases;
    const earlierPhrase = { ...phrase, updatedAt: '2026-01-01T10:00:00.000Z' };
    await saveSections(services, { customPhrases: [earlierPhrase] });
    services = await relaunchWithStoredText(services, '{');

    const { document } = await restoreAndRelaunch();

    expect(document.customPhrases).toContainEqual(phrase);
  });

  test('ends the offer once the data is restored', async () => {
    const { recoverableSnapshot } = await restoreAndRelaunch();

    expect(recoverableSnapshot).toBeNull();
  });

  test('withdraws the reset notice once the data is restored', async () => {
    await services.dataMaintenance.restoreSnapshot();

    expect(getState(services).notice).toBeNull();
  });

  test('keeps the offer when the restore cannot be written', async () => {
    const dataBefore = captureData(services);
    services.storage.shouldFailWrites = true;

    expect(await services.dataMaintenance.restoreSnapshot()).toBe(
      'restore_failed',
    );
    expect(captureData(services)).toEqual(dataBefore);
  });

  test.each([
    ['phrase', createRows(MAX_CUSTOM_PHRASE_COUNT - 1, createCustomPhrase)],
    ['media', [createRecordedPhrase('large', MAX_MEDIA_BYTES)]],
  ])(
    'refuses a restore that would exceed the %s limit',
    async (_, customPhrases) => {
      await saveSections(services, { customPhrases });

      expect(await services.dataMaintenance.restoreSnapshot()).toBe(
        'limit_exceeded',
      );
    },
  );

  test('deletes a discarded snapshot together with its media', async () => {
    await services.dataMaintenance.discardSnapshot();

    expect(services.files.listPaths()).toEqual(['snapshot.json']);
  });

  test('erases the snapshot that is on offer', async () => {
    await services.dataMaintenance.eraseEverything();

    expect(getState(services).recoverableSnapshot).toBeNull();
    expect(services.files.listPaths()).toEqual([]);
  });
});

describe('erasing everything', () => {
  beforeEach(async () => {
    services = await launchWithDocument(fullFixture);
  });

  test('deletes the document, the snapshot, media and cached files', async () => {
    services.files.addCachedFile('report.pdf', 'text');

    await services.dataMaintenance.eraseEverything();

    expect(captureData(services)).toEqual({
      document: createDocument(),
      storedText: null,
      paths: [],
      cachedNames: [],
    });
  });

  test('forgets the message that was spoken last', async () => {
    services.captionStore.showMessage({ message: { text: 'شاي' } });

    await services.dataMaintenance.eraseEverything();

    expect(services.captionStore.getState().message).toBeNull();
  });

  test('shows no loss notice at the next launch', async () => {
    await services.dataMaintenance.eraseEverything();

    expect(getState(await launchServices(services)).notice).toBeNull();
  });

  test('saves changes again after it erases unreadable data', async () => {
    services = await relaunchWithStoredText(services, '{"version":2}');

    await services.dataMaintenance.eraseEverything();

    expect(await saveSections(services, { log: [] })).toBe(true);
  });

  test.each([
    ['files', 'deleteFile'],
    ['storage', 'removeItem'],
    ['files', 'deleteAll'],
    ['files', 'clearCache'],
  ])(
    'reports a failure of %s.%s, and succeeds on a retry',
    async (adapterName, methodName) => {
      jest
        .spyOn(services[adapterName], methodName)
        .mockRejectedValueOnce(new Error());

      expect(await services.dataMaintenance.eraseEverything()).toBe(
        'erase_failed',
      );
      expect(await services.dataMaintenance.eraseEverything()).toBe('erased');
    },
  );
});
