import { MAX_LOG_ENTRY_COUNT } from './limits';

const COUNTED_SOURCES = ['phrase', 'custom'];

function incrementUsageCount(usageCounts, phraseKey, lastUsedAt) {
  const previous = usageCounts.find(row => row.phraseKey === phraseKey);
  const next = { phraseKey, count: (previous?.count ?? 0) + 1, lastUsedAt };
  return previous
    ? usageCounts.map(row => (row === previous ? next : row))
    : [...usageCounts, next];
}

/** Logs a message if the log is on, and counts a phrase either way. */
export function recordMessage(
  document,
  { source, text, phraseKey = null, painLevel = null },
  { id, spokenAt },
) {
  const { settings, usageCounts, log } = document;
  const isCounted = phraseKey !== null && COUNTED_SOURCES.includes(source);
  if (!isCounted && !settings.logEnabled) {
    return document;
  }
  const entry = { id, spokenAt, source, text, phraseKey, painLevel };
  return {
    ...document,
    usageCounts: isCounted
      ? incrementUsageCount(usageCounts, phraseKey, spokenAt)
      : usageCounts,
    log: settings.logEnabled
      ? log.concat(entry).slice(-MAX_LOG_ENTRY_COUNT)
      : log,
  };
}

export function deleteLogEntry(document, id) {
  return { ...document, log: document.log.filter(entry => entry.id !== id) };
}

/** Inserts a deleted `entry` before the first entry with a later `spokenAt`. */
export function restoreLogEntry(document, entry) {
  const log = [...document.log];
  const laterIndex = log.findIndex(
    ({ spokenAt }) => Date.parse(spokenAt) > Date.parse(entry.spokenAt),
  );
  log.splice(laterIndex === -1 ? log.length : laterIndex, 0, entry);
  return { ...document, log: log.slice(-MAX_LOG_ENTRY_COUNT) };
}

export function clearLog(document) {
  return { ...document, log: [] };
}
