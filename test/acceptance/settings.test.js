import { screen } from '@testing-library/react-native';
import { audioClips } from '../../src/assets/audioClips';
import { lightPalette } from '../../src/theme/palettes';
import {
  createCustomPhrase,
  createLogEntry,
  createRows,
} from '../fixtures/documents';
import {
  advanceTime,
  openSettings,
  pressRole,
  pressTestId,
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

async function renderSettings(options) {
  const app = await renderApp(options);
  await openSettings();
  return app;
}

function expectRowText(testID, text) {
  expect(screen.getByTestId(testID)).toHaveTextContent(text, { exact: false });
}

describe('switches', () => {
  test.each([
    ['darkTheme', 'الوضع الداكن', false],
    ['englishLine', 'الترجمة الإنجليزية', false],
    ['keepAwake', 'إبقاء الشاشة مضاءة', false],
    ['oneHanded', 'يد واحدة', true],
    ['yesNoOnly', 'نعم / لا فقط', true],
    ['vibration', 'الاهتزاز عند اللمس', false],
    ['logEnabled', 'حفظ الرسائل في السجل', false],
  ])('a press on %s survives a restart', async (setting, name, checked) => {
    const app = await renderSettings();

    await pressRole('switch', name);
    await advanceTime(1000);
    await restartApp(app);
    await openSettings();

    expect(app.storage.getStoredDocument().settings[setting]).toBe(checked);
    expect(screen.getByRole('switch', { name, checked })).toBeOnTheScreen();
  });

  test('the light theme applies at once', async () => {
    await renderSettings();

    await pressRole('switch', 'الوضع الداكن');

    expect(screen.getByTestId('settings-screen')).toHaveStyle({
      backgroundColor: lightPalette.background,
    });
  });

  test('the Yes/No mode row says how to get back', async () => {
    await renderSettings();

    expectRowText('setting-yesNoOnly', 'الضغط على الترس ثانيتين');
  });
});

describe('hand side', () => {
  test('is offered once one-handed mode is on, left by default', async () => {
    await renderSettings();
    expect(screen.queryByRole('radio', { name: 'اليسرى' })).toBeNull();

    await pressRole('switch', 'يد واحدة');

    expect(screen.getByRole('radio', { name: 'اليسرى' })).toBeChecked();
  });
});

test.each([
  ['handSide', 'right', 'اليمنى'],
  ['speechRate', 'slow', 'بطيئة'],
  ['voice', 'higher', 'الأعلى'],
])('choosing %s %s is stored', async (setting, value, name) => {
  const { storage } = await renderSettings({ settings: { oneHanded: true } });

  await pressRole('radio', name);
  await advanceTime(1000);

  expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(storage.getStoredDocument().settings[setting]).toBe(value);
});

describe('voice sample', () => {
  test.each([
    ['الأعلى', 'higher', 1],
    ['بطيئة', 'standard', 0.75],
  ])(
    'choosing «%s» plays the %s voice at rate %p',
    async (name, voice, rate) => {
      const { speaker } = await renderSettings();

      await pressRole('radio', name);

      const audioSource = audioClips[voice]['cv_greeting.mp3'];
      expect(speaker.calls).toEqual([{ engine: 'clip', audioSource, rate }]);
    },
  );

  test('is neither logged nor counted', async () => {
    const { storage } = await renderSettings();

    await pressRole('radio', 'الأعلى');
    await advanceTime(1000);

    expect(storage.getStoredDocument()).toMatchObject({
      log: [],
      usageCounts: [],
    });
  });

  test('says so when it cannot play', async () => {
    const { speaker } = await renderSettings();
    speaker.setClipFailure(true);
    speaker.setVoiceInstalled(false);

    await pressRole('radio', 'الأعلى');

    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر تشغيل المقطع/);
  });

  test('warns when the phone is muted', async () => {
    const { speaker } = await renderSettings();
    speaker.setVolume(0);

    await pressRole('radio', 'الأعلى');
    await advanceTime(1000);

    expect(screen.getByRole('alert')).toHaveTextContent(/مكتوم/);
  });
});

describe('links', () => {
  test.each([
    ['settings-log', 'سجل الاستخدام'],
    ['settings-phrases', 'عباراتي'],
    ['settings-backup', 'النسخ الاحتياطي'],
    ['settings-sound-check', 'فحص الصوت'],
    ['settings-about', 'عن التطبيق'],
  ])('%s opens «%s»', async (testID, name) => {
    await renderSettings();

    await pressTestId(testID);

    expect(screen.getByRole('header', { name })).toBeOnTheScreen();
  });

  test('the log row counts the messages since local midnight', async () => {
    const log = [
      new Date(2027, 0, 8, 23, 59),
      new Date(2027, 0, 9, 0, 0),
      new Date(2027, 0, 9, 10, 0),
    ].map((date, index) =>
      createLogEntry(`${index}`, { spokenAt: date.toISOString() }),
    );

    await renderSettings({ document: { log } });

    expectRowText('settings-log', 'رسالتان اليوم');
  });

  test('the log row says when recording is off', async () => {
    await renderSettings({ settings: { logEnabled: false } });

    expectRowText('settings-log', 'حفظ الرسائل متوقف');
  });

  test('the log row shows English until the English line is off', async () => {
    await renderSettings();
    expectRowText('settings-log', 'Usage log');

    await pressRole('switch', 'الترجمة الإنجليزية');

    expect(screen.queryByText('Usage log')).toBeNull();
  });

  test('the My Phrases row counts the custom phrases', async () => {
    const customPhrases = createRows(3, createCustomPhrase);

    await renderSettings({ document: { customPhrases } });

    expectRowText('settings-phrases', '3 عبارات');
  });
});
