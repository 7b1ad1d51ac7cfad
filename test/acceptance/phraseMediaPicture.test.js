import { screen } from '@testing-library/react-native';
import { getStoredPhrases } from '../support/dataServices';
import {
  advanceTime,
  getButton,
  pressButton,
  pressRole,
  pressTestId,
} from '../support/interactions';
import { renderPhraseEditor, savePhraseText } from '../support/phraseScreens';

function choosePhoto({ files, pickers }) {
  pickers.selectNext(files.addCachedFile('resized.jpg', 'pixels'));
  return pressButton('اختيار صورة');
}

async function choosePictogram(label) {
  await pressButton('اختيار رمز');
  await pressRole('radio', label);
}

/** The picker stays open until the returned function is called. */
async function openPendingPicker({ files, pickers }) {
  let resolveSelection;
  pickers.selectNext(
    new Promise(resolve => {
      resolveSelection = resolve;
    }),
  );
  await pressButton('اختيار صورة');
  return () => {
    resolveSelection(files.addCachedFile('resized.jpg', 'pixels'));
    return advanceTime(0);
  };
}

test('saves a pictogram from the chooser', async () => {
  const app = await renderPhraseEditor();

  await choosePictogram('بنت');
  await savePhraseText('سارة');

  expect(getStoredPhrases(app)[0].picture).toEqual({
    type: 'pictogram',
    icon: 'girl',
  });
});

test('keeps only the last of two chosen photos', async () => {
  const app = await renderPhraseEditor();

  await choosePhoto(app);
  await choosePhoto(app);
  await savePhraseText('سارة');

  const [{ picture }] = getStoredPhrases(app);
  expect(await app.files.listFiles('media')).toEqual([picture.fileName]);
  expect(app.files.listCachedNames()).toEqual([]);
});

test.each([
  ['removed', () => pressButton('إزالة الصورة')],
  ['replaced by a pictogram', () => choosePictogram('بنت')],
])('deletes a photo that is %s', async (_, dropPhoto) => {
  const app = await renderPhraseEditor();
  await choosePhoto(app);

  await dropPhoto();

  expect(await app.files.listFiles('media')).toEqual([]);
});

test('deletes the photo of a discarded draft', async () => {
  const app = await renderPhraseEditor();
  await choosePhoto(app);

  await pressButton('إلغاء');
  await pressTestId('dialog-confirm');

  expect(await app.files.listFiles('media')).toEqual([]);
});

test('saves the photo on the retry after a failed write', async () => {
  const app = await renderPhraseEditor();
  await choosePhoto(app);
  app.storage.shouldFailWrites = true;
  await savePhraseText('سارة');
  app.storage.shouldFailWrites = false;

  await pressTestId('editor-save');

  const [{ picture }] = getStoredPhrases(app);
  expect(await app.files.readText(`media/${picture.fileName}`)).toBe('pixels');
});

test('keeps the picture and shows no error when the picker is cancelled', async () => {
  await renderPhraseEditor();
  await choosePictogram('بنت');

  await pressButton('اختيار صورة');

  expect(screen.getByText('رمز جاهز')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('names the cause when the photo cannot be decoded', async () => {
  const { pickers } = await renderPhraseEditor();
  pickers.failNext();

  await pressButton('اختيار صورة');

  expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر فتح الصورة/);
});

test('disables Save while a photo is being imported', async () => {
  await openPendingPicker(await renderPhraseEditor());

  expect(getButton('اختيار صورة')).toBeBusy();
  expect(getButton('حفظ')).toBeDisabled();
});

test('deletes a photo that arrives after the editor has closed', async () => {
  const app = await renderPhraseEditor();
  const finishSelection = await openPendingPicker(app);
  await pressButton('إلغاء');

  await finishSelection();

  expect(await app.files.listFiles('media')).toEqual([]);
});
