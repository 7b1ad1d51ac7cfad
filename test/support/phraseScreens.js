import { fireEvent, screen } from '@testing-library/react-native';
import { listPhraseMedia } from '../../src/domain/phraseMedia';
import { getMediaPath } from '../../src/services/phraseLibrary/mediaPaths';
import { createFakeFiles } from '../fakes/fakeFiles';
import { openSettings, pressButton, pressTestId } from './interactions';
import { renderApp } from './renderApp';

/** Starts the App with `customPhrases` and their media, and opens My Phrases. */
export async function renderPhraseList(customPhrases = [], sections) {
  const files = createFakeFiles();
  for (const { fileName } of customPhrases.flatMap(listPhraseMedia)) {
    await files.writeText(getMediaPath(fileName), fileName);
  }
  const app = await renderApp({
    files,
    document: { customPhrases, ...sections },
  });
  await openSettings();
  await pressTestId('settings-phrases');
  return app;
}

/** Opens the editor on the stored `phrase`, or without it on a new phrase. */
export async function renderPhraseEditor(phrase) {
  const app = await renderPhraseList(phrase ? [phrase] : []);
  await pressButton(phrase ? `تعديل: ${phrase.textAr}` : 'إضافة عبارة');
  return app;
}

export function typePhraseText(text) {
  fireEvent.changeText(screen.getByTestId('editor-text'), text);
}

export function savePhraseText(text) {
  typePhraseText(text);
  return pressTestId('editor-save');
}
