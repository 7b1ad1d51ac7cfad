import fc from 'fast-check';
import { applySuggestion, createWordPredictor } from './wordPredictor';

function suggestWords(text, ownTexts = []) {
  return createWordPredictor(ownTexts).suggestWords(text);
}

describe('suggestions from the lexicon', () => {
  test('an empty strip offers sentence openings', () => {
    expect(suggestWords('')).toEqual(['أريد', 'هل', 'لا']);
  });

  test('the first letters of a word offer its completion', () => {
    expect(suggestWords('بطان')).toContain('بطانية');
  });

  test('a space offers the next word', () => {
    expect(suggestWords('العلاج ')[0]).toBe('الطبيعي');
  });

  test('the word before the previous one changes the next word', () => {
    expect(suggestWords('جزاك الله ')[0]).toBe('خيرا');
    expect(suggestWords('بارك الله ')[0]).toBe('فيك');
  });

  test('an unknown word is still followed by three suggestions', () => {
    expect(suggestWords('ظظظ ')).toHaveLength(3);
  });

  test('a care word precedes a general word', () => {
    expect(suggestWords('ظظظ المم')[0]).toMatch(/^الممر/);
  });

  test('a skipped suggestion stays ahead of rare words', () => {
    expect(suggestWords('وسا')[0]).toBe('وسادة');
  });

  test('letters that begin no word offer nothing', () => {
    expect(suggestWords('ظظظ')).toEqual([]);
  });

  test('a skipped suggestion gives its slot to another likely word', () => {
    const skippedWord = suggestWords('أريد ا').find(word =>
      word.startsWith('ال'),
    );

    expect(skippedWord).toBeDefined();
    expect(suggestWords('أريد ال')).not.toContain(skippedWord);
  });

  test('a skipped suggestion stays when it is by far the likeliest word', () => {
    expect(suggestWords('أر')).toContain('أريد');
  });
});

describe('matching', () => {
  test.each([
    ['hamza on alif', 'اسنان', 'أسناني'],
    ['madda', 'القرا', 'القرآن'],
    ['hamza on waw', 'يولمن', 'يؤلمني'],
    ['hamza on yaa', 'عايلت', 'عائلتي'],
    ['taa marbuta', 'بطانيه', 'بطانية'],
    ['alif maqsura', 'مستشفي', 'مستشفى'],
    ['diacritics and tatweel', 'بَطّـان', 'بطانية'],
  ])('ignores %s', (_, text, expectedWord) => {
    expect(suggestWords(text)).toContain(expectedWord);
  });

  test.each([
    ['والكوليس', 'والكوليسترول'],
    ['بالكوليس', 'بالكوليسترول'],
    ['للكوليس', 'للكوليسترول'],
    ['كوليس', 'الكوليسترول'],
  ])('%s offers %s', (text, expectedWord) => {
    expect(suggestWords(text)).toEqual([expectedWord]);
  });
});

describe("the speaker's own words", () => {
  test('an own word precedes the lexicon', () => {
    expect(suggestWords('أريد ك', ['أحب كنافة أمي'])[0]).toBe('كنافة');
  });

  test('an own word pair sets the next word', () => {
    expect(suggestWords('أريد ', ['أريد كنافة'])[0]).toBe('كنافة');
  });

  test('unrelated own words leave the next word to the lexicon', () => {
    expect(suggestWords('أشعر ', ['أحب كنافة أمي'])).toEqual(
      suggestWords('أشعر '),
    );
  });

  test('a frequent own word precedes a rarer one', () => {
    const ownTexts = ['أين هيثم', 'أين هيثم', 'أين هيثم', 'أين هيفاء'];

    expect(suggestWords('هي', ownTexts)[0]).toBe('هيثم');
  });

  test('a recent own word precedes an older one', () => {
    expect(suggestWords('هي', ['أين هيثم', 'أين هيفاء'])[0]).toBe('هيفاء');
  });

  test('an own text adds a word that the lexicon lacks', () => {
    expect(suggestWords('هيث')).toEqual([]);
    expect(suggestWords('هيث', ['أين هيثم'])).toEqual(['هيثم']);
  });

  test('a name keeps its spelling where a lexicon word matches it', () => {
    expect(suggestWords('من', ['أين منى'])[0]).toBe('منى');
  });

  test('punctuation, emoji and diacritics are not part of an own word', () => {
    expect(suggestWords('هيث', ['«هَيْثَم»😀، تعال!'])).toEqual(['هيثم']);
  });

  test('digits and Latin words are never offered', () => {
    expect(suggestWords('', ['12', 'WiFi', '٣٠'])).toEqual(suggestWords(''));
  });

  test.each([
    ['أين هيثم', 'لهيث', 'لهيثم'],
    ['اتصل بهيثم', 'هيث', 'هيثم'],
    ['أريد كنافة', 'الكنا', 'الكنافة'],
  ])('after "%s", %s offers %s', (ownText, text, expectedWord) => {
    expect(suggestWords(text, [ownText])).toContain(expectedWord);
  });
});

describe('arbitrary input', () => {
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...'الوبمنأةي  .؟َ7x😀^\n'),
  });

  test('gives at most three distinct words', () => {
    fc.assert(
      fc.property(textArbitrary, fc.array(textArbitrary), (text, ownTexts) => {
        const words = suggestWords(text, ownTexts);

        expect(words).toEqual([...new Set(words)].slice(0, 3));
      }),
    );
  });

  test('gives the same words whatever was on the strip before', () => {
    const predictor = createWordPredictor([]);

    fc.assert(
      fc.property(textArbitrary, text => {
        expect(predictor.suggestWords(text)).toEqual(suggestWords(text));
      }),
    );
  });
});

describe('applySuggestion', () => {
  test('starts an empty strip', () => {
    expect(applySuggestion('', 'أريد')).toBe('أريد ');
  });

  test('replaces the unfinished word', () => {
    expect(applySuggestion('أريد بَطا', 'بطانية')).toBe('أريد بطانية ');
  });

  test('appends after a space', () => {
    expect(applySuggestion('أريد ', 'ماء')).toBe('أريد ماء ');
  });

  test('keeps the text before a punctuation mark', () => {
    expect(applySuggestion('نعم،شك', 'شكرا')).toBe('نعم،شكرا ');
  });
});
