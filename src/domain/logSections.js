export const LOG_FILTERS = ['all', 'phrase', 'pain', 'spell', 'yesno'];

/** A custom phrase is listed and labelled as a phrase. */
export function getEntryType({ source }) {
  return source === 'custom' ? 'phrase' : source;
}

export function filterLog(log, filter) {
  return filter === 'all'
    ? log
    : log.filter(entry => getEntryType(entry) === filter);
}

/** Counts the entries on the local day of `time` (epoch milliseconds). */
export function countEntriesOnDay(log, time) {
  const dayStart = new Date(time).setHours(0, 0, 0, 0);
  const dayEnd = new Date(time).setHours(24, 0, 0, 0);
  return log.filter(entry => {
    const entryTime = Date.parse(entry.spokenAt);
    return entryTime >= dayStart && entryTime < dayEnd;
  }).length;
}

/**
 * Returns `{ entry, time }` pairs. The stored order is the order of writing,
 * which differs from the order of `spokenAt` after the device clock is set back.
 */
export function sortNewestFirst(log) {
  return log
    .map((entry, index) => ({ entry, index, time: Date.parse(entry.spokenAt) }))
    .sort((a, b) => b.time - a.time || b.index - a.index);
}

/** Returns one `{ key, dayStart, data }` per local day, newest first. */
export function groupLogByDay(log) {
  const sections = [];
  let section = null;

  for (const { entry, time } of sortNewestFirst(log)) {
    if (section === null || time < section.dayStart) {
      const dayStart = new Date(time).setHours(0, 0, 0, 0);
      section = { key: String(dayStart), dayStart, data: [] };
      sections.push(section);
    }
    section.data.push(entry);
  }
  return sections;
}
