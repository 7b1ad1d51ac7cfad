import fc from 'fast-check';

import { isSamePhraseText, normalizePhraseText } from './phraseText';

test.each([
  ['outer spaces', '  أريد شاي\u00A0'],
  ['repeated spaces and tabs', 'أريد \t شاي'],
  ['line breaks', 'أريد\r\nشاي\u2028'],
  ['direction marks', '\u200F\u202Bأريد\u061C \u2067شاي\u2069\u202C\u200E'],
  ['zero-width characters', '\uFEFFأر\u200Cيد \u200B ش\u200Dاي\u2060'],
  ['control characters', 'أريد\u0000\u0085شاي'],
  ['presentation forms', '\uFE83\uFEAD\uFEF3\uFEAA \uFEB7\uFE8E\uFEF1'],
])('normalizes pasted text with %s to the typed text', (_, pastedText) => {
  expect(normalizePhraseText(pastedText)).toBe('أريد شاي');
});

test.each([
  ['diacritics', 'أُحِبُّكُمْ جِدًّا'],
  ['Latin letters and punctuation', 'أين الـ iPad؟ <b>&'],
  ['a joined family emoji', '👨\u200D👩\u200D👧'],
  ['a joined emoji with a skin tone', '👩🏽\u200D⚕\uFE0F'],
  ['a joined emoji with a variation selector', '❤\uFE0F\u200D🩹'],
])('keeps %s', (_, text) => {
  expect(normalizePhraseText(text)).toBe(text);
});

test('normalizes text with only invisible characters to an empty string', () => {
  expect(normalizePhraseText(' \u200D\u200F\n\u200B')).toBe('');
});

test('leaves normalized text unchanged when it is saved again', () => {
  const unit = fc.constantFrom(
    ...'اَa👩🏽\uFE0F\u200D\u200F\u200B\uFEFB\uFC5E \n',
  );

  fc.assert(
    fc.property(fc.string({ unit }), text => {
      const normalizedText = normalizePhraseText(text);
      expect(normalizePhraseText(normalizedText)).toBe(normalizedText);
    }),
  );
});

test('treats diacritics typed in either order as the same text', () => {
  expect(isSamePhraseText('ب\u0651\u064E', 'ب\u064E\u0651')).toBe(true);
});

test('treats different diacritics as different text', () => {
  expect(isSamePhraseText('أحبكَ', 'أحبكِ')).toBe(false);
});
