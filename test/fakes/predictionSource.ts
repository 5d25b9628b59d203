import { isWeakAndVariable } from '@/domain/station';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { PredictionError } from '@/services/predictionSource';

const PERIOD_MS = 12 * HOUR_MS;
const EVENT_PADDING_MS = 3 * DAY_MS;
const CURRENT_KINDS = ['flood', 'slack', 'ebb', 'slack'];
const DIRECTIONS_DEG = { flood: 90, slack: null, ebb: 270 };

/** Meters at a tide station; knots, flood positive, at a current station. */
function getValue({ station, variant }, timeMs) {
  const oscillation = Math.cos((2 * Math.PI * (timeMs % PERIOD_MS)) / PERIOD_MS);
  const value =
    station.type === 'tide'
      ? oscillation + (variant === 'MLLW' ? 1 : 0)
      : oscillation * (variant === String(station.defaultBin) ? 2 : 1);
  return Math.round(value * 1000) / 1000 + 0;
}

/** Multiples of `intervalMs` from the last at or before `startMs` to the first at or after `endMs`. */
function listTimesMs(startMs, endMs, intervalMs) {
  const firstIndex = Math.floor(startMs / intervalMs);
  const length = Math.ceil(endMs / intervalMs) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * intervalMs);
}

function createEvent(request, timeMs) {
  const { station, variant } = request;
  const fields = { stationId: station.id, time: new Date(timeMs).toISOString() };
  const value = getValue(request, timeMs);
  if (station.type === 'tide') {
    return { ...fields, datum: variant, heightM: value, kind: timeMs % PERIOD_MS ? 'L' : 'H' };
  }
  const kind = CURRENT_KINDS[(timeMs % PERIOD_MS) / (PERIOD_MS / 4)];
  const directionDeg = DIRECTIONS_DEG[kind];
  return { ...fields, bin: Number(variant), kind, speedKn: Math.abs(value), directionDeg };
}

function createEvents(request) {
  const { startMs, endMs } = request.range;
  const intervalMs = PERIOD_MS / (request.station.type === 'tide' ? 2 : 4);
  return listTimesMs(startMs - EVENT_PADDING_MS, endMs + EVENT_PADDING_MS, intervalMs).map(
    (timeMs) => createEvent(request, timeMs),
  );
}

function createCurve(request) {
  const intervalMs = (request.station.type === 'tide' ? 6 : 10) * MINUTE_MS;
  const timesMs = listTimesMs(request.range.startMs, request.range.endMs, intervalMs);
  const values = timesMs.map((timeMs) => getValue(request, timeMs));
  return { startMs: timesMs[0], intervalMs, values };
}

/**
 * An in-memory PredictionSource with the same 12-hour sinusoid every day. Times are UTC.
 *
 * - Tides: highs of 2 m at 00:00 and 12:00, lows of 0 m at 06:00 and 18:00 on MLLW. Every other
 *   datum is 1 m lower.
 * - Currents: floods toward 90° at 00:00 and 12:00, ebbs toward 270° at 06:00 and 18:00, and slacks
 *   halfway between. The peak is 2 kn in the default bin and 1 kn in every other bin.
 *
 * `requests` holds each request with its `resource`, 'events' or 'curve'.
 */
export function createFakePredictionSource() {
  const requests = [];
  let failure = { kind: null, resource: undefined };
  let isSuspended = false;
  const suspendedResponses = [];

  async function sendResponse(resource, request, createResult) {
    requests.push({ ...request, resource });
    if (isSuspended) {
      await new Promise((resolve, reject) => {
        suspendedResponses.push(resolve);
        request.signal?.addEventListener('abort', () => reject(new Error('Request aborted.')));
      });
    }
    if (isWeakAndVariable(request)) {
      throw new PredictionError('weakAndVariable', `Bin ${request.variant} has no predictions.`);
    }
    if (failure.kind && (failure.resource ?? resource) === resource) {
      throw new PredictionError(failure.kind, `Simulated failure of kind "${failure.kind}".`);
    }
    return createResult(request);
  }

  return {
    requests,
    fetchEvents: (request) => sendResponse('events', request, createEvents),
    fetchCurve: (request) => sendResponse('curve', request, createCurve),
    /** Rejects with `kind` from now on, for one `resource` or both. Null restores success. */
    failWith: (kind, resource?) => {
      failure = { kind, resource };
    },
    /** Leaves later requests unanswered until `resume` is called or they are aborted. */
    suspend: () => {
      isSuspended = true;
    },
    resume: () => {
      isSuspended = false;
      suspendedResponses.splice(0).forEach((resolve) => resolve());
    },
  };
}
