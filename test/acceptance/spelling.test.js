import { screen, within } from '@testing-library/react-native';
import { createLogEntry } from '../fixtures/documents';
import {
  getButton,
  listTestIds,
  openSettings,
  pressButton,
  pressButtons,
  pressTestId,
} from '../support/interactions';
import { renderSection } from '../support/renderApp';

const FIRST_GROUP = 'ا ب ت ث ج ح';

function getStrip() {
  return screen.getByTestId('spell-text');
}

test('the board has the 28 letters, the hamza forms, ة and ى', async () => {
  await renderSection('spell');

  const letters = listTestIds(/^letter-/).map(testId => testId.at(-1));

  expect(letters.join('')).toBe('ابتثجحخدذرزسشصضطظعغفقكلمنهويءأإآؤئةى');
});

test('Space separates two words', async () => {
  await renderSection('spell');

  await pressButtons(['ي', 'ا', 'مسافة', 'ر', 'ب']);

  expect(getStrip()).toHaveTextContent('يا رب');
});

test('Speak stays disabled after only a space', async () => {
  await renderSection('spell');

  await pressButton('مسافة');

  expect(getButton('نطق')).toBeDisabled();
});

test('Delete removes the last letter', async () => {
  await renderSection('spell');

  await pressButtons(['ش', 'ا', 'حذف']);

  expect(getStrip()).toHaveTextContent('ش');
});

test('Clear empties the strip', async () => {
  await renderSection('spell');

  await pressButtons(['ش', 'ا', 'مسح الكل']);

  expect(getStrip()).toHaveTextContent('');
});

test('Clear can be undone', async () => {
  await renderSection('spell');

  await pressButtons(['ش', 'ا', 'مسح الكل', 'تراجع']);

  expect(getStrip()).toHaveTextContent('شا');
});

test('Undo recovers a cleared word after a stray letter and a second Clear', async () => {
  await renderSection('spell');

  await pressButtons([
    'ش',
    'ا',
    'مسح الكل',
    'ب',
    'مسح الكل',
    'تراجع',
    'حذف',
    'تراجع',
  ]);

  expect(getStrip()).toHaveTextContent('شا');
});

test('the Save key shows that the text was saved', async () => {
  await renderSection('spell');

  await pressButtons(['ش', 'ا', 'ي', 'حفظ كعبارة', 'حفظ']);

  expect(getButton('محفوظة')).toBeDisabled();
});

test('the strip survives leaving the board', async () => {
  await renderSection('spell');

  await pressButtons(['ش', 'رجوع', 'الحروف']);

  expect(getStrip()).toHaveTextContent('ش');
});

test('Save passes the text to the Phrase Editor', async () => {
  await renderSection('spell');

  await pressButtons(['ش', 'ا', 'ي', 'حفظ كعبارة']);

  expect(screen.getByTestId('editor-text')).toHaveDisplayValue('شاي');
});

describe('one-handed', () => {
  const settings = { oneHanded: true };

  test('a letter takes its group and then the letter', async () => {
    await renderSection('spell', { settings });

    await pressButtons([FIRST_GROUP, 'ح', FIRST_GROUP, 'ب']);

    expect(getStrip()).toHaveTextContent('حب');
  });

  test('Back from the letters returns to the groups', async () => {
    await renderSection('spell', { settings });

    await pressButtons([FIRST_GROUP, 'رجوع']);

    expect(getButton(FIRST_GROUP)).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  const log = [
    createLogEntry('1', { source: 'spell', text: 'زنجبيلية', phraseKey: null }),
  ];

  test('fill three slots on an empty strip', async () => {
    await renderSection('spell');

    expect(screen.getAllByRole('button', { name: /^اقتراح: / })).toHaveLength(
      3,
    );
  });

  test("put the speaker's own word first", async () => {
    await renderSection('spell', { document: { log } });

    await pressButton('ز');

    expect(
      within(screen.getByTestId('suggestion-0')).getByText('زنجبيلية'),
    ).toBeOnTheScreen();
  });

  test('complete the word and add its space', async () => {
    await renderSection('spell', { document: { log } });

    await pressButtons(['ز', 'ن', 'اقتراح: زنجبيلية', 'ب']);

    expect(getStrip()).toHaveTextContent('زنجبيلية ب');
  });

  test('forget an own word when the log is cleared', async () => {
    await renderSection('spell', { document: { log } });
    await pressButtons(['ز', 'ن']);
    expect(screen.getByText('زنجبيلية')).toBeOnTheScreen();

    await openSettings();
    await pressTestId('settings-log');
    await pressTestId('log-clear');
    await pressTestId('dialog-confirm');
    await pressButtons(['رجوع', 'رجوع']);

    expect(screen.queryByText('زنجبيلية')).toBeNull();
  });
});
