import { screen } from '@testing-library/react-native';

import { strings } from '../../src/i18n/strings';
import fullFixture from '../fixtures/documentV1Full.json';
import {
  openSettings,
  pressButton,
  pressTestId,
  pressTestIds,
} from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

const { results } = strings.backup;

async function answerEraseDialog(testID) {
  await openSettings();
  await pressButton(strings.storage.erase.title);
  await pressTestId(testID);
}

test('advises making a backup before it erases', async () => {
  await renderApp({ document: fullFixture });
  await openSettings();

  await pressButton(strings.storage.erase.title);

  expect(
    screen.getByText(strings.storage.erase.backupAdvice),
  ).toBeOnTheScreen();
});

test('erases the stored data once the carer confirms', async () => {
  const { storage, files } = await renderApp({ document: fullFixture });

  await answerEraseDialog('dialog-confirm');

  expect(screen.getByText(results.erased)).toBeOnTheScreen();
  expect(storage.getStoredText()).toBeNull();
  expect(files.listPaths()).toEqual([]);
});

test('keeps everything when the carer cancels', async () => {
  const { storage } = await renderApp({ document: fullFixture });

  await answerEraseDialog('dialog-cancel');

  expect(storage.getStoredDocument()).toEqual(fullFixture);
});

test('empties the spelling strip', async () => {
  await renderApp();
  await pressTestIds(['home-spell', 'letter-ب', 'toolbar-back']);

  await answerEraseDialog('dialog-confirm');
  await pressButton(strings.common.back);
  await pressTestId('home-spell');

  expect(screen.getByTestId('spell-speak')).toBeDisabled();
});

test('shows no loss notice at the next launch', async () => {
  const app = await renderApp({ document: fullFixture });
  await answerEraseDialog('dialog-confirm');

  await restartApp(app);

  expect(screen.queryByTestId('storage-notice')).toBeNull();
});

test('warns that data remains when a file cannot be deleted', async () => {
  const { files } = await renderApp({ document: fullFixture });
  jest.spyOn(files, 'deleteAll').mockRejectedValue(new Error('EIO'));

  await answerEraseDialog('dialog-confirm');

  expect(screen.getByRole('alert')).toHaveTextContent(results.erase_failed);
});
