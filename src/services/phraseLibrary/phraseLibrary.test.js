import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import {
  createCustomPhrase,
  createDocument,
  createRecordedPhrase,
  createRows,
} from '../../../test/fixtures/documents';
import {
  captureData,
  getState,
  getStoredPhrases,
  launchServices,
  launchWithDocument,
} from '../../../test/support/dataServices';
import { createDraft } from '../../domain/customPhrases';

const RECORDED = createRecordedPhrase('1', 10);

const launchWithPhrases = customPhrases =>
  launchWithDocument(createDocument({ customPhrases }));
const listMediaNames = ({ files }) => files.listFiles('media');

async function importPhoto({ files, pickers, phraseLibrary }) {
  pickers.selectNext(files.addCachedFile('photo.jpg', 'pixels'));
  return (await phraseLibrary.importPhoto(createDraft())).media;
}

describe('savePhrase', () => {
  test('stores a phrase that is still there after a relaunch', async () => {
    const services = await launchServices();
    const picture = await importPhoto(services);

    await services.phraseLibrary.savePhrase({
      ...createDraft(' ابنتي\n'),
      picture,
    });

    const { document } = getState(await launchServices(services));
    expect(document.customPhrases).toMatchObject([
      { textAr: 'ابنتي', picture },
    ]);
  });

  test('keeps the id and creation time of an edited phrase', async () => {
    const services = await launchWithPhrases([RECORDED]);

    await services.phraseLibrary.savePhrase({ ...RECORDED, textAr: 'ابني' });

    expect(getStoredPhrases(services)).toEqual([
      {
        ...RECORDED,
        textAr: 'ابني',
        updatedAt: expect.not.stringMatching(RECORDED.updatedAt),
      },
    ]);
  });

  test.each([
    ['the 500th phrase', 499, createDraft('جديد'), null],
    ['the 501st phrase', 500, createDraft('جديد'), 'phrase_limit_reached'],
    ['an edit among 500 phrases', 500, createCustomPhrase('0'), null],
  ])('applies the phrase limit to %s', async (_, count, draft, errorCode) => {
    const { phraseLibrary } = await launchWithPhrases(
      createRows(count, createCustomPhrase),
    );

    expect(await phraseLibrary.savePhrase(draft)).toEqual({ errorCode });
  });

  test('deletes the file of a removed recording', async () => {
    const services = await launchWithPhrases([RECORDED]);

    await services.phraseLibrary.savePhrase({ ...RECORDED, recording: null });

    expect(await listMediaNames(services)).toEqual([]);
  });

  test('reports read-only storage after a failed read', async () => {
    const storage = createFakeStorage();
    storage.shouldFailReads = true;
    const { phraseLibrary } = await launchServices({ storage });

    expect(await phraseLibrary.savePhrase(createDraft('ابني'))).toEqual({
      errorCode: 'storage_read_only',
    });
  });
});

test.each([
  ['savePhrase', { ...RECORDED, recording: null }],
  ['deletePhrase', RECORDED.id],
])('%s changes nothing when the write fails', async (method, argument) => {
  const services = await launchWithPhrases([RECORDED]);
  const expectedData = captureData(services);
  services.storage.shouldFailWrites = true;

  const result = await services.phraseLibrary[method](argument);

  expect(result).toEqual({ errorCode: 'write_failed' });
  expect(captureData(services)).toEqual(expectedData);
});

describe('releaseMedia', () => {
  test('deletes an imported file that was not saved', async () => {
    const services = await launchServices();
    const { fileName } = await importPhoto(services);

    await services.phraseLibrary.releaseMedia(fileName);

    expect(await listMediaNames(services)).toEqual([]);
  });

  test('keeps an imported file that was saved', async () => {
    const services = await launchServices();
    const picture = await importPhoto(services);
    await services.phraseLibrary.savePhrase({
      ...createDraft('ابني'),
      picture,
    });

    await services.phraseLibrary.releaseMedia(picture.fileName);

    expect(await listMediaNames(services)).toEqual([picture.fileName]);
  });

  test('keeps an imported file whose save is still being written', async () => {
    const services = await launchServices();
    const picture = await importPhoto(services);

    await Promise.all([
      services.phraseLibrary.savePhrase({ ...createDraft('ابني'), picture }),
      services.phraseLibrary.releaseMedia(picture.fileName),
    ]);

    expect(await listMediaNames(services)).toEqual([picture.fileName]);
  });
});

describe('deleteOrphanMedia', () => {
  test('deletes the file of a draft that was open when the app was killed', async () => {
    const services = await launchWithPhrases([RECORDED]);
    await importPhoto(services);

    await launchServices(services);

    expect(await listMediaNames(services)).toEqual([
      RECORDED.recording.fileName,
    ]);
  });

  test('keeps the file of an open draft', async () => {
    const services = await launchServices();
    const { fileName } = await importPhoto(services);

    await services.phraseLibrary.deleteOrphanMedia();

    expect(await listMediaNames(services)).toEqual([fileName]);
  });

  test('deletes nothing when the document could not be read', async () => {
    const services = await launchWithPhrases([RECORDED]);
    services.storage.shouldFailReads = true;

    await launchServices(services);

    expect(await listMediaNames(services)).toEqual([
      RECORDED.recording.fileName,
    ]);
  });
});
