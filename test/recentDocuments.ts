const NEWEST_VIEW_MS = Date.parse('2026-07-17T16:30:00Z');
const VIEW_INTERVAL_MS = 9 * 3_600_000;

/** The stored recents list for `stationIds`, newest first, keyed for storage. */
export function createRecentDocuments(stationIds) {
  const recents = stationIds.map((stationId, index) => ({
    stationId,
    viewedAt: new Date(NEWEST_VIEW_MS - index * VIEW_INTERVAL_MS).toISOString(),
  }));
  return { 'fairtide:recents': { recents } };
}
