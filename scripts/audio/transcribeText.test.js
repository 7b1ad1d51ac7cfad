const { formatTranscription } = require('./phoneSet');
const { transcribeText } = require('./transcribeText');

function getTranscription(speechText) {
  return formatTranscription(transcribeText(speechText));
}

test.each([
  ['long vowels', 'سَاعِدُونِي', 's aa E i d uu n ii'],
  ['alif maqsura as a long vowel', 'مَتَى', 'm a t aa'],
  ['dagger alif as a long vowel', 'هٰذَا', 'h aa th aa'],
  ['madda as hamza and a long vowel', 'آلَامِي', 'ah aa l aa m ii'],
  ['a long vowel written with sukun', 'فِيْ', 'f ii'],
  ['a diphthong', 'يَوْمْ', 'y a w m'],
  ['ya with shadda as a consonant', 'هَدِيَّتِي', 'h a d i yy a t ii'],
  ['a geminate digraph', 'رَشَّ', 'r a chh a'],
  ['fathatan without its alif', 'غَدًا', 'g a d a n'],
  ['fathatan typed on the alif', 'غَداً', 'g a d a n'],
  ['dammatan', 'يَدٌ', 'y a d ua n'],
  ['kasratan', 'يَدٍ', 'y a d ia n'],
  ['plural waw without its alif', 'ذَهَبُوا', 'th a h a b uu'],
  ['alif after a consonantal waw', 'دَعَوَا', 'd a E a w aa'],
  ['vowelled ta marbuta as t', 'سَنَةُ', 's a n a t u'],
  ['pausal ta marbuta as silent', 'سَنَةْ', 's a n a'],
  ['a lowered vowel before a final consonant', 'مِنْ', 'm ia n'],
  ['a plain vowel before a final geminate', 'سِنّ', 's i nn'],
  ['a pre-emphatic vowel', 'سَاقِي', 's AA q ii'],
  ['lowering in preference to emphasis', 'يَنْطِقْ', 'y a n T ia q'],
  ['the article before a moon letter', 'الْبَابْ', 'ah a l b aa b'],
  ['the article before a sun letter', 'الطَّبِيبْ', 'ah a TT a b ii b'],
  ['the article before lam', 'اللَّيْلْ', 'ah a ll a y l'],
  ['the article after bi', 'بِالْجُوعْ', 'b i l j uu E'],
  ['the article after li', 'لِلنَّوْمْ', 'l i nn a w m'],
  ['the article after wa', 'وَالْبَابْ', 'w a l b aa b'],
  ['a relative pronoun after wa', 'وَالَّذِي', 'w a ll a th ii'],
  ['a long vowel after a root waw', 'وَالِدِي', 'w aa l i d ii'],
  ['initial hamzat al-wasl', 'اِثْنَانْ', 'ah i ^ n aa n'],
  ['medial hamzat al-wasl', 'فِي الصَّبَاحْ', 'f i | SS a b aa H'],
  ['tanwin before wasl', 'أَلَمٌ الْآنَ', 'ah a l a m u n i | l ah aa n a'],
])('transcribes %s', (_, speechText, expected) => {
  expect(getTranscription(speechText)).toBe(expected);
});

test.each([
  ['before', 'رَد\u0651\u064E'],
  ['after', 'رَد\u064E\u0651'],
])('accepts shadda %s the vowel', (_, speechText) => {
  expect(getTranscription(speechText)).toBe('r a dd a');
});

test('accepts a decomposed hamza', () => {
  expect(getTranscription('رَأْسِي'.normalize('NFD'))).toBe('r a ah s ii');
});

test('ignores extra whitespace', () => {
  expect(getTranscription(' لَا  لَا\n')).toBe('l aa | l aa');
});

test.each([
  ['an unvowelled word', 'أُرِيدُ ماء', 'ماء'],
  ['a missing sukun', 'أَشعُرُ', 'أَشعُرُ'],
  ['an unmarked ending before another word', 'أُرِيد مَاءً', 'أُرِيد'],
  ['an unmarked medial ta marbuta', 'جِهَة الْيَسَارْ', 'جِهَة'],
  ['an unvowelled root lam before shadda', 'مَلفِّي', 'مَلفِّي'],
  ['a sun letter without shadda', 'بِالتَعَبْ', 'بِالتَعَبْ'],
  ['an unvowelled initial alif', 'اثْنَانْ', 'اثْنَانْ'],
  ['an alif after kasra', 'مِائَةْ', 'مِائَةْ'],
  ['a missing helping vowel', 'كَمْ السَّاعَةْ', 'كَمْ'],
])('names the word with %s', (_, speechText, word) => {
  expect(() => transcribeText(speechText)).toThrow(
    `Incomplete vowelling in "${word}"`,
  );
});

test.each(['7', '؟', 'x'])('rejects the character %s', character => {
  expect(() => transcribeText(`لِي${character}`)).toThrow(
    `Unsupported character "${character}" in "لِي${character}"`,
  );
});

test('rejects two vowels on one letter', () => {
  expect(() => transcribeText('ل\u064E\u0650')).toThrow(
    'Conflicting vowel marks',
  );
});

test('rejects a blank speech text', () => {
  expect(() => transcribeText(' ')).toThrow('The speech text is empty.');
});
