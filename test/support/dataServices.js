import { listPhraseMedia } from '../../src/domain/phraseMedia';
import { createServices } from '../../src/services/createServices';
import { getMediaPath } from '../../src/services/phraseLibrary/mediaPaths';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeStorage } from '../fakes/fakeStorage';

/** Starts the services. Pass an earlier result to relaunch on its data. */
export async function launchServices({ storage, files } = {}) {
  const services = createServices(createFakeAdapters({ storage, files }));
  await services.documentStore.load();
  await services.documentStore.flush();
  await services.phraseLibrary.deleteOrphanMedia();
  return services;
}

function listMedia(document) {
  return document.customPhrases.flatMap(listPhraseMedia);
}

/** Starts on a stored `document`, with distinct bytes in each media file. */
export async function launchWithDocument(document) {
  const files = createFakeFiles();
  for (const { fileName, byteCount } of listMedia(document)) {
    const bytes = Buffer.alloc(byteCount, fileName);
    await files.writeBytes(getMediaPath(fileName), bytes);
  }
  const storage = createFakeStorage(JSON.stringify(document));
  return launchServices({ storage, files });
}

export function relaunchWithStoredText(services, text) {
  services.storage.setStoredText(text);
  return launchServices(services);
}

export function getState(services) {
  return services.documentStore.getState();
}

export function getStoredPhrases({ storage }) {
  return storage.getStoredDocument().customPhrases;
}

export function saveSections({ documentStore }, sections) {
  documentStore.update(document => ({ ...document, ...sections }));
  return documentStore.flush();
}

/** Resolves the content of each media file, in phrase order. */
export function readMedia(services) {
  return Promise.all(
    listMedia(getState(services).document).map(({ fileName }) =>
      services.files.readText(getMediaPath(fileName)),
    ),
  );
}

/** Everything that a refused or failed operation must leave as it was. */
export function captureData(services) {
  return {
    document: getState(services).document,
    storedText: services.storage.getStoredText(),
    paths: services.files.listPaths(),
    cachedNames: services.files.listCachedNames(),
  };
}

export function createTask(options) {
  const { signal } = new AbortController();
  return { signal, onProgress: () => {}, ...options };
}

export async function exportBytes(services, options) {
  await services.backup.exportBackup(createTask(options));
  return services.sharing.sharedFiles.at(-1).bytes;
}

export function pickBytes(services, bytes, options) {
  services.pickers.selectNext(services.files.addCachedFile('DOC-0001', bytes));
  return services.backup.pickBackup(createTask(options));
}

/** Picks `bytes`, restores them if they are accepted, and resolves the result code. */
export async function importBytes(services, bytes, options) {
  const { backupFile, resultCode } = await pickBytes(services, bytes, options);
  return (
    resultCode ?? services.backup.restoreBackup(backupFile, createTask(options))
  );
}
