import { screen } from '@testing-library/react-native';
import { strings } from '../../src/i18n/strings';
import {
  createCustomPhrase,
  createRecordedPhrase,
} from '../fixtures/documents';
import { getStoredPhrases } from '../support/dataServices';
import {
  openSettings,
  pressButton,
  pressTestId,
} from '../support/interactions';
import { savePhraseText, typePhraseText } from '../support/phraseScreens';
import { renderApp } from '../support/renderApp';
import { installAppState } from '../support/systemEvents';

const { list, voice } = strings.phraseEditor;
const TEXT_PHRASE = createCustomPhrase('1');
const RECORDED_PHRASE = createRecordedPhrase('2', 1024);

const countWarnings = () =>
  screen.queryAllByTestId('missing-voice-notice').length;

async function renderListWithoutVoice(customPhrases) {
  const app = await renderApp({ document: { customPhrases } });
  app.speaker.setVoiceInstalled(false);
  await openSettings();
  await pressTestId('settings-phrases');
  return app;
}

async function renderEditorWithoutVoice(phrase) {
  const app = await renderListWithoutVoice([phrase]);
  await pressButton(list.formatEditLabel(phrase.textAr));
  return app;
}

describe('without an Arabic voice, the phrase list', () => {
  test('warns once for all phrases without a recording', async () => {
    await renderListWithoutVoice([
      TEXT_PHRASE,
      RECORDED_PHRASE,
      createCustomPhrase('3'),
    ]);

    expect(countWarnings()).toBe(1);
  });

  test('does not warn when every phrase has a recording', async () => {
    await renderListWithoutVoice([RECORDED_PHRASE]);

    expect(countWarnings()).toBe(0);
  });

  test('leads to the sound check', async () => {
    await renderListWithoutVoice([TEXT_PHRASE]);

    await pressButton(strings.soundCheck.title);

    expect(screen.getByTestId('sound-check-voice')).toBeOnTheScreen();
  });

  test('stops warning after a voice is installed during the sound check', async () => {
    const { speaker } = await renderListWithoutVoice([TEXT_PHRASE]);
    await pressButton(strings.soundCheck.title);

    speaker.setVoiceInstalled(true);
    await pressButton(strings.common.back);

    expect(countWarnings()).toBe(0);
  });

  test('stops warning when the app returns to the foreground with a voice', async () => {
    const changeAppState = installAppState();
    const { speaker } = await renderListWithoutVoice([TEXT_PHRASE]);

    speaker.setVoiceInstalled(true);
    await changeAppState('active');

    expect(countWarnings()).toBe(0);
  });
});

describe('without an Arabic voice, the editor', () => {
  test('warns instead of saying that the device reads the text', async () => {
    await renderEditorWithoutVoice(TEXT_PHRASE);

    expect(screen.getByText(voice.missingVoiceWarning)).toBeOnTheScreen();
    expect(screen.queryByText(voice.deviceHint)).toBeNull();
  });

  test('does not warn about a phrase with a recording', async () => {
    await renderEditorWithoutVoice(RECORDED_PHRASE);

    expect(countWarnings()).toBe(0);
  });

  test('says how to make a recording', async () => {
    await renderEditorWithoutVoice(TEXT_PHRASE);

    expect(screen.getByText(voice.importInstructions)).toBeOnTheScreen();
  });

  test('still saves', async () => {
    const app = await renderEditorWithoutVoice(TEXT_PHRASE);

    await savePhraseText('أريد شاي');

    expect(getStoredPhrases(app)).toMatchObject([{ textAr: 'أريد شاي' }]);
  });

  test('keeps the typed text during the sound check', async () => {
    await renderEditorWithoutVoice(TEXT_PHRASE);
    typePhraseText('أريد شاي');

    await pressButton(strings.soundCheck.title);
    await pressButton(strings.common.back);

    expect(screen.getByTestId('editor-text')).toHaveDisplayValue('أريد شاي');
  });
});
