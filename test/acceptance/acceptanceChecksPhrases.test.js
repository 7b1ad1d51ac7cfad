import { screen } from '@testing-library/react-native';
import { createCustomPhrase } from '../fixtures/documents';
import {
  listTestIdsOnAllPages,
  pressButton,
  pressButtons,
  pressTestId,
} from '../support/interactions';
import {
  renderPhraseEditor,
  renderPhraseList,
  savePhraseText,
} from '../support/phraseScreens';

const TEA = createCustomPhrase('tea', { textAr: 'أريد شاي', category: 'time' });
const TEA_TEST_ID_PATTERN = /c:tea|custom-list-row/;

describe('check 10: My Phrases', () => {
  test('lists an added phrase', async () => {
    await renderPhraseEditor();

    await savePhraseText('أريد شاي');

    expect(screen.getByTestId('custom-list-row')).toHaveTextContent(/أريد شاي/);
  });

  test('lists the edited text', async () => {
    await renderPhraseEditor(TEA);

    await savePhraseText('أريد قهوة');

    expect(screen.getByTestId('custom-list-row')).toHaveTextContent(
      /أريد قهوة/,
    );
  });

  describe.each([
    ['the list', []],
    ['Most Used', ['رجوع', 'رجوع']],
    ['My Phrases on Home', ['رجوع', 'رجوع', 'عباراتي']],
    ['its category', ['رجوع', 'رجوع', 'الوقت']],
  ])('%s', (_, buttonNames) => {
    beforeEach(async () => {
      await renderPhraseList([TEA], {
        usageCounts: [
          { phraseKey: 'c:tea', count: 5, lastUsedAt: TEA.createdAt },
        ],
      });
    });

    test('shows a saved phrase', async () => {
      await pressButtons(buttonNames);

      expect(await listTestIdsOnAllPages(TEA_TEST_ID_PATTERN)).toHaveLength(1);
    });

    test('does not show it after its deletion', async () => {
      await pressButton('حذف: أريد شاي');
      await pressTestId('dialog-confirm');
      await pressButtons(buttonNames);

      expect(await listTestIdsOnAllPages(TEA_TEST_ID_PATTERN)).toEqual([]);
    });
  });
});
