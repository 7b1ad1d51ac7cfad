import {
  createDraft,
  deleteCustomPhrase,
  upsertCustomPhrase,
  validateDraftText,
} from './customPhrases';

const TEA = { ...createDraft('أريد شاي'), id: 'tea' };
const RADIO = { ...createDraft('أريد المذياع'), id: 'radio' };

describe('validateDraftText', () => {
  test.each([
    ['only invisible characters', ' \u200F\n', 'text_blank'],
    ['only diacritics', '\u064E\u0651 \u064F', 'text_blank'],
    ['only a diacritic on a tatweel', '\u0640\u064E', 'text_blank'],
    ['only the presentation form of a diacritic', '\uFE76', 'text_blank'],
    ['one letter with a diacritic', 'بَ', null],
    ['one character', 'آ', null],
    ['80 characters inside outer spaces', ` ${'ب'.repeat(80)} `, null],
    ['80 emoji', '😀'.repeat(80), null],
    ['81 characters', 'ب'.repeat(81), 'text_too_long'],
    ['a pasted copy of a custom phrase', '\u200Fأريد\nشاي ', 'text_duplicate'],
  ])('validates text with %s', (_, text, expectedErrorCode) => {
    expect(validateDraftText(createDraft(text), [TEA])).toBe(expectedErrorCode);
  });

  test('does not treat an edited phrase as its own duplicate', () => {
    expect(validateDraftText(TEA, [TEA])).toBeNull();
  });

  test('refuses the text of a bundled phrase in its own category', () => {
    const draft = { ...createDraft('أريد ماء'), category: 'basic_needs' };

    expect(validateDraftText(draft, [])).toBe('text_bundled');
  });

  test('accepts the text of a bundled phrase in another category', () => {
    expect(validateDraftText(createDraft('أريد ماء'), [])).toBeNull();
  });
});

describe('upsertCustomPhrase', () => {
  test('appends a new phrase', () => {
    const document = upsertCustomPhrase({ customPhrases: [TEA] }, RADIO);

    expect(document.customPhrases).toEqual([TEA, RADIO]);
  });

  test('keeps the index of an edited phrase', () => {
    const edited = { ...TEA, textAr: 'أريد قهوة' };

    const document = upsertCustomPhrase(
      { customPhrases: [TEA, RADIO] },
      edited,
    );

    expect(document.customPhrases).toEqual([edited, RADIO]);
  });
});

test('deleteCustomPhrase removes only that phrase and its usage count', () => {
  const log = [{ phraseKey: 'c:tea', text: TEA.textAr }];
  const document = {
    customPhrases: [TEA, RADIO],
    usageCounts: [{ phraseKey: 'c:tea' }, { phraseKey: 'c:radio' }],
    log,
  };

  expect(deleteCustomPhrase(document, 'tea')).toEqual({
    customPhrases: [RADIO],
    usageCounts: [{ phraseKey: 'c:radio' }],
    log,
  });
});
