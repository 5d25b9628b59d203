/** The stored favorites list for `[stationId, datum or bin number]` pairs, keyed for storage. */
export function createFavoriteDocuments(...pairs) {
  const favorites = pairs.map(([stationId, variant = 'MLLW'], position) => ({
    stationId,
    position,
    datum: typeof variant === 'string' ? variant : null,
    bin: typeof variant === 'number' ? variant : null,
    addedAt: '2026-07-01T00:00:00.000Z',
  }));
  return { 'fairtide:favorites': favorites };
}
