import { screen } from '@testing-library/react-native';
import { MESSAGE_WRITE_DELAY_MS } from '../../src/services/appActions';
import { createCustomPhrase } from '../fixtures/documents';
import {
  advanceTime,
  pressButton,
  pressButtons,
  pressTestId,
} from '../support/interactions';
import { renderSection } from '../support/renderApp';

const REPEAT_LABEL = 'إعادة النطق: أريد ماء';

async function requestWater(settings) {
  const app = await renderSection('basic_needs', { settings });
  await pressButtons(['أريد ماء']);
  return app;
}

test('the caption keeps showing the message with its English', async () => {
  await requestWater();

  await advanceTime(60000);

  expect(screen.getByTestId('message-caption')).toHaveTextContent(
    'أريد ماءI want water',
  );
});

test('the caption is Arabic only with the English line off', async () => {
  await requestWater({ englishLine: false });

  expect(screen.getByTestId('message-caption')).toHaveTextContent('أريد ماء');
});

test('a screen change removes the caption', async () => {
  await requestWater();

  await pressButton('رجوع');

  expect(screen.queryByTestId('message-caption')).toBeNull();
});

test('a tap on the caption repeats the message', async () => {
  const { speaker } = await requestWater();

  await pressButton(REPEAT_LABEL);

  expect(speaker.calls).toEqual([speaker.calls[0], speaker.calls[0]]);
});

test('a tap on the caption shows the message full-screen', async () => {
  await requestWater();

  await pressButton(REPEAT_LABEL);

  expect(screen.getByTestId('message-display')).toHaveTextContent(/أريد ماء/);
});

test('a repeat is not logged again', async () => {
  const { storage } = await requestWater();

  await pressButton(REPEAT_LABEL);
  await advanceTime(MESSAGE_WRITE_DELAY_MS);

  expect(storage.getStoredDocument().log).toHaveLength(1);
});

test('the one-handed caption is text and not a button', async () => {
  await requestWater({ oneHanded: true });

  expect(screen.getByTestId('message-caption')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: REPEAT_LABEL })).toBeNull();
});

test('the banner shows a phrase that is too long for its tile', async () => {
  const textAr =
    'أريد أن تتصلوا بابنتي وتطلبوا منها أن تحضر نظارتي والمصحف الكبير';
  await renderSection('mine', {
    document: { customPhrases: [createCustomPhrase('1', { textAr })] },
  });

  await pressButton(textAr);

  expect(screen.getByTestId('message-banner')).toHaveTextContent(textAr);
});

test('the pain display shows the sentence in Arabic-Indic digits and in English', async () => {
  await renderSection('pain');

  await pressTestId('pain-7');

  expect(screen.getByTestId('pain-display')).toHaveTextContent(
    /ألمي ٧ من ١٠My pain is 7 out of 10/,
  );
});

test('the close button ends the pain display early', async () => {
  await renderSection('pain');

  await pressButtons(['ألمي 7 من 10', 'إغلاق']);

  expect(screen.queryByTestId('pain-display')).toBeNull();
});
