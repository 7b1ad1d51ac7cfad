import {
  createDocument,
  createRecordedPhrase,
  createRows,
} from '../../../test/fixtures/documents';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { launchServices } from '../../../test/support/dataServices';
import { createDraft } from '../../domain/customPhrases';
import { MAX_RECORDING_BYTES } from '../../domain/limits';

const FULL_LIBRARY = createRows(10, id =>
  createRecordedPhrase(id, MAX_RECORDING_BYTES),
);

function launchLibrary(customPhrases = []) {
  const storage = createFakeStorage(
    JSON.stringify(createDocument({ customPhrases })),
  );
  return launchServices({ storage });
}

function importRecording(
  { files, pickers, phraseLibrary },
  { name = 'memo.m4a', byteCount = 1, draft = createDraft() } = {},
) {
  pickers.selectNext(files.addCachedFile(name, Buffer.alloc(byteCount)));
  return phraseLibrary.importRecording(draft);
}

async function listRemainingFiles({ files }) {
  return [...(await files.listFiles('media')), ...files.listCachedNames()];
}

test('moves a playable recording from the cache to the media directory', async () => {
  const services = await launchLibrary();

  const { media } = await importRecording(services, { byteCount: 64 });

  expect(media).toMatchObject({ byteCount: 64, durationMs: 1000 });
  expect(await listRemainingFiles(services)).toEqual([media.fileName]);
});

test.each([
  ['صوت أمي 1.m4a', 'm4a'],
  ['MEMO.MP3', 'mp3'],
  ['تسجيل جديد', 'bin'],
])('stores "%s" under a generated .%s name', async (name, extension) => {
  const { media } = await importRecording(await launchLibrary(), { name });

  expect(media.fileName).toMatch(new RegExp(`^[a-z0-9]+\\.${extension}$`));
});

test.each([
  [0, 'recording_empty'],
  [MAX_RECORDING_BYTES, undefined],
  [MAX_RECORDING_BYTES + 1, 'recording_too_large'],
])(
  'gives a recording of %i bytes the error code %s',
  async (byteCount, expected) => {
    const { errorCode } = await importRecording(await launchLibrary(), {
      byteCount,
    });

    expect(errorCode).toBe(expected);
  },
);

test.each([
  [0, 'recording_unplayable'],
  [NaN, 'recording_unplayable'],
  [Infinity, 'recording_unplayable'],
  [30000, undefined],
  [30001, 'recording_too_long'],
])(
  'gives a recording of %p ms the error code %s',
  async (durationMs, expected) => {
    const services = await launchLibrary();
    services.fakeSpeaker.setDurationMs(durationMs);

    expect((await importRecording(services)).errorCode).toBe(expected);
  },
);

test.each([
  ['PTT-0001.opus', 'recording_unplayable'],
  ['PTT-0001', 'recording_format_unknown'],
])(
  'gives the unplayable file "%s" the error code %s',
  async (name, expected) => {
    const services = await launchLibrary();
    services.fakeSpeaker.setClipFailure(true);

    expect((await importRecording(services, { name })).errorCode).toBe(
      expected,
    );
  },
);

test('leaves no file after refusing a recording', async () => {
  const services = await launchLibrary();
  services.fakeSpeaker.setClipFailure(true);

  await importRecording(services);

  expect(await listRemainingFiles(services)).toEqual([]);
});

test('deletes the partial file of a failed copy', async () => {
  const services = await launchLibrary();
  jest
    .spyOn(services.files, 'importFile')
    .mockImplementation(async (_, path) => {
      await services.files.writeText(path, 'partial');
      throw new Error('No space left on device');
    });

  expect((await importRecording(services)).errorCode).toBe('copy_failed');
  expect(await listRemainingFiles(services)).toEqual([]);
});

describe('with 50 MB of media', () => {
  test('refuses one more byte of recording', async () => {
    const { errorCode } = await importRecording(
      await launchLibrary(FULL_LIBRARY),
    );

    expect(errorCode).toBe('media_limit_reached');
  });

  test('refuses a photo', async () => {
    const { files, pickers, phraseLibrary } = await launchLibrary(FULL_LIBRARY);
    pickers.selectNext(files.addCachedFile('photo.jpg', 'pixels'));

    const { errorCode } = await phraseLibrary.importPhoto(FULL_LIBRARY[0]);

    expect(errorCode).toBe('media_limit_reached');
  });

  test('accepts a recording that replaces one of the same size', async () => {
    const { status } = await importRecording(
      await launchLibrary(FULL_LIBRARY),
      {
        byteCount: MAX_RECORDING_BYTES,
        draft: FULL_LIBRARY[0],
      },
    );

    expect(status).toBe('imported');
  });
});
