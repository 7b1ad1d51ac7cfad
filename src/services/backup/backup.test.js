import fullFixture from '../../../test/fixtures/documentV1Full.json';
import {
  createDocument,
  createLogEntry,
  createRecordedPhrase,
} from '../../../test/fixtures/documents';
import {
  captureData,
  createTask,
  exportBytes,
  getState,
  importBytes,
  launchWithDocument,
  pickBytes,
  relaunchWithStoredText,
} from '../../../test/support/dataServices';

let services;

describe('restoring a backup', () => {
  const CURRENT_DOCUMENT = createDocument({
    customPhrases: [createRecordedPhrase('current', 10)],
    log: [createLogEntry('current')],
  });
  let bytes;
  let dataBefore;

  beforeEach(async () => {
    bytes = await exportBytes(await launchWithDocument(fullFixture));
    services = await launchWithDocument(CURRENT_DOCUMENT);
    dataBefore = captureData(services);
  });

  test('keeps the current log when the backup has none', async () => {
    await importBytes(services, bytes);

    expect(getState(services).document).toMatchObject({
      settings: fullFixture.settings,
      log: CURRENT_DOCUMENT.log,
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
    const { backupFile } = await pickBytes(services, bytes);

    await services.backup.releaseBackup(backupFile);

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

    expect(await services.backup.pickBackup(createTask())).toEqual({
      resultCode: 'unreadable',
    });
  });
});
