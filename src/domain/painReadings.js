import { filterLog } from './logSections';

const HOUR_MS = 60 * 60 * 1000;

export const PAIN_RANGE_DURATIONS_MS = {
  day: 24 * HOUR_MS,
  week: 7 * 24 * HOUR_MS,
};

export const PAIN_RANGES = Object.keys(PAIN_RANGE_DURATIONS_MS);

/**
 * Returns, for each range that ends at `now`, its pain entries as
 * `{ time, level }`, oldest first. Times are epoch milliseconds.
 */
export function selectPainReadings(log, now) {
  const readings = filterLog(log, 'pain')
    .map(entry => ({
      time: Date.parse(entry.spokenAt),
      level: entry.painLevel,
    }))
    .filter(({ time }) => time <= now)
    .sort((a, b) => a.time - b.time);
  const selectRange = range =>
    readings.filter(({ time }) => now - time <= PAIN_RANGE_DURATIONS_MS[range]);

  return { day: selectRange('day'), week: selectRange('week') };
}

/** `readings` must not be empty. Of equal highest levels, the later wins. */
export function summarizePainReadings(readings) {
  return {
    count: readings.length,
    latest: readings[readings.length - 1],
    highest: readings.reduce((highest, reading) =>
      reading.level >= highest.level ? reading : highest,
    ),
  };
}
