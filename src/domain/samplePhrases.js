import { findBundledPhrase } from './phraseCatalog';

export const TILE_SAMPLE = findBundledPhrase('bn_water');

/** A greeting, so that nobody who overhears the sample takes it as a request. */
export const VOICE_SAMPLE = findBundledPhrase('cv_greeting');
