import { sortNewestFirst } from './logSections';
import { selectPainReadings } from './painReadings';

// The page has room for this many rows in each list.
const MAX_ROW_COUNT = 8;
const LARGE_TEXT_FONT_STEP = 4;

// Pain has its chart, and a count of yes and no says nothing without the questions.
const UNRANKED_SOURCES = ['pain', 'yesno'];

function listCommunicationNotes(settings) {
  const notes = {
    allScreens: !settings.yesNoOnly,
    yesNoOnly: settings.yesNoOnly,
    leftHand: settings.oneHanded && settings.handSide === 'left',
    rightHand: settings.oneHanded && settings.handSide === 'right',
    largeText: settings.fontStep >= LARGE_TEXT_FONT_STEP,
    slowSpeech: settings.speechRate === 'slow',
    englishLine: settings.englishLine,
    logDisabled: !settings.logEnabled,
  };
  return Object.keys(notes).filter(noteKey => notes[noteKey]);
}

/** `entries` is newest first, so the stable sort breaks ties by recency. */
function listFrequentMessages(entries) {
  const messagesByText = new Map();
  for (const entry of entries) {
    if (!UNRANKED_SOURCES.includes(entry.source)) {
      const count = (messagesByText.get(entry.text)?.count ?? 0) + 1;
      messagesByText.set(entry.text, { entry, count });
    }
  }
  return [...messagesByText.values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, MAX_ROW_COUNT);
}

/** What the handover report holds at `now` (epoch milliseconds). */
export function createReportContent({ settings, log }, now) {
  const entries = sortNewestFirst(log);
  return {
    now,
    entryCount: entries.length,
    oldestEntry: entries[entries.length - 1] ?? null,
    noteKeys: listCommunicationNotes(settings),
    painReadings: selectPainReadings(log, now),
    frequentMessages: listFrequentMessages(entries),
    latestEntries: entries.slice(0, MAX_ROW_COUNT),
  };
}
