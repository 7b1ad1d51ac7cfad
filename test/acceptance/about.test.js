import { screen } from '@testing-library/react-native';
import packageManifest from '../../package.json';
import { openSettings, pressTestId } from '../support/interactions';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await openSettings();
  await pressTestId('settings-about');
});

test.each([
  ['it is not medical advice', /لا يغني عن الاستشارة الطبية/],
  ['it does not replace the call bell', /لا يغني عن جرس الاستدعاء/],
  ['data leaves only in a shared file', /إلا حين يشارك المرافق ملفًا/],
  ['the voice is synthetic', /الصوت اصطناعي/],
  ['the Arabic is not yet reviewed', /ناطق أصلي بالعربية ولا أخصائي نطق/],
])('says that %s', (_, expectedText) => {
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the same version as package.json', () => {
  expect(
    screen.getByText(`الإصدار ${packageManifest.version}`),
  ).toBeOnTheScreen();
});

test.each([
  ['ara_norm_ziad_hts', 'GPL-3.0'],
  ['Arabic Speech Corpus', 'CC BY 4.0'],
  ['IBM Plex Sans Arabic', 'OFL 1.1'],
  ['Fluent Emoji', 'MIT'],
  ['Lucide', 'ISC'],
  ['hermitdave/FrequencyWords', 'CC BY-SA 4.0'],
  ['React Native, React, Expo', 'MIT'],
])('credits %s under %s', (name, licence) => {
  expect(screen.getByTestId(`credit-${name}`)).toHaveTextContent(licence, {
    exact: false,
  });
});
