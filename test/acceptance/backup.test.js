import { screen } from '@testing-library/react-native';
import { readFileSync } from 'fs';

import { strings } from '../../src/i18n/strings';
import fullFixture from '../fixtures/documentV1Full.json';
import {
  createCustomPhrase,
  createDocument,
  createLogEntry,
} from '../fixtures/documents';
import {
  advanceTime,
  openSettings,
  pressButton,
  pressRole,
  pressTestId,
} from '../support/interactions';
import { createFakeStorage } from '../fakes/fakeStorage';
import { renderApp } from '../support/renderApp';

const labels = strings.backup;
const BACKUP_BYTES = readFileSync('test/fixtures/backupV1.nabra');
const CURRENT_DOCUMENT = createDocument({
  customPhrases: [createCustomPhrase('current')],
  log: [createLogEntry('current', { text: 'رسالة خاصة' })],
});

async function openBackupScreen(options = { document: CURRENT_DOCUMENT }) {
  const app = await renderApp(options);
  await openSettings();
  await pressTestId('settings-backup');
  return app;
}

function pickFile({ files, pickers }, content) {
  pickers.selectNext(files.addCachedFile('picked', content));
  return pressTestId('backup-import');
}

async function exportFile({ sharing }) {
  await pressTestId('backup-export');
  return Buffer.from(sharing.sharedFiles[0].bytes);
}

/** Picks a backup whose second read stays pending until the result is called. */
async function pickSlowFile(app) {
  const { readUriRange } = app.files;
  let resume;
  const resumed = new Promise(resolve => {
    resume = resolve;
  });
  jest
    .spyOn(app.files, 'readUriRange')
    .mockImplementationOnce(readUriRange)
    .mockImplementationOnce((...range) =>
      resumed.then(() => readUriRange(...range)),
    );
  await pickFile(app, BACKUP_BYTES);
  return () => {
    resume();
    return advanceTime(100);
  };
}

test('says what a backup holds when there are no custom phrases', async () => {
  await openBackupScreen({});

  expect(screen.getByText(labels.emptyHint)).toBeOnTheScreen();
});

test('shares one dated file', async () => {
  const { sharing } = await openBackupScreen();

  await pressTestId('backup-export');

  expect(sharing.sharedFiles).toMatchObject([
    { fileName: 'nabra-backup-2027-01-09.nabra' },
  ]);
});

test('says that the backup is ready', async () => {
  await openBackupScreen();

  await pressTestId('backup-export');

  expect(screen.getByText(labels.results.exported)).toBeOnTheScreen();
});

test('leaves the log out by default', async () => {
  const app = await openBackupScreen();

  expect(String(await exportFile(app))).not.toContain('رسالة خاصة');
});

test('includes the log when the carer ticks it', async () => {
  const app = await openBackupScreen();

  await pressRole('checkbox', labels.includeLog);

  expect(String(await exportFile(app))).toContain('رسالة خاصة');
});

describe('the note that the log was left out', () => {
  test('follows a default export', async () => {
    await exportFile(await openBackupScreen());

    expect(screen.getByText(labels.logOmitted)).toBeOnTheScreen();
  });

  test('is absent when the carer ticks the log', async () => {
    const app = await openBackupScreen();
    await pressRole('checkbox', labels.includeLog);

    await exportFile(app);

    expect(screen.queryByText(labels.logOmitted)).toBeNull();
  });

  test('is absent when the export fails', async () => {
    const { sharing } = await openBackupScreen();
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('EIO'));

    await pressTestId('backup-export');

    expect(screen.queryByText(labels.logOmitted)).toBeNull();
  });
});

test('says what a backup holds and what it replaces', async () => {
  await pickFile(await openBackupScreen(), BACKUP_BYTES);

  expect(screen.getByLabelText(`${labels.phrases}: 2`)).toBeOnTheScreen();
  expect(screen.getByText(labels.formatReplacement(1))).toBeOnTheScreen();
  expect(screen.getByText(labels.formatLogReplacement(5, 1))).toBeOnTheScreen();
});

test('says that the current log stays when the backup has none', async () => {
  const app = await openBackupScreen();

  await pickFile(app, await exportFile(app));

  expect(screen.getByText(labels.logKept)).toBeOnTheScreen();
});

test('restores a backup once the carer confirms', async () => {
  const app = await openBackupScreen();
  await pickFile(app, BACKUP_BYTES);

  await pressTestId('dialog-confirm');

  expect(screen.getByText(labels.results.restored)).toBeOnTheScreen();
  expect(app.storage.getStoredDocument().settings).toEqual(
    fullFixture.settings,
  );
});

test('changes nothing when the carer declines', async () => {
  const app = await openBackupScreen();
  await pickFile(app, BACKUP_BYTES);

  await pressTestId('dialog-cancel');

  expect(screen.getByText(labels.results.cancelled)).toBeOnTheScreen();
  expect(app.storage.getStoredDocument()).toEqual(CURRENT_DOCUMENT);
});

test('deletes the picked copy when the carer declines', async () => {
  const app = await openBackupScreen();
  await pickFile(app, BACKUP_BYTES);
  expect(app.files.listCachedNames()).toEqual(['picked']);

  await pressTestId('dialog-cancel');

  expect(app.files.listCachedNames()).toEqual([]);
});

test('says that nothing changed when the picker is cancelled', async () => {
  await openBackupScreen();

  await pressTestId('backup-import');

  expect(screen.getByText(labels.results.cancelled)).toBeOnTheScreen();
});

test('names the cause when it refuses a file', async () => {
  await pickFile(await openBackupScreen(), BACKUP_BYTES.subarray(0, 100));

  expect(screen.getByRole('alert')).toHaveTextContent(labels.results.truncated);
});

test('shows progress during long work', async () => {
  await pickSlowFile(await openBackupScreen());

  expect(
    screen.getByRole('progressbar', { name: labels.stages.verifying }),
  ).toBeOnTheScreen();
});

test('disables export during long work', async () => {
  await pickSlowFile(await openBackupScreen());

  expect(screen.getByTestId('backup-export')).toBeDisabled();
});

test('stops long work when the carer cancels', async () => {
  const finishRead = await pickSlowFile(await openBackupScreen());

  await pressButton(strings.common.cancel);
  await finishRead();

  expect(screen.getByText(labels.results.cancelled)).toBeOnTheScreen();
});

test('deletes the picked copy when the carer leaves during long work', async () => {
  const app = await openBackupScreen();
  const finishRead = await pickSlowFile(app);

  await pressButton(strings.common.back);
  await finishRead();

  expect(app.files.listCachedNames()).toEqual([]);
});

test('explains that there is no backup while the stored data is not open', async () => {
  await openBackupScreen({ storage: createFakeStorage('{"version":2}') });

  expect(screen.getByText(labels.readOnly)).toBeOnTheScreen();
  expect(screen.getByTestId('backup-export')).toBeDisabled();
});
