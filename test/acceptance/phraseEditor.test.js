import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCustomPhrase } from '../fixtures/documents';
import { getStoredPhrases } from '../support/dataServices';
import {
  advanceTime,
  getButton,
  pressButton,
  pressRole,
  pressTestId,
} from '../support/interactions';
import {
  renderPhraseEditor,
  renderPhraseList,
  savePhraseText,
  typePhraseText,
} from '../support/phraseScreens';
import { installSystemBack } from '../support/systemEvents';

const TEA = createCustomPhrase('tea', { textAr: 'أريد شاي' });

describe('saving', () => {
  test('adds a phrase with the chosen category to the list', async () => {
    await renderPhraseEditor();

    await pressRole('radio', 'احتياجاتي');
    await savePhraseText('أريد شاي');

    expect(screen.getByTestId('custom-list-row')).toHaveTextContent(
      /أريد شاي.*احتياجاتي/,
    );
  });

  test('stores pasted text like typed text', async () => {
    const app = await renderPhraseEditor();

    await savePhraseText('\u200F أُرِيد\r\niPad\u200B 👩\u200D🦳 ');

    expect(getStoredPhrases(app)[0].textAr).toBe('أُرِيد iPad 👩\u200D🦳');
  });

  test('saves once on a double tap', async () => {
    const app = await renderPhraseEditor();
    typePhraseText('أريد شاي');
    const saveButton = screen.getByTestId('editor-save');

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime(0);

    expect(getStoredPhrases(app)).toHaveLength(1);
    expect(screen.getByTestId('custom-list-screen')).toBeOnTheScreen();
  });

  test('shows Save as busy during the write', async () => {
    const { storage } = await renderPhraseEditor();
    storage.pause();

    await savePhraseText('أريد شاي');

    expect(getButton('حفظ')).toBeBusy();
  });

  test('shows a failed write and keeps the text', async () => {
    const { storage } = await renderPhraseEditor();
    storage.shouldFailWrites = true;

    await savePhraseText('أريد شاي');

    expect(screen.getByRole('alert')).toHaveTextContent(/تعذّر حفظ التغيير/);
    expect(screen.getByDisplayValue('أريد شاي')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['blank', ' \n', /يُرجى كتابة نص/],
    ['too long', 'ب'.repeat(81), /أطول من 80 حرفًا/],
    ['duplicate', ' أريد  شاي', /هذه العبارة موجودة/],
  ])('refuses %s text with a message', async (_, text, expectedMessage) => {
    const app = await renderPhraseList([TEA]);
    await pressButton('إضافة عبارة');

    await savePhraseText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getStoredPhrases(app)).toEqual([TEA]);
  });

  test('removes the message once the text is corrected', async () => {
    await renderPhraseEditor();
    await savePhraseText('');

    typePhraseText('أريد شاي');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('counts only the characters that will be saved', async () => {
    await renderPhraseEditor();

    typePhraseText('\u200F شاي 🍵 ');

    expect(screen.getByText('5 من 80')).toBeOnTheScreen();
  });
});

describe('preview', () => {
  test('speaks the unsaved text', async () => {
    const { speaker } = await renderPhraseEditor(TEA);
    typePhraseText('أريد قهوة');

    await pressButton('استماع');

    expect(speaker.calls).toMatchObject([{ text: 'أريد قهوة' }]);
  });

  test('is neither logged nor counted', async () => {
    const { storage } = await renderPhraseEditor(TEA);

    await pressButton('استماع');
    await advanceTime(2000);

    expect(storage.getStoredDocument()).toMatchObject({
      log: [],
      usageCounts: [],
    });
  });

  test.each([
    [
      'a missing voice',
      speaker => speaker.setVoiceInstalled(false),
      /غير مثبّت/,
    ],
    ['a muted phone', speaker => speaker.setVolume(0), /مكتوم/],
  ])(
    'names %s as the cause of silence',
    async (_, silenceSpeaker, expected) => {
      const { speaker } = await renderPhraseEditor(TEA);
      silenceSpeaker(speaker);

      await pressButton('استماع');
      await advanceTime(2000);

      expect(screen.getByRole('alert')).toHaveTextContent(expected);
    },
  );
});

describe('leaving', () => {
  let pressSystemBack;

  beforeEach(() => {
    pressSystemBack = installSystemBack();
  });

  test.each([
    ['Cancel', () => pressButton('إلغاء')],
    ['the header arrow', () => pressButton('رجوع')],
    ['system Back', () => pressSystemBack()],
  ])('asks before %s drops an edit', async (_, leaveEditor) => {
    await renderPhraseEditor(TEA);
    await pressRole('radio', 'الوقت');

    await leaveEditor();

    expect(screen.getByText('تجاهل التغييرات؟')).toBeOnTheScreen();
  });

  test('keeps the edit when the carer continues editing', async () => {
    await renderPhraseEditor(TEA);
    typePhraseText('أريد قهوة');

    await pressButton('إلغاء');
    await pressTestId('dialog-cancel');

    expect(screen.getByDisplayValue('أريد قهوة')).toBeOnTheScreen();
  });

  test('returns to the unchanged list when the edit is discarded', async () => {
    await renderPhraseEditor(TEA);
    typePhraseText('أريد قهوة');

    await pressButton('إلغاء');
    await pressTestId('dialog-confirm');

    expect(screen.getByTestId('custom-list-row')).toHaveTextContent(/أريد شاي/);
  });

  test('does not ask when nothing changed', async () => {
    await renderPhraseEditor(TEA);

    await pressButton('إلغاء');

    expect(screen.getByTestId('custom-list-screen')).toBeOnTheScreen();
  });
});
