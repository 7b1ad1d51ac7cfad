import * as v from 'valibot';

import { FONT_STEPS } from './layout/sizes';
import { MAX_LOG_ENTRY_COUNT } from './limits';
import {
  customPhraseSchema,
  logEntrySchema,
  usageCountSchema,
} from './rowSchemas';

export const DOCUMENT_VERSION = 1;

export const DEFAULT_SETTINGS = {
  fontStep: 3,
  darkTheme: true,
  oneHanded: false,
  handSide: 'left',
  yesNoOnly: false,
  vibration: true,
  logEnabled: true,
  speechRate: 'normal',
  keepAwake: true,
  englishLine: true,
  voice: 'standard',
};

/** In right-to-left display order, so each hand lies on the side that it names. */
export const SETTING_VALUES = {
  handSide: ['right', 'left'],
  speechRate: ['normal', 'slow'],
  voice: ['standard', 'higher'],
};

const SETTING_SCHEMAS = {
  fontStep: v.picklist(FONT_STEPS),
  darkTheme: v.boolean(),
  oneHanded: v.boolean(),
  handSide: v.picklist(SETTING_VALUES.handSide),
  yesNoOnly: v.boolean(),
  vibration: v.boolean(),
  logEnabled: v.boolean(),
  speechRate: v.picklist(SETTING_VALUES.speechRate),
  keepAwake: v.boolean(),
  englishLine: v.boolean(),
  voice: v.picklist(SETTING_VALUES.voice),
};

const SECTION_NAMES = ['settings', 'customPhrases', 'usageCounts', 'log'];

export function createDefaultDocument() {
  return {
    version: DOCUMENT_VERSION,
    settings: { ...DEFAULT_SETTINGS },
    customPhrases: [],
    usageCounts: [],
    log: [],
  };
}

function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function parseSettings(input = {}) {
  const value = { ...DEFAULT_SETTINGS };
  if (!isRecord(input)) {
    return { value, hasLoss: true };
  }
  let hasLoss = false;
  for (const [name, schema] of Object.entries(SETTING_SCHEMAS)) {
    if (v.is(schema, input[name])) {
      value[name] = input[name];
    } else if (name in input) {
      hasLoss = true;
    }
  }
  return { value, hasLoss };
}

/** Keeps the valid rows; of rows that share `keyName`, the first. */
function parseRows(schema, keyName, input = []) {
  if (!Array.isArray(input)) {
    return { value: [], hasLoss: true };
  }
  const rowsByKey = new Map();
  for (const row of input) {
    const { success, output } = v.safeParse(schema, row);
    if (success && !rowsByKey.has(output[keyName])) {
      rowsByKey.set(output[keyName], output);
    }
  }
  return {
    value: Array.from(rowsByKey.values()),
    hasLoss: rowsByKey.size < input.length,
  };
}

/**
 * Turns any text into a usable `document`, with a `status`:
 * - 'valid': nothing was dropped.
 * - 'incomplete': a whole section is absent and took its default.
 * - 'repaired': an invalid setting took its default, or a row was dropped.
 * - 'corrupt' or 'newer_version': `document` is the default one.
 */
export function parseDocument(text) {
  const input = parseJson(text);
  // An unknown version of any type could be newer, so it is never overwritten.
  if (input?.version !== undefined && input.version !== DOCUMENT_VERSION) {
    return { status: 'newer_version', document: createDefaultDocument() };
  }
  if (!isRecord(input) || !SECTION_NAMES.some(name => name in input)) {
    return { status: 'corrupt', document: createDefaultDocument() };
  }

  const settings = parseSettings(input.settings);
  const phrases = parseRows(customPhraseSchema, 'id', input.customPhrases);
  const counts = parseRows(usageCountSchema, 'phraseKey', input.usageCounts);
  const log = parseRows(logEntrySchema, 'id', input.log);
  const document = {
    version: DOCUMENT_VERSION,
    settings: settings.value,
    customPhrases: phrases.value,
    usageCounts: counts.value,
    log: log.value.slice(-MAX_LOG_ENTRY_COUNT),
  };

  if ([settings, phrases, counts, log].some(section => section.hasLoss)) {
    return { status: 'repaired', document };
  }
  const isComplete = SECTION_NAMES.every(name => name in input);
  return { status: isComplete ? 'valid' : 'incomplete', document };
}
