import { screen } from '@testing-library/react-native';
import { createCustomPhrase, createRows } from '../fixtures/documents';
import { getStoredPhrases } from '../support/dataServices';
import {
  advanceTime,
  pressButton,
  pressElement,
  pressTestId,
  pressTestIds,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openEditorFromBoard() {
  await pressTestIds(['home-spell', 'letter-أ', 'letter-خ']);
  await pressTestId('spell-save');
}

async function renderEditorFromBoard(document) {
  const app = await renderApp({ document });
  await openEditorFromBoard();
  await advanceTime(500);
  return app;
}

test('Save stores the spelled text and returns to the board', async () => {
  const app = await renderEditorFromBoard();

  await pressTestId('editor-save');

  expect(getStoredPhrases(app)).toMatchObject([
    { textAr: 'أخ', category: 'mine' },
  ]);
  expect(screen.getByTestId('spell-speak')).toBeOnTheScreen();
});

test('Cancel returns to the board with the strip intact', async () => {
  await renderEditorFromBoard();

  await pressTestId('editor-cancel');

  expect(screen.getByTestId('spell-text')).toHaveTextContent(/أخ/);
});

test('offers no system picker and no other carer screen', async () => {
  await renderEditorFromBoard();

  const labels = screen
    .getAllByRole('button')
    .map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['رجوع', 'استماع', 'اختيار رمز', 'إلغاء', 'حفظ']);
});

test('warns of a missing voice without a way to the sound check', async () => {
  const { speaker } = await renderApp();
  speaker.setVoiceInstalled(false);

  await openEditorFromBoard();

  expect(screen.getByTestId('missing-voice-notice')).toBeOnTheScreen();
  expect(screen.queryByLabelText('فحص الصوت')).toBeNull();
});

describe('the editor, which opens under the finger,', () => {
  const queryChooserTitle = () =>
    screen.queryByRole('header', { name: 'اختيار رمز' });

  beforeEach(async () => {
    await renderApp();
    await openEditorFromBoard();
  });

  test('ignores a tap within its first 400 ms', async () => {
    await advanceTime(399);
    await pressButton('اختيار رمز');

    expect(queryChooserTitle()).not.toBeOnTheScreen();
  });

  test('accepts a tap after 400 ms', async () => {
    await advanceTime(400);
    await pressButton('اختيار رمز');

    expect(queryChooserTitle()).toBeOnTheScreen();
  });
});

test('a double tap on Save does not say No on the board underneath', async () => {
  const { speaker } = await renderEditorFromBoard();
  const position = { originY: 760 };

  await pressElement(screen.getByTestId('editor-save'), position);
  await advanceTime(200);
  await pressElement(screen.getByTestId('toolbar-no'), position);

  expect(speaker.calls).toEqual([]);
});

test('Save names the limit when 500 phrases exist', async () => {
  await renderEditorFromBoard({
    customPhrases: createRows(500, createCustomPhrase),
  });

  await pressTestId('editor-save');

  expect(screen.getByRole('alert')).toHaveTextContent(/500 عبارة/);
});

test('the display stays on in the editor', async () => {
  const { keepAwake } = await renderEditorFromBoard();

  expect(keepAwake.isActive).toBe(true);
});

test('the display stays on after the editor closes', async () => {
  const { keepAwake } = await renderEditorFromBoard();

  await pressTestId('editor-cancel');

  expect(keepAwake.isActive).toBe(true);
});
