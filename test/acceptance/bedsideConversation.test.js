import { screen } from '@testing-library/react-native';
import { createCustomPhrase } from '../fixtures/documents';
import {
  listTestIds,
  listTestIdsOnAllPages,
  pressButton,
  pressButtons,
} from '../support/interactions';
import { renderApp, renderSection } from '../support/renderApp';

test.each([
  ['answer_yes', ['نعم']],
  ['answer_no', ['لا']],
  ['help_call', ['ساعدوني']],
  ['bn_water', ['احتياجاتي', 'أريد ماء']],
  ['bn_toilet', ['احتياجاتي', 'أريد الحمّام']],
  ['bn_breathe', ['احتياجاتي', 'لا أستطيع التنفس']],
  ['fl_cold', ['مشاعري', 'أشعر بالبرد']],
  ['bp_head', ['جسمي', 'رأسي يؤلمني']],
  ['cv_thanks', ['محادثة', 'شكرًا']],
  ['pain_7', ['الألم', 'ألمي 7 من 10']],
])(
  'a fresh install speaks %s after the taps %j',
  async (clipName, buttonNames) => {
    const { speaker } = await renderApp();

    await pressButtons(buttonNames);

    expect(speaker.calls).toMatchObject([
      { audioSource: `standard/${clipName}.mp3` },
    ]);
  },
);

describe('Help', () => {
  test.each(['feelings', 'mine', 'pain', 'spell', 'yesno'])(
    'speaks at once from %s',
    async sectionId => {
      const { speaker } = await renderSection(sectionId);

      await pressButton('ساعدوني');

      expect(speaker.calls).toMatchObject([
        { audioSource: 'standard/help_call.mp3' },
      ]);
    },
  );

  test('opens the six urgent phrases', async () => {
    await renderApp();

    await pressButton('ساعدوني');

    expect(listTestIds(/^phrase-/)).toEqual([
      'phrase-bn_breathe',
      'phrase-ur_choking',
      'phrase-bp_chest',
      'phrase-ur_fell',
      'phrase-ur_weakness',
      'phrase-ur_nurse_now',
    ]);
  });

  test('keeps its caption over the urgent phrases', async () => {
    await renderApp();

    await pressButton('ساعدوني');

    expect(screen.getByTestId('message-caption')).toHaveTextContent(
      'ساعدونيHelp me',
    );
  });
});

describe('Most Used', () => {
  test('stays hidden after two uses', async () => {
    await renderSection('basic_needs');

    await pressButtons(['أريد ماء', 'أريد ماء', 'رجوع']);

    expect(screen.queryByText('الأكثر استخدامًا')).toBeNull();
  });

  test('learns a conversation phrase', async () => {
    await renderSection('conversation');

    await pressButtons(['شكرًا', 'شكرًا', 'شكرًا', 'رجوع']);

    expect(listTestIds(/^most-used-/)).toEqual(['most-used-cv_thanks']);
  });

  test('learns while the log is off', async () => {
    await renderSection('basic_needs', { settings: { logEnabled: false } });

    await pressButtons(['أريد ماء', 'أريد ماء', 'أريد ماء', 'رجوع']);

    expect(listTestIds(/^most-used-/)).toEqual(['most-used-bn_water']);
  });

  test('does not count yes, no, help or pain', async () => {
    const { storage } = await renderSection('pain');

    await pressButtons(['ألمي 2 من 10', 'إغلاق', 'نعم', 'لا', 'ساعدوني']);

    expect(storage.getStoredDocument().usageCounts).toEqual([]);
  });

  test('leads a paged Home, before Basic Needs and the Pain Scale', async () => {
    const usageCounts = [
      { phraseKey: 'fl_cold', count: 3, lastUsedAt: new Date().toISOString() },
    ];
    await renderApp({
      document: { usageCounts },
      settings: { oneHanded: true },
    });

    const testIds = await listTestIdsOnAllPages(/^(most-used|home)-/);

    expect(testIds.slice(0, 3)).toEqual([
      'most-used-fl_cold',
      'home-basic_needs',
      'home-pain',
    ]);
  });
});

describe('custom phrases', () => {
  const document = {
    customPhrases: [createCustomPhrase('1', { category: 'time' })],
  };

  test.each(['time', 'mine'])('show at the end of %s', async sectionId => {
    await renderSection(sectionId, { document });

    const testIds = await listTestIdsOnAllPages(/^phrase-/);

    expect(testIds.at(-1)).toBe('phrase-c:1');
  });

  test('an empty My Phrases says how a carer adds one', async () => {
    await renderSection('mine');

    expect(screen.getByText(/يضيفها المرافق/)).toBeOnTheScreen();
  });
});
