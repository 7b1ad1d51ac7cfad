import { screen } from '@testing-library/react-native';
import { MAX_RECORDING_BYTES } from '../../src/domain/limits';
import { createRecordedPhrase, createRows } from '../fixtures/documents';
import { getStoredPhrases } from '../support/dataServices';
import { advanceTime, pressButton } from '../support/interactions';
import {
  renderPhraseEditor,
  renderPhraseList,
  savePhraseText,
  typePhraseText,
} from '../support/phraseScreens';

const RECORDED = createRecordedPhrase('1', 10);

function chooseRecording({ files, pickers }, byteCount = 10) {
  pickers.selectNext(
    files.addCachedFile('صوت أمي.M4A', Buffer.alloc(byteCount)),
  );
  return pressButton(/^(إضافة تسجيل|استبدال التسجيل)/);
}

describe('importing', () => {
  test('shows the duration of an accepted recording', async () => {
    const app = await renderPhraseEditor();
    app.speaker.setDurationMs(4200);

    await chooseRecording(app);

    expect(screen.getByText('4 ثوانٍ')).toBeOnTheScreen();
  });

  test.each([
    [
      'an unplayable format',
      speaker => speaker.setClipFailure(true),
      /لا يشغّل صيغة الملف/,
    ],
    [
      '31 s of audio',
      speaker => speaker.setDurationMs(31000),
      /أطول من 30 ثانية/,
    ],
  ])('refuses %s with the cause', async (_, configureSpeaker, expected) => {
    const app = await renderPhraseEditor();
    configureSpeaker(app.speaker);

    await chooseRecording(app);

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('refuses a file over 5 MB with the cause', async () => {
    await chooseRecording(await renderPhraseEditor(), MAX_RECORDING_BYTES + 1);

    expect(screen.getByRole('alert')).toHaveTextContent(/أكبر من 5 ميغابايت/);
  });

  test('refuses a file that takes all media over 50 MB with the cause', async () => {
    const app = await renderPhraseList(
      createRows(10, id => createRecordedPhrase(id, MAX_RECORDING_BYTES)),
    );
    await pressButton('إضافة عبارة');

    await chooseRecording(app);

    expect(screen.getByRole('alert')).toHaveTextContent(/50 ميغابايت/);
  });
});

describe('replacing', () => {
  test('deletes the earlier file on Save', async () => {
    const app = await renderPhraseEditor(RECORDED);

    await chooseRecording(app);
    await pressButton('حفظ');

    const [{ recording }] = getStoredPhrases(app);
    expect(recording.fileName).not.toBe(RECORDED.recording.fileName);
    expect(await app.files.listFiles('media')).toEqual([recording.fileName]);
  });

  test('keeps only the earlier file when the edit is discarded', async () => {
    const app = await renderPhraseEditor(RECORDED);
    await chooseRecording(app);

    await pressButton('إلغاء');
    await pressButton('تجاهل');

    expect(await app.files.listFiles('media')).toEqual([
      RECORDED.recording.fileName,
    ]);
  });
});

describe('preview', () => {
  test('plays the recording without an Arabic voice', async () => {
    const { files, speaker } = await renderPhraseEditor(RECORDED);
    speaker.setVoiceInstalled(false);

    await pressButton('استماع');

    const uri = files.getUri(`media/${RECORDED.recording.fileName}`);
    expect(speaker.calls).toMatchObject([{ audioSource: { uri } }]);
  });

  test('says so when the device voice replaced a missing file', async () => {
    const { speaker } = await renderPhraseEditor(RECORDED);
    speaker.setClipFailure(true);

    await pressButton('استماع');
    await advanceTime(2000);

    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر تشغيل التسجيل/);
  });

  test.each(['إيقاف', 'إزالة التسجيل', 'إلغاء'])('stops on %s', async label => {
    const { speaker } = await renderPhraseEditor(RECORDED);
    await pressButton('استماع');

    await pressButton(label);

    expect(speaker.openPlayerCount).toBe(0);
  });
});

describe('changing the text', () => {
  test('asks whether the recording still fits before it saves', async () => {
    const app = await renderPhraseEditor(RECORDED);

    await savePhraseText('ليلى');

    expect(screen.getByText('هل ما زال التسجيل مناسبًا؟')).toBeOnTheScreen();
    expect(getStoredPhrases(app)).toEqual([RECORDED]);
  });

  test.each([
    ['إبقاء التسجيل', RECORDED.recording],
    ['حفظ دونه', null],
  ])('saves the answer %s', async (answer, recording) => {
    const app = await renderPhraseEditor(RECORDED);
    await savePhraseText('ليلى');

    await pressButton(answer);

    expect(getStoredPhrases(app)).toMatchObject([
      { textAr: 'ليلى', recording },
    ]);
  });

  test('does not ask about a recording chosen for the new text', async () => {
    const app = await renderPhraseEditor(RECORDED);
    typePhraseText('ليلى');
    await chooseRecording(app);

    await pressButton('حفظ');

    expect(getStoredPhrases(app)[0].textAr).toBe('ليلى');
  });

  test('does not ask about a recording chosen before any text', async () => {
    const app = await renderPhraseEditor();
    await chooseRecording(app);

    await savePhraseText('ليلى');

    expect(getStoredPhrases(app)[0].recording).not.toBeNull();
  });
});
