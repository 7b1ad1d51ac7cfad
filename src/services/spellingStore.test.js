import { createSpellingStore } from './spellingStore';

function createFilledStore(letterCount) {
  const store = createSpellingStore();
  [...'ب'.repeat(letterCount)].forEach(store.appendLetter);
  return store;
}

test('accepts the 80th character', () => {
  expect(createFilledStore(80).getState()).toMatchObject({
    text: 'ب'.repeat(80),
    isLimitReached: false,
  });
});

test('refuses the 81st character and reports the limit', () => {
  expect(createFilledStore(81).getState()).toMatchObject({
    text: 'ب'.repeat(80),
    isLimitReached: true,
  });
});

test('refuses a suggestion that would pass the limit', () => {
  const store = createFilledStore(77);
  store.appendSpace();

  store.acceptSuggestion('الطبيب');

  expect(store.getState().text).toHaveLength(78);
});

test('keeps one space between words', () => {
  const store = createFilledStore(1);

  store.appendSpace();
  store.appendSpace();

  expect(store.getState().text).toBe('ب ');
});
