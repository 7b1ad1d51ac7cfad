import { createFakeFiles } from '../../../test/fakes/fakeFiles';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import fullFixture from '../../../test/fixtures/documentV1Full.json';
import {
  createDocument,
  createLogEntry,
} from '../../../test/fixtures/documents';
import {
  getState,
  launchServices,
  launchWithDocument,
} from '../../../test/support/dataServices';
import {
  createDocumentStore,
  READ_TIMEOUT_MS,
  WRITE_TIMEOUT_MS,
} from './documentStore';

const appendEntry = id => document => ({
  ...document,
  log: [...document.log, createLogEntry(id)],
});
const listStoredIds = storage =>
  storage.getStoredDocument().log.map(entry => entry.id);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('reading', () => {
  async function loadWithPendingRead() {
    const storage = createFakeStorage(JSON.stringify(fullFixture));
    const resume = storage.pause();
    const documentStore = createDocumentStore({
      storage,
      files: createFakeFiles(),
    });
    await Promise.all([
      documentStore.load(),
      jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS),
    ]);
    return { documentStore, storage, resume };
  }

  test('starts a fresh install on the defaults, without a notice', async () => {
    expect(getState(await launchServices())).toMatchObject({
      isLoaded: true,
      document: createDocument(),
      notice: null,
    });
  });

  test('shows no notice when an unused install is opened again', async () => {
    const services = await launchServices(await launchServices());

    expect(getState(services).notice).toBeNull();
  });

  test('does not rewrite a valid document at launch', async () => {
    const { storage } = await launchWithDocument(fullFixture);

    expect(storage.writeCount).toBe(0);
  });

  test.each([
    ['read_failed', JSON.stringify(fullFixture), true],
    ['newer_version', '{"version":2}', false],
    ['newer_version', '{"version":"2","log":[]}', false],
  ])(
    'runs from memory and never writes after %s',
    async (notice, text, shouldFailReads) => {
      const storage = Object.assign(createFakeStorage(text), {
        shouldFailReads,
      });
      const { documentStore } = await launchServices({ storage });

      documentStore.update(appendEntry('a'));
      await documentStore.flush();

      expect(documentStore.getState()).toMatchObject({
        notice,
        document: { log: [{ id: 'a' }] },
      });
      expect(storage.getStoredText()).toBe(text);
    },
  );

  test('opens the app when the read never settles', async () => {
    expect(getState(await loadWithPendingRead())).toMatchObject({
      isLoaded: true,
      notice: 'read_failed',
    });
  });

  test('writes nothing while the read is pending', async () => {
    const { documentStore, storage } = await loadWithPendingRead();

    documentStore.update(appendEntry('a'));
    await documentStore.flush();

    expect(storage.writeCount).toBe(0);
  });

  test('keeps both the stored data and new messages when a slow read ends', async () => {
    const { documentStore, storage, resume } = await loadWithPendingRead();
    documentStore.update(appendEntry('a'));

    resume();
    await jest.runAllTimersAsync();

    expect(storage.getStoredDocument()).toEqual(appendEntry('a')(fullFixture));
    expect(documentStore.getState().notice).toBeNull();
  });

  test('refuses to erase while a read could still bring the data back', async () => {
    const { documentStore } = await loadWithPendingRead();

    await expect(documentStore.erase()).rejects.toThrow('being read');
  });
});

describe('writing', () => {
  let documentStore;
  let storage;

  beforeEach(async () => {
    ({ documentStore, storage } = await launchServices());
  });

  function saveEntry(id) {
    documentStore.update(appendEntry(id));
    return jest.advanceTimersByTimeAsync(0);
  }

  test('starts the write only after the current task', async () => {
    documentStore.update(appendEntry('a'));
    await Promise.resolve();
    expect(storage.writeCount).toBe(0);

    await jest.advanceTimersByTimeAsync(0);
    expect(listStoredIds(storage)).toEqual(['a']);
  });

  test('keeps one write in flight, then writes only the latest state', async () => {
    const resume = storage.pause();
    await saveEntry('a');
    await saveEntry('b');
    await saveEntry('c');
    expect(storage.writeCount).toBe(1);

    resume();
    await jest.advanceTimersByTimeAsync(0);

    expect(storage.writeCount).toBe(2);
    expect(listStoredIds(storage)).toEqual(['a', 'b', 'c']);
  });

  test('needs no timer to finish when the app is backgrounded mid-write', async () => {
    const resume = storage.pause();
    await saveEntry('a');
    documentStore.update(appendEntry('b'));

    const flushed = documentStore.flush();
    resume();
    await flushed;

    expect(listStoredIds(storage)).toEqual(['a', 'b']);
  });

  test('tells the carer when a write fails', async () => {
    storage.shouldFailWrites = true;

    await saveEntry('a');

    expect(documentStore.getState().notice).toBe('write_failed');
  });

  test('tells the carer when a write never settles', async () => {
    storage.pause();

    await saveEntry('a');
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

    expect(documentStore.getState().notice).toBe('write_failed');
  });

  test('recovers from a failed write on the next change', async () => {
    storage.shouldFailWrites = true;
    await saveEntry('a');

    storage.shouldFailWrites = false;
    await saveEntry('b');

    expect(listStoredIds(storage)).toEqual(['a', 'b']);
    expect(documentStore.getState().notice).toBeNull();
  });

  test('does not repeat a dismissed notice while writes keep failing', async () => {
    storage.shouldFailWrites = true;
    await saveEntry('a');

    documentStore.dismissNotice();
    await saveEntry('b');

    expect(documentStore.getState().notice).toBeNull();
  });

  test('tells the carer when a commit never settles', async () => {
    storage.pause();

    documentStore.commit(appendEntry('a'));
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

    expect(documentStore.getState().notice).toBe('write_failed');
  });

  test('withdraws the notice when a slow commit ends', async () => {
    const resume = storage.pause();
    const commit = documentStore.commit(appendEntry('a'));
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);

    resume();
    await commit;

    expect(documentStore.getState().notice).toBeNull();
  });

  test('leaves the document unchanged when a commit fails', async () => {
    storage.shouldFailWrites = true;

    await expect(documentStore.commit(appendEntry('a'))).rejects.toThrow();

    expect(documentStore.getState().document.log).toEqual([]);
  });

  test('keeps a message that is spoken during a commit', async () => {
    const resume = storage.pause();
    documentStore.commit(appendEntry('committed'));
    await jest.advanceTimersByTimeAsync(0);

    await saveEntry('spoken');
    resume();
    await jest.runAllTimersAsync();

    expect(listStoredIds(storage)).toEqual(['spoken', 'committed']);
  });
});
