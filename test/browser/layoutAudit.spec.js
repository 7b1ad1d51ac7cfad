import { expect, test } from '@playwright/test';
import { LETTER_GROUPS, LETTERS } from '../../src/domain/alphabet';
import {
  BUNDLED_PHRASES,
  PAIN_MESSAGES,
  PHRASE_CATEGORIES,
} from '../../src/domain/phraseCatalog';
import { createCustomPhrase } from '../fixtures/documents';
import { openApp } from './support/app';
import { createLayoutAuditor } from './support/layoutAuditor';

const DEVICES = [
  { width: 320, height: 640, insets: { top: 24, bottom: 48 } },
  { width: 360, height: 800, insets: { top: 32, bottom: 24 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 800, height: 1280, insets: { top: 24, bottom: 48 } },
  { width: 1280, height: 800, insets: { top: 24, bottom: 48 } },
];
const HAND_SETTINGS = {
  'two-handed': { oneHanded: false },
  'left-handed': { oneHanded: true, handSide: 'left' },
  'right-handed': { oneHanded: true, handSide: 'right' },
};
const TEXT_OF_80_CHARACTERS =
  'أريد أن تتصلوا بابنتي وتطلبوا منها أن تحضر نظارتي والمصحف الكبير إلى المستشفى لي';
const MOST_USED_KEYS = [
  'bn_privacy',
  'bn_brush_teeth',
  'cv_yes_no_easier',
  'ur_weakness',
  'nm_10',
  'c:long',
];

const document = {
  customPhrases: [
    createCustomPhrase('long', {
      textAr: TEXT_OF_80_CHARACTERS,
      category: 'time',
    }),
  ],
  usageCounts: MOST_USED_KEYS.map(phraseKey => ({
    phraseKey,
    count: 5,
    lastUsedAt: '2027-01-06T10:00:00.000Z',
  })),
};
const EXPECTED_TEST_IDS = [
  ...BUNDLED_PHRASES.map(phrase => `phrase-${phrase.phraseKey}`),
  ...MOST_USED_KEYS.map(phraseKey => `most-used-${phraseKey}`),
  ...PAIN_MESSAGES.map(message => `pain-${message.painLevel}`),
  ...LETTERS.map(letter => `letter-${letter}`),
  ...['phrase-c:long', 'answer-yes', 'answer-no', 'spell-speak', 'spell-save'],
];

async function visitSpellingBoard({
  hasControl,
  tapControl,
  visitRemainingPages,
}) {
  await tapControl('home-spell');
  for (let wordCount = 0; wordCount < 5; wordCount += 1) {
    await tapControl('suggestion-0');
  }
  if (hasControl('group-ا')) {
    for (const letters of LETTER_GROUPS) {
      await tapControl(`group-${letters[0]}`);
      await tapControl(`letter-${letters.at(-1)}`);
    }
  }
  await visitRemainingPages();
  await tapControl('toolbar-back');
}

async function visitSpeakerScreens(page, auditor) {
  const { auditScreen, tapControl, visitRemainingPages } = auditor;

  // On Home, the first toolbar button returns to the first page.
  async function returnToFirstPage() {
    await tapControl('toolbar-back');
    await tapControl('toolbar-back');
  }

  await auditScreen();
  for (const sectionId of [...PHRASE_CATEGORIES, 'yesno', 'conversation']) {
    await tapControl(`home-${sectionId}`);
    await visitRemainingPages();
    await tapControl('toolbar-back');
  }

  await tapControl('toolbar-help');
  await tapControl('phrase-ur_weakness');
  await visitRemainingPages();
  await returnToFirstPage();

  await tapControl('home-pain');
  await tapControl('pain-10');
  await tapControl('display-close');
  await returnToFirstPage();

  await visitSpellingBoard(auditor);
  await tapControl('toolbar-back');

  await tapControl('home-mine');
  await tapControl('phrase-c:long');
  await page.getByTestId(/-banner$/).waitFor();
  await auditScreen();
}

for (const { insets, ...viewport } of DEVICES) {
  for (const fontStep of [1, 3, 5]) {
    for (const [handName, handSettings] of Object.entries(HAND_SETTINGS)) {
      test(`layout at ${viewport.width} x ${viewport.height}, font step ${fontStep}, ${handName}`, async ({
        page,
      }) => {
        const settings = { fontStep, ...handSettings };
        await page.setViewportSize(viewport);
        await openApp(page, { document, settings, insets });
        const auditor = createLayoutAuditor(page, {
          insets,
          settings,
          truncatableText: TEXT_OF_80_CHARACTERS,
        });

        await visitSpeakerScreens(page, auditor);

        expect([...auditor.faults]).toEqual([]);
        expect(
          EXPECTED_TEST_IDS.filter(
            testId => !auditor.reachedTestIds.has(testId),
          ),
        ).toEqual([]);
      });
    }
  }
}
