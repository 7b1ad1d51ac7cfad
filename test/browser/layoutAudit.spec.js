import { expect } from '@playwright/test';
import { LETTER_GROUPS, LETTERS } from '../../src/domain/alphabet';
import { computeFrameLayout } from '../../src/domain/layout/frameLayout';
import { computeSpellingLayout } from '../../src/domain/layout/keyLayout';
import {
  BUNDLED_PHRASES,
  PAIN_MESSAGES,
  PHRASE_CATEGORIES,
} from '../../src/domain/phraseCatalog';
import { createCustomPhrase } from '../fixtures/documents';
import { openApp } from './support/app';
import { auditSteps, REMAINING_PAGES } from './support/layoutAuditor';
import { test } from './support/test';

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

function listSpellingSteps(viewport, insets, settings) {
  const frame = computeFrameLayout({
    windowSize: viewport,
    insets: { ...insets, left: 0, right: 0 },
    hasToolbar: true,
    ...settings,
  });
  const isGrouped = computeSpellingLayout(frame).alphabetGrid === null;
  const groupSteps = LETTER_GROUPS.flatMap(letters => [
    `group-${letters[0]}`,
    `letter-${letters.at(-1)}`,
  ]);
  return [...Array(5).fill('suggestion-0'), ...(isGrouped ? groupSteps : [])];
}

function listSteps(spellingSteps) {
  // On Home, this button returns to the first page.
  const back = 'toolbar-back';
  return [
    [...PHRASE_CATEGORIES, 'yesno', 'conversation'].flatMap(id => [
      `home-${id}`,
      REMAINING_PAGES,
      back,
      back,
    ]),
    ['toolbar-help', 'phrase-ur_weakness', REMAINING_PAGES, back, back],
    ['home-pain', 'pain-10', 'display-close', back, back],
    ['home-spell', ...spellingSteps, REMAINING_PAGES, back, back],
    ['home-mine', 'phrase-c:long'],
  ].flat();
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

        const { faults, reachedTestIds } = await auditSteps(
          page,
          listSteps(listSpellingSteps(viewport, insets, settings)),
          { insets, settings, truncatableText: TEXT_OF_80_CHARACTERS },
        );

        expect(faults).toEqual([]);
        expect(reachedTestIds).toEqual(
          expect.arrayContaining(EXPECTED_TEST_IDS),
        );
      });
    }
  }
}

test('long Most Used labels show whole on a one-page Home at 375 x 667', async ({
  page,
}) => {
  const options = { insets: { top: 20, bottom: 0 }, settings: { fontStep: 3 } };
  await page.setViewportSize({ width: 375, height: 667 });
  await openApp(page, { document, ...options });

  const { faults, reachedTestIds } = await auditSteps(page, [], {
    ...options,
    truncatableText: TEXT_OF_80_CHARACTERS,
  });

  expect(faults).toEqual([]);
  expect(reachedTestIds).toContain('home-numbers');
});

for (const [expectedFault, css] of [
  ['is clipped', '[dir=auto] { padding-top: 60px !important }'],
  ['is broken across lines', '[dir=auto] { width: 20px }'],
  ['overlaps', 'button { margin: -12px !important }'],
  ['is only', 'button { height: 40px !important }'],
  ['is outside the safe area', '#root { translate: 0 20px }'],
]) {
  test(`the audit reports "${expectedFault}" on a damaged layout`, async ({
    page,
  }) => {
    const options = { insets: DEVICES[2].insets, settings: { fontStep: 3 } };
    await openApp(page, options);
    await page.addStyleTag({ content: css });

    const { faults } = await auditSteps(page, [], options);

    expect(faults).toContainEqual(expect.stringContaining(expectedFault));
  });
}
