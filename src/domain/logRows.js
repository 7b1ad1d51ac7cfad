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

function getDayBounds(time) {
  return {
    dayStart: new Date(time).setHours(0, 0, 0, 0),
    dayEnd: new Date(time).setHours(24, 0, 0, 0),
  };
}

/** Counts the entries on the local day of `time` (epoch milliseconds). */
export function countEntriesOnDay(log, time) {
  const { dayStart, dayEnd } = getDayBounds(time);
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

/** Takes a sortNewestFirst result, and tells where `rows[index]` is within its local day. */
export function getDayPosition(rows, index) {
  const { dayStart, dayEnd } = getDayBounds(rows[index].time);
  return {
    dayStart,
    isFirst: index === 0 || rows[index - 1].time >= dayEnd,
    isLast: index === rows.length - 1 || rows[index + 1].time < dayStart,
  };
}
