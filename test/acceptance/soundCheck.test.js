import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceTime,
  getButton,
  openSettings,
  pressButton,
  pressTestId,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PLAY_CLIP = 'تشغيل عبارة';
const TRY_VOICE = 'تجربة صوت الجهاز';
const IDLE = 'لم تبدأ التجربة';
const BUSY = 'جارٍ التشغيل';
const PASSED = 'اكتمل التشغيل';
const FAILED = 'تعذّر التشغيل';

let speaker;

beforeEach(async () => {
  ({ speaker } = await renderApp());
  await openSettings();
  await pressTestId('settings-sound-check');
});

async function runCheck(buttonName) {
  await pressButton(buttonName);
  await advanceTime(1000);
}

function expectCardText(checkName, text) {
  expect(screen.getByTestId(`sound-check-${checkName}`)).toHaveTextContent(
    text,
    { exact: false },
  );
}

test('plays nothing until a button is pressed', () => {
  expectCardText('clip', IDLE);
  expectCardText('voice', IDLE);
  expect(speaker.calls).toEqual([]);
});

describe.each([
  ['clip', PLAY_CLIP],
  ['voice', TRY_VOICE],
])('the %s check', (engine, buttonName) => {
  test('is busy while it plays', async () => {
    await pressButton(buttonName);

    expectCardText(engine, BUSY);
    expect(getButton(buttonName)).toBeBusy();
  });

  test('passes when playback completes', async () => {
    await runCheck(buttonName);

    expect(speaker.calls).toMatchObject([{ engine }]);
    expectCardText(engine, PASSED);
  });
});

test('a broken clip fails although the device voice replaces it', async () => {
  speaker.setClipFailure(true);

  await runCheck(PLAY_CLIP);

  expectCardText('clip', FAILED);
});

test('a check that the other one interrupts returns to idle', async () => {
  await pressButton(PLAY_CLIP);

  await runCheck(TRY_VOICE);

  expectCardText('clip', IDLE);
});

test('says when no Arabic voice is installed', async () => {
  speaker.setVoiceInstalled(false);

  await runCheck(TRY_VOICE);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'الصوت العربي غير مثبّت على هذا الجهاز',
  );
});

test('says when the installed voice does not respond', async () => {
  speaker.setSpeechFailure(true);

  await runCheck(TRY_VOICE);

  expectCardText('voice', 'لا يستجيب');
});

test('passes once the missing voice has been installed', async () => {
  speaker.setVoiceInstalled(false);
  await runCheck(TRY_VOICE);

  speaker.setVoiceInstalled(true);
  await runCheck(TRY_VOICE);

  expectCardText('voice', PASSED);
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  [0, 'مكتوم أو منخفض جدًا'],
  [0.5, 'مناسب'],
  [null, 'غير معروف'],
])('follows a volume of %p with «%s»', async (volume, expectedText) => {
  speaker.setVolume(volume);

  await advanceTime(1000);

  expectCardText('volume', expectedText);
});

test('gives the installation steps of this platform only', () => {
  const step = screen.getByText(/في إعدادات الجهاز/);

  expect(step).toHaveTextContent(
    Platform.select({
      android: /تحويل النص إلى كلام/,
      ios: /تسهيلات الاستخدام/,
    }),
  );
});

test('advises trying the voice in flight mode', () => {
  expect(screen.getByText(/وضع الطيران/)).toBeOnTheScreen();
});
