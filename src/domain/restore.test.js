import {
  createCustomPhrase,
  createDocument,
} from '../../test/fixtures/documents';
import { applySnapshot } from './restore';

const RECORDING = { fileName: 'voice0001.m4a', byteCount: 9, durationMs: 900 };
const PHOTO = { type: 'photo', fileName: 'photo0001.jpg', byteCount: 9 };
const PICTOGRAM = { type: 'pictogram', icon: 'tea' };

const createTeaPhrase = (id, fields) =>
  createCustomPhrase(id, { textAr: 'أريد شاي', ...fields });

function restorePhrases(currentPhrases, lostPhrases) {
  return applySnapshot(
    createDocument({ customPhrases: currentPhrases }),
    createDocument({ customPhrases: lostPhrases }),
  ).customPhrases;
}

describe('a lost phrase that the carer typed again', () => {
  test('is not added a second time', () => {
    const retypedPhrase = createTeaPhrase('retyped');

    expect(restorePhrases([retypedPhrase], [createTeaPhrase('lost')])).toEqual([
      retypedPhrase,
    ]);
  });

  test('gets its recording back beside its new photo', () => {
    const phrases = restorePhrases(
      [createTeaPhrase('retyped', { picture: PHOTO })],
      [createTeaPhrase('lost', { recording: RECORDING })],
    );

    expect(phrases).toMatchObject([{ picture: PHOTO, recording: RECORDING }]);
  });

  test('gets its photo back instead of a pictogram', () => {
    const phrases = restorePhrases(
      [createTeaPhrase('retyped', { picture: PICTOGRAM })],
      [createTeaPhrase('lost', { picture: PHOTO })],
    );

    expect(phrases).toMatchObject([{ picture: PHOTO }]);
  });

  test('keeps the newer of two recordings', () => {
    const recording = { ...RECORDING, fileName: 'voice0002.m4a' };

    const phrases = restorePhrases(
      [createTeaPhrase('retyped', { recording })],
      [createTeaPhrase('lost', { recording: RECORDING })],
    );

    expect(phrases).toMatchObject([{ recording }]);
  });

  test.each([1, 4])(
    'gets the later of the recordings of days 2 and 3 if it dates from day %i',
    day => {
      const createVersion = (versionDay, recording) =>
        createTeaPhrase(`day${versionDay}`, {
          updatedAt: `2027-01-0${versionDay}T10:00:00.000Z`,
          recording,
        });
      const recording = { ...RECORDING, fileName: 'voice0002.m4a' };

      const phrases = restorePhrases(
        [createVersion(day, null)],
        [createVersion(2, RECORDING), createVersion(3, recording)],
      );

      expect(phrases).toMatchObject([{ recording }]);
    },
  );

  test('is restored once after both copies were lost', () => {
    const lostPhrases = [createTeaPhrase('lost'), createTeaPhrase('retyped')];

    expect(restorePhrases([], lostPhrases)).toHaveLength(1);
  });
});

describe('a lost phrase that a backup brought back', () => {
  const earlierPhrase = createTeaPhrase('tea', {
    updatedAt: '2027-01-01T10:00:00.000Z',
  });
  const laterPhrase = createTeaPhrase('tea', {
    updatedAt: '2027-01-02T10:00:00.000Z',
    recording: RECORDING,
  });

  test('gets the recording that was added after the backup', () => {
    expect(restorePhrases([earlierPhrase], [laterPhrase])).toEqual([
      laterPhrase,
    ]);
  });

  test('is not duplicated if its later text was typed again', () => {
    const phrases = restorePhrases(
      [{ ...earlierPhrase, textAr: 'أريد قهوة' }, createTeaPhrase('retyped')],
      [laterPhrase],
    );

    expect(phrases).toMatchObject([{ id: 'retyped', recording: RECORDING }]);
  });

  test('gets the recording of a later phrase with the same text', () => {
    const recording = { ...RECORDING, fileName: 'voice0000.m4a' };

    const phrases = restorePhrases(
      [{ ...earlierPhrase, id: 'deleted', recording }],
      [laterPhrase],
    );

    expect(phrases).toMatchObject([{ recording: RECORDING }]);
  });

  test('keeps an edit that was made after the loss', () => {
    expect(restorePhrases([laterPhrase], [earlierPhrase])).toEqual([
      laterPhrase,
    ]);
  });
});
