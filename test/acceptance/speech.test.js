import { screen } from '@testing-library/react-native';
import {
  createCustomPhrase,
  createRecordedPhrase,
} from '../fixtures/documents';
import {
  advanceTime,
  pressButton,
  pressButtons,
  pressTestId,
} from '../support/interactions';
import { renderApp, renderSection } from '../support/renderApp';

const document = {
  customPhrases: [createCustomPhrase('tea', { textAr: 'أريد شاي' })],
};

test('a new tap releases the clip in progress', async () => {
  const { speaker } = await renderApp();

  await pressButton('نعم');
  await pressButton('لا');

  expect(speaker.openPlayerCount).toBe(1);
});

test('the slow rate applies to clips', async () => {
  const { speaker } = await renderApp({ settings: { speechRate: 'slow' } });

  await pressButton('نعم');

  expect(speaker.calls).toMatchObject([{ engine: 'clip', rate: 0.75 }]);
});

test('the higher voice plays its own clips', async () => {
  const { speaker } = await renderApp({ settings: { voice: 'higher' } });

  await pressButton('لا');

  expect(speaker.calls).toMatchObject([
    { audioSource: 'higher/answer_no.mp3' },
  ]);
});

test.each(['yes', 'no'])('the %s tile speaks its answer', async answer => {
  const { speaker } = await renderSection('yesno');

  await pressTestId(`answer-${answer}`);

  expect(speaker.calls).toMatchObject([
    { audioSource: `standard/answer_${answer}.mp3` },
  ]);
});

test('a custom phrase uses the device voice', async () => {
  const { speaker } = await renderSection('mine', { document });

  await pressButton('أريد شاي');

  expect(speaker.calls).toMatchObject([{ engine: 'voice', text: 'أريد شاي' }]);
});

test('a custom phrase with a recording plays it', async () => {
  const phrase = createRecordedPhrase('1', 100);
  const { speaker, files } = await renderSection('mine', {
    document: { customPhrases: [phrase] },
  });

  await pressButton(phrase.textAr);

  expect(speaker.calls[0].audioSource.uri).toBe(
    files.getUri(`media/${phrase.recording.fileName}`),
  );
});

test('the device voice replaces a clip that fails', async () => {
  const { speaker } = await renderApp();
  speaker.setClipFailure(true);

  await pressButton('نعم');

  expect(speaker.calls).toMatchObject([{ engine: 'voice', text: 'نعم' }]);
});

test('the banner names a failed clip that no voice can replace', async () => {
  const { speaker } = await renderApp();
  speaker.setClipFailure(true);
  speaker.setVoiceInstalled(false);

  await pressButton('نعم');

  expect(screen.getByTestId('speech-error-banner')).toHaveTextContent(
    /نعم.*تعذّر تشغيل المقطع/,
  );
});

describe('without an Arabic voice', () => {
  async function speakSpelledWord(settings) {
    const app = await renderSection('spell', { settings });
    app.speaker.setVoiceInstalled(false);
    await pressButtons(['ش', 'ا', 'ي', 'نطق']);
    return app;
  }

  test('the banner keeps showing the text and the notice', async () => {
    await speakSpelledWord();

    await advanceTime(60000);

    expect(screen.getByTestId('speech-error-banner')).toHaveTextContent(
      /شاي.*الصوت العربي غير مثبّت على هذا الجهاز/,
    );
  });

  test('the next key removes the banner', async () => {
    await speakSpelledWord();

    await pressButton('مسافة');

    expect(screen.queryByTestId('speech-error-banner')).toBeNull();
  });

  test('the text is still logged', async () => {
    const { storage } = await speakSpelledWord();

    expect(storage.getStoredDocument().log).toMatchObject([{ text: 'شاي' }]);
  });

  test('the text is not logged while the log is off', async () => {
    const { storage } = await speakSpelledWord({ logEnabled: false });

    expect(storage.getStoredDocument().log).toEqual([]);
  });
});

describe('the volume warning', () => {
  test('shows on a muted phone', async () => {
    const { speaker } = await renderApp();
    speaker.setVolume(0);

    await pressButton('نعم');

    expect(screen.getByTestId('volume-warning')).toHaveTextContent(
      /نعم.*مكتوم/,
    );
  });

  test('uncovers the tiles after 6 s', async () => {
    const { speaker } = await renderApp();
    speaker.setVolume(0);

    await pressButton('نعم');
    await advanceTime(6000);

    expect(screen.queryByTestId('volume-warning')).toBeNull();
  });

  test('shows on the pain display, which covers the banner', async () => {
    const { speaker } = await renderSection('pain');
    speaker.setVolume(0);

    await pressTestId('pain-9');

    expect(screen.getByTestId('pain-display')).toHaveTextContent(/مكتوم/);
  });

  test('is absent at an audible volume', async () => {
    await renderApp();

    await pressButton('نعم');

    expect(screen.queryByTestId('volume-warning')).toBeNull();
  });
});
