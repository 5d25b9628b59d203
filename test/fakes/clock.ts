/** A Clock that moves only through `setTime` and `advanceTime`, each of which notifies subscribers. */
export function createFakeClock(isoTime = '2026-07-15T18:00:00Z', timeZone = 'America/New_York') {
  let timeMs = Date.parse(isoTime);
  const listeners = new Set<() => void>();

  function advanceTime(durationMs) {
    timeMs += durationMs;
    listeners.forEach((listener) => listener());
  }

  return {
    getTimeMs: () => timeMs,
    getTimeZone: () => timeZone,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    advanceTime,
    setTime: (nextIsoTime) => advanceTime(Date.parse(nextIsoTime) - timeMs),
  };
}
