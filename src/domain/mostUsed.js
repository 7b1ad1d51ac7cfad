const MAX_MOST_USED_COUNT = 6;
const MIN_USAGE_COUNT = 3;
const RECENT_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_WEIGHT = 0.5;

function scoreUsage({ phraseKey, count, lastUsedAt }, now) {
  const lastUsedMs = Date.parse(lastUsedAt);
  const recency = now - lastUsedMs <= RECENT_INTERVAL_MS ? 1 : STALE_WEIGHT;
  return { phraseKey, lastUsedMs, score: count * recency };
}

/**
 * Returns the highest-scoring phrases in the order of `phrases`, so that tiles
 * do not swap as their counts change. `now` is in epoch milliseconds.
 */
export function selectMostUsed({ phrases, usageCounts, now }) {
  const knownKeys = new Set(phrases.map(phrase => phrase.phraseKey));
  const topKeys = usageCounts
    .filter(row => row.count >= MIN_USAGE_COUNT && knownKeys.has(row.phraseKey))
    .map(row => scoreUsage(row, now))
    .sort((a, b) => b.score - a.score || b.lastUsedMs - a.lastUsedMs)
    .slice(0, MAX_MOST_USED_COUNT)
    .map(row => row.phraseKey);
  return phrases.filter(phrase => topKeys.includes(phrase.phraseKey));
}
