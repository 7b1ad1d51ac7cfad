import { PAIN_MESSAGES } from '../../src/domain/phraseCatalog';

export const HOUR_MS = 60 * 60 * 1000;

/** Epoch milliseconds of a local time in January 2027; the 9th is a Saturday. */
export function getLocalTime(day, hour, minute = 0) {
  return new Date(2027, 0, day, hour, minute).getTime();
}

export const NOW = getLocalTime(9, 15);

let entryCount = 0;

export function createLogEntry({ time = NOW, ...fields } = {}) {
  entryCount += 1;
  return {
    id: `entry-${entryCount}`,
    spokenAt: new Date(time).toISOString(),
    source: 'phrase',
    text: 'أريد ماء',
    phraseKey: null,
    painLevel: null,
    ...fields,
  };
}

export function createPainEntry(painLevel, time = NOW) {
  const { text } = PAIN_MESSAGES[painLevel - 1];
  return createLogEntry({ source: 'pain', text, painLevel, time });
}
