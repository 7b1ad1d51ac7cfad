import { screen, within } from '@testing-library/react-native';
import {
  createCustomPhrase,
  createLogEntry,
  createRecordedPhrase,
  createRows,
} from '../fixtures/documents';
import { getStoredPhrases } from '../support/dataServices';
import {
  advanceTime,
  getButton,
  pressButton,
  pressTestId,
} from '../support/interactions';
import {
  renderPhraseEditor,
  renderPhraseList,
  savePhraseText,
} from '../support/phraseScreens';

const PHRASE = { ...createRecordedPhrase('1', 1024), category: 'feelings' };

async function deletePhrase({ textAr }) {
  await pressButton(`حذف: ${textAr}`);
  await pressTestId('dialog-confirm');
}

test('shows an empty state without custom phrases', async () => {
  await renderPhraseList();

  expect(screen.getByText('لا توجد عبارات خاصة بعد')).toBeOnTheScreen();
});

test('lists the newest phrase first', async () => {
  await renderPhraseList([createCustomPhrase('0'), PHRASE]);

  const [firstRow] = screen.getAllByTestId('custom-list-row');

  expect(firstRow).toHaveTextContent(/عبارة 1/);
});

test('shows the category of a phrase', async () => {
  await renderPhraseList([PHRASE]);

  expect(screen.getByTestId('custom-list-row')).toHaveTextContent(
    /عبارة 1.*مشاعري/,
  );
});

test('shows the recording badge only on a phrase with a recording', async () => {
  await renderPhraseList([createCustomPhrase('0'), PHRASE]);

  const [recordedRow, plainRow] = screen.getAllByTestId('custom-list-row');

  expect(recordedRow).toHaveTextContent(/مشاعري.*تسجيل/);
  expect(within(plainRow).queryByText('تسجيل')).toBeNull();
});

test('shows how much of the media limit is used', async () => {
  await renderPhraseList([createRecordedPhrase('1', 2.5 * 1024 * 1024)]);

  expect(screen.getByText(/2\.5 من 50 ميغابايت/)).toBeOnTheScreen();
});

test('keeps a phrase whose deletion is cancelled', async () => {
  const app = await renderPhraseList([PHRASE]);

  await pressButton(`حذف: ${PHRASE.textAr}`);
  await pressTestId('dialog-cancel');

  expect(getStoredPhrases(app)).toEqual([PHRASE]);
});

test('deleting a phrase removes its usage count and keeps its log entries', async () => {
  const entry = createLogEntry('1', { source: 'custom', phraseKey: 'c:1' });
  const { storage } = await renderPhraseList([PHRASE], {
    usageCounts: [{ phraseKey: 'c:1', count: 3, lastUsedAt: entry.spokenAt }],
    log: [entry],
  });

  await deletePhrase(PHRASE);

  expect(storage.getStoredDocument()).toMatchObject({
    customPhrases: [],
    usageCounts: [],
    log: [entry],
  });
});

test('deleting a phrase deletes its media', async () => {
  const { files } = await renderPhraseList([PHRASE]);

  await deletePhrase(PHRASE);

  expect(await files.listFiles('media')).toEqual([]);
});

test('keeps the row and shows the cause when the deletion cannot be stored', async () => {
  const { storage } = await renderPhraseList([PHRASE]);
  storage.shouldFailWrites = true;

  await deletePhrase(PHRASE);

  expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر حفظ التغيير/);
  expect(screen.getByText(PHRASE.textAr)).toBeOnTheScreen();
});

describe('Add, which lies under the Save of the editor,', () => {
  beforeEach(async () => {
    await renderPhraseEditor();
    await savePhraseText('أريد شاي');
  });

  test('ignores a tap within 400 ms of saving', async () => {
    await advanceTime(399);
    await pressButton('إضافة عبارة');

    expect(screen.getByTestId('custom-list-screen')).toBeOnTheScreen();
  });

  test('opens the editor after 400 ms', async () => {
    await advanceTime(400);
    await pressButton('إضافة عبارة');

    expect(screen.getByTestId('editor-screen')).toBeOnTheScreen();
  });
});

describe('with 500 phrases', () => {
  const phrases = createRows(500, createCustomPhrase);

  test('disables adding and names the limit', async () => {
    await renderPhraseList(phrases);

    expect(getButton('إضافة عبارة')).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent(/500 عبارة/);
  });

  test('enables adding after a deletion', async () => {
    await renderPhraseList(phrases);

    await deletePhrase(phrases.at(-1));

    expect(getButton('إضافة عبارة')).toBeEnabled();
  });

  test('renders only three rows in the first frame', async () => {
    await renderPhraseList(phrases);

    expect(screen.getAllByTestId('custom-list-row').length).toBe(3);
  });
});
