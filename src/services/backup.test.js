import fullFixture from '../../test/fixtures/documentV1Full.json';
import {
  createCustomPhrase,
  createDocument,
  createLogEntry,
  createRecordedPhrase,
  createRows,
} from '../../test/fixtures/documents';
import {
  captureData,
  createTask,
  exportBytes,
  getState,
  importBytes,
  launchServices,
  launchWithDocument,
  relaunchWithStoredText,
  saveSections,
} from '../../test/support/dataServices';
import { MAX_CUSTOM_PHRASE_COUNT, MAX_MEDIA_BYTES } from '../domain/limits';

let services;

describe('restoring a backup', () => {
  const PRESENT = createDocument({
    customPhrases: [createRecordedPhrase('present', 10)],
    log: [createLogEntry('present')],
  });
  let bytes;
  let dataBefore;

  beforeEach(async () => {
    bytes = await exportBytes(await launchWithDocument(fullFixture));
    services = await launchWithDocument(PRESENT);
    dataBefore = captureData(services);
  });

  test('keeps the present log when the backup has none', async () => {
    await importBytes(services, bytes);

    expect(getState(services).document).toMatchObject({
      settings: fullFixture.settings,
      log: PRESENT.log,
    });
  });

  test('deletes the replaced media and the picked copy', async () => {
    await importBytes(services, bytes);

    expect(await services.files.listFiles('media')).toEqual(
      services.documentStore.listReferencedMedia().sort(),
    );
    expect(services.files.listCachedNames()).toEqual([]);
  });

  test('changes nothing when the carer declines', async () => {
    const confirmRestore = () => false;

    expect(await importBytes(services, bytes, { confirmRestore })).toBe(
      'cancelled',
    );
    expect(captureData(services)).toEqual(dataBefore);
  });

  test('changes nothing when it is cancelled while copying media', async () => {
    const controller = new AbortController();
    const task = {
      signal: controller.signal,
      onProgress: ({ stage }) => stage === 'restoring' && controller.abort(),
    };

    expect(await importBytes(services, bytes, task)).toBe('cancelled');
    expect(captureData(services)).toEqual(dataBefore);
  });

  test('changes nothing when the second media file cannot be written', async () => {
    const { writeBytes } = services.files;
    jest
      .spyOn(services.files, 'writeBytes')
      .mockImplementationOnce(writeBytes)
      .mockRejectedValueOnce(new Error());

    expect(await importBytes(services, bytes)).toBe('restore_failed');
    expect(captureData(services)).toEqual(dataBefore);
  });

  test('changes nothing when the document cannot be written', async () => {
    services.storage.shouldFailWrites = true;

    expect(await importBytes(services, bytes)).toBe('restore_failed');
    expect(captureData(services)).toEqual(dataBefore);
  });

  test('never overwrites the data of a newer version', async () => {
    services = await relaunchWithStoredText(services, '{"version":2}');

    expect(await importBytes(services, bytes)).toBe('restore_failed');
    expect(services.storage.getStoredText()).toBe('{"version":2}');
  });

  test('reports a file that the picker cannot copy', async () => {
    services.pickers.failNext();

    expect(await services.backup.importBackup(createTask())).toBe('unreadable');
  });
});

describe('after a reset', () => {
  beforeEach(async () => {
    services = await relaunchWithStoredText(
      await launchWithDocument(fullFixture),
      '{',
    );
  });

  test('restores the snapshot, keeps newer phrases and ends the offer', async () => {
    const phrase = createCustomPhrase('newer');
    await saveSections(services, { customPhrases: [phrase] });

    await services.backup.restoreSnapshot();

    expect(getState(await launchServices(services))).toMatchObject({
      document: {
        settings: fullFixture.settings,
        customPhrases: [...fullFixture.customPhrases, phrase],
      },
      recoverableSnapshot: null,
    });
  });

  test('withdraws the reset notice once the data is restored', async () => {
    await services.backup.restoreSnapshot();

    expect(getState(services).notice).toBeNull();
  });

  test('keeps the offer when the restore cannot be written', async () => {
    const dataBefore = captureData(services);
    services.storage.shouldFailWrites = true;

    expect(await services.backup.restoreSnapshot()).toBe('restore_failed');
    expect(captureData(services)).toEqual(dataBefore);
  });

  test.each([
    ['phrase', createRows(MAX_CUSTOM_PHRASE_COUNT - 1, createCustomPhrase)],
    ['media', [createRecordedPhrase('large', MAX_MEDIA_BYTES)]],
  ])(
    'refuses a restore that would exceed the %s limit',
    async (_, customPhrases) => {
      await saveSections(services, { customPhrases });

      expect(await services.backup.restoreSnapshot()).toBe('limit_exceeded');
    },
  );

  test('deletes a discarded snapshot together with its media', async () => {
    await services.backup.discardSnapshot();

    expect(services.files.listPaths()).toEqual(['snapshot.json']);
  });

  test('erases the snapshot that is on offer', async () => {
    await services.backup.eraseEverything();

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

    await services.backup.eraseEverything();

    expect(captureData(services)).toEqual({
      document: createDocument(),
      storedText: null,
      paths: [],
      cachedNames: [],
    });
  });

  test('forgets the message that was spoken last', async () => {
    services.captionStore.showMessage({ text: 'شاي' });

    await services.backup.eraseEverything();

    expect(services.captionStore.getState().message).toBeNull();
  });

  test('shows no loss notice at the next launch', async () => {
    await services.backup.eraseEverything();

    expect(getState(await launchServices(services)).notice).toBeNull();
  });

  test('saves changes again after it erases unreadable data', async () => {
    services = await relaunchWithStoredText(services, '{"version":2}');

    await services.backup.eraseEverything();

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

      expect(await services.backup.eraseEverything()).toBe('erase_failed');
      expect(await services.backup.eraseEverything()).toBe('erased');
    },
  );
});
