import phrases from '../data/phrases.json';
import {
  BUNDLED_MESSAGES,
  BUNDLED_PHRASES,
  findEnglishText,
  PHRASE_CATEGORIES,
} from './phraseCatalog';

test('the five categories hold 86 phrases', () => {
  const counts = PHRASE_CATEGORIES.map(
    category => phrases.filter(phrase => phrase.category === category).length,
  );

  expect(counts).toEqual([30, 18, 18, 9, 11]);
  expect(phrases).toHaveLength(86);
});

test.each(PHRASE_CATEGORIES)(
  'the rows of %s are sorted by order, from 1',
  category => {
    const orders = phrases
      .filter(phrase => phrase.category === category)
      .map(phrase => phrase.order);

    expect(orders).toEqual(orders.map((_, index) => index + 1));
  },
);

test.each(['text', 'textEn', 'audioFile'])(
  'no two messages share a %s',
  field => {
    const values = new Set(BUNDLED_MESSAGES.map(message => message[field]));

    expect(values.size).toBe(BUNDLED_MESSAGES.length);
  },
);

test('no two phrases share a pictogram', () => {
  const icons = new Set(BUNDLED_PHRASES.map(phrase => phrase.picture.icon));

  expect(icons.size).toBe(BUNDLED_PHRASES.length);
});

test('a text that is not bundled has no English', () => {
  expect(findEnglishText({ text: 'أريد قهوة' })).toBeNull();
});
