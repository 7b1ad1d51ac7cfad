import { isLargeFontStep } from './layout/sizes';
import { isBodyPartEntry, isUrgentEntry } from './logEntryKinds';
import { sortNewestFirst } from './logRows';
import {
  findCorrectedEntryIds,
  PAIN_RANGE_DURATIONS_MS,
  selectPainReadings,
} from './painReadings';

// The urgent messages share these rows with the frequent and latest lists.
const PAGE_ROW_COUNT = 7;
const PAGE_COLUMN_COUNT = 2;
// This many rows fit beside the pain chart.
const MAX_BODY_PART_COUNT = 5;

// Pain has its chart, and a count of yes and no says nothing without the questions.
const UNRANKED_SOURCES = ['pain', 'yesno'];

function listCommunicationNotes(settings) {
  const notes = {
    allScreens: !settings.yesNoOnly,
    yesNoOnly: settings.yesNoOnly,
    leftHand: settings.oneHanded && settings.handSide === 'left',
    rightHand: settings.oneHanded && settings.handSide === 'right',
    largeText: isLargeFontStep(settings.fontStep),
    slowSpeech: settings.speechRate === 'slow',
    englishLine: settings.englishLine,
    logDisabled: !settings.logEnabled,
  };
  return Object.keys(notes).filter(noteKey => notes[noteKey]);
}

/**
 * Returns one `{ entry, count }` per text, with its newest entry. Both
 * `entries` and the result are newest first.
 */
function groupByText(entries) {
  const groupsByText = new Map();
  for (const entry of entries) {
    const group = groupsByText.get(entry.text) ?? { entry, count: 0 };
    group.count += 1;
    groupsByText.set(entry.text, group);
  }
  return [...groupsByText.values()];
}

/** `entries` is newest first, so the stable sort breaks ties by recency. */
function listFrequentMessages(entries) {
  return groupByText(
    entries.filter(entry => !UNRANKED_SOURCES.includes(entry.source)),
  ).sort((a, b) => b.count - a.count);
}

/** What the handover report holds at `now` (epoch milliseconds). */
export function createReportContent({ settings, log }, now) {
  const timedEntries = sortNewestFirst(log);
  const entries = timedEntries.map(({ entry }) => entry);
  const weekEntries = timedEntries
    .filter(({ time }) => now - time <= PAIN_RANGE_DURATIONS_MS.week)
    .map(({ entry }) => entry);
  const urgentMessages = groupByText(weekEntries.filter(isUrgentEntry));
  const bodyPartMessages = groupByText(weekEntries.filter(isBodyPartEntry));
  const correctedIds = findCorrectedEntryIds(log);
  const rowCount =
    PAGE_ROW_COUNT - Math.ceil(urgentMessages.length / PAGE_COLUMN_COUNT);

  return {
    now,
    entryCount: entries.length,
    oldestEntry: entries[entries.length - 1] ?? null,
    urgentMessages,
    noteKeys: listCommunicationNotes(settings),
    painReadings: selectPainReadings(log, now),
    bodyPartMessages: bodyPartMessages.slice(0, MAX_BODY_PART_COUNT),
    frequentMessages: listFrequentMessages(entries).slice(0, rowCount),
    latestEntries: entries
      .filter(entry => entry.source !== 'yesno' && !correctedIds.has(entry.id))
      .slice(0, rowCount),
  };
}
