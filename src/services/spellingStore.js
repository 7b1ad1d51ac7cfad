import { createStore } from 'zustand/vanilla';
import { isTextTooLong } from '../domain/limits';
import { applySuggestion } from '../domain/wordPrediction/wordPredictor';

const MAX_UNDO_COUNT = 5;
const EMPTY_STATE = { text: '', clearedTexts: [], isLimitReached: false };

/**
 * The Spelling Board's strip. It outlives the screen, but is never stored.
 * `clearedTexts` survives further typing, so Undo returns once that is deleted.
 */
export function createSpellingStore() {
  const store = createStore(() => EMPTY_STATE);

  function editText(edit) {
    const text = edit(store.getState().text);
    store.setState(
      isTextTooLong(text)
        ? { isLimitReached: true }
        : { text, isLimitReached: false },
    );
  }

  return {
    ...store,
    appendLetter: letter => editText(text => text + letter),
    appendSpace: () => editText(text => text && `${text.trimEnd()} `),
    acceptSuggestion: word => editText(text => applySuggestion(text, word)),
    deleteCharacter: () => editText(text => [...text].slice(0, -1).join('')),
    clearText() {
      const { text, clearedTexts } = store.getState();
      if (text !== '') {
        store.setState({
          ...EMPTY_STATE,
          clearedTexts: [text, ...clearedTexts].slice(0, MAX_UNDO_COUNT),
        });
      }
    },
    undoClear() {
      const [text, ...clearedTexts] = store.getState().clearedTexts;
      store.setState({ text, clearedTexts });
    },
    clearAll: () => store.setState(EMPTY_STATE),
  };
}
