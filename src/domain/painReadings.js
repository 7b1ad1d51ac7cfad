import { filterLog, sortNewestFirst } from './logRows';

const HOUR_MS = 60 * 60 * 1000;
const CORRECTION_INTERVAL_MS = 15 * 1000;

export const PAIN_RANGE_DURATIONS_MS = {
  day: 24 * HOUR_MS,
  week: 7 * 24 * HOUR_MS,
};

export const PAIN_RANGES = Object.keys(PAIN_RANGE_DURATIONS_MS);

/**
 * Returns the ids of the pain entries that a different level followed within
 * CORRECTION_INTERVAL_MS.
 */
export function findCorrectedEntryIds(log) {
  const correctedIds = new Set();
  let correctionTime = Infinity;
  let next = null;

  for (const { entry, time } of sortNewestFirst(filterLog(log, 'pain'))) {
    if (next !== null && next.entry.painLevel !== entry.painLevel) {
      correctionTime = next.time;
    }
    if (correctionTime - time <= CORRECTION_INTERVAL_MS) {
      correctedIds.add(entry.id);
    }
    next = { entry, time };
  }
  return correctedIds;
}

/**
 * Returns, for each range that ends at `now`, its uncorrected pain entries as
 * `{ time, level }`, oldest first. Times are epoch milliseconds.
 */
export function selectPainReadings(log, now) {
  const correctedIds = findCorrectedEntryIds(log);
  const readings = sortNewestFirst(filterLog(log, 'pain'))
    .filter(({ entry, time }) => time <= now && !correctedIds.has(entry.id))
    .map(({ entry, time }) => ({ time, level: entry.painLevel }))
    .reverse();
  const selectRange = range =>
    readings.filter(({ time }) => now - time <= PAIN_RANGE_DURATIONS_MS[range]);

  return { day: selectRange('day'), week: selectRange('week') };
}

export function selectDefaultRange(painReadings) {
  return painReadings.day.length > 0 ? 'day' : 'week';
}

/** `readings` must not be empty. Of equal highest levels, the later wins. */
export function summarizePainReadings(readings) {
  return {
    count: readings.length,
    latest: readings[readings.length - 1],
    previous: readings[readings.length - 2] ?? null,
    highest: readings.reduce((highest, reading) =>
      reading.level >= highest.level ? reading : highest,
    ),
  };
}
