import { BUNDLED_PHRASES } from './phraseCatalog';

function findPhrase(phraseKey) {
  return BUNDLED_PHRASES.find(phrase => phrase.phraseKey === phraseKey);
}

export const TILE_SAMPLE = findPhrase('bn_water');

/** A greeting, so that nobody who overhears the sample takes it as a request. */
export const VOICE_SAMPLE = findPhrase('cv_greeting');
