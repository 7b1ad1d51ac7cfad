import { findCliticCompletions } from './clitics';
import { indexOwnWords } from './ownWords';

function composeWords(knownWords, prefixKey) {
  const { vocabulary } = indexOwnWords(knownWords);
  return findCliticCompletions(vocabulary, prefixKey).map(({ word }) => word);
}

test('و attaches to a verb', () => {
  expect(composeWords(['أشرب'], 'واش')).toEqual(['وأشرب']);
});

test('و does not attach to another conjunction', () => {
  expect(composeWords(['ولكن'], 'وو')).toEqual([]);
});

test('و attaches to a noun that begins with و', () => {
  expect(composeWords(['وسادة', 'الوسادة'], 'وو')).toEqual(['ووسادة']);
});

test('و precedes a preposition', () => {
  expect(composeWords(['الماء'], 'وبال')).toEqual(['وبالماء']);
});

test('ب attaches to a possessive noun', () => {
  expect(composeWords(['نظارتي', 'النظارة'], 'بن')).toEqual(['بنظارتي']);
});

test('ب does not attach to a verb', () => {
  expect(composeWords(['أشرب'], 'باش')).toEqual([]);
});

test('ل elides the alif of the article', () => {
  expect(composeWords(['الطبيب'], 'لل')).toEqual(['للطبيب']);
});

test('ل before a definite noun in ل writes two ل, not three', () => {
  expect(composeWords(['اللحم'], 'لل')).toEqual(['للحم']);
});

test.each(['التهاب', 'الآن', 'ألم'])(
  'the start of %s is not the article',
  word => {
    expect(composeWords([word], 'لل')).toEqual([]);
  },
);

test.each([
  [['غد'], 'وغ'],
  [['عين', 'العين'], 'لع'],
  [['خيل', 'الخيل'], 'بخ'],
])('%j and %s do not compose an insult', (knownWords, prefixKey) => {
  expect(composeWords(knownWords, prefixKey)).toEqual([]);
});
